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

/** `other` is a redirect, a script or a load that the app started. `history` is back, forward or reload. */
export type NavigationCause = 'tap' | 'newWindow' | 'form' | 'history' | 'other';

export interface NavigationRequest {
  url: string;
  cause: NavigationCause;
  isTopFrame: boolean;
}

/** Anything that a page posted through the web view's bridge. */
export interface PageMessage {
  senderUrl: string;
  data: string;
}

export type SocialRouteParams = {
  /** `hasPaused` skips the platform's pause, because a launcher entry's pause has just ended. */
  Browser: { platform: Platform; url?: string; hasPaused?: boolean };
  FirstOpenChoice: { platform: Platform; entryId: string };
};
