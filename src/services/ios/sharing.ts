import type { SharingService } from '../SharingService';
import { systemModule } from './system';

export const sharing: SharingService = {
  shareWallpaper: color => systemModule.shareWallpaper(color),
};
