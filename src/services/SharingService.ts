export interface SharingService {
  /** Presents the share sheet with a screen-sized image of `color` (`#rrggbb`). */
  shareWallpaper(color: string): Promise<void>;
}
