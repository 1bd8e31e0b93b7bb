import type { Unsubscribe } from '../types/subscription';

export interface SystemLinks {
  /** The first subscriber also receives the URL that started the app, if any. */
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
  /** Opens an http or https URL outside the app. */
  openExternalUrl(url: string): Promise<void>;
  /** Opens the app's page in the Settings app. */
  openSettings(): Promise<void>;
}
