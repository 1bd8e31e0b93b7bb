import AtSign from 'lucide-react-native/icons/at-sign';
import Camera from 'lucide-react-native/icons/camera';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Music from 'lucide-react-native/icons/music';
import Play from 'lucide-react-native/icons/play';
import Users from 'lucide-react-native/icons/users';
import type { Platform } from '../../types/filters';
import type { IconComponent } from '../../types/icon';

/** Neutral symbols, since the platforms' logos are trademarks and are designed to attract taps. */
export const PLATFORM_ICONS: Record<Platform, IconComponent> = {
  instagram: Camera,
  youtube: Play,
  x: AtSign,
  reddit: MessageCircle,
  tiktok: Music,
  facebook: Users,
};
