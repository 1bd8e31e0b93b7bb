import type { FilterKey, Platform } from './filters';

export type OpenMode = 'inApp' | 'native';

export interface SocialSettings {
  platform: Platform;
  filters: Partial<Record<FilterKey, boolean>>;
  /** Null until the first-open choice has been made. */
  openMode: OpenMode | null;
  /** Length of the pause before opening; 0 is no pause. */
  launchDelaySeconds: number;
}

export type SocialRouteParams = {
  /** `hasPaused` skips the platform's pause, because a launcher entry's pause has just ended. */
  Browser: { platform: Platform; url?: string; hasPaused?: boolean };
  FirstOpenChoice: { platform: Platform; entryId: string };
};
