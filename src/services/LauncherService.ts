import type { LauncherFile, LaunchResult, OpenUrlAction } from '../types/launcherFile';
import type { Unsubscribe } from '../types/subscription';

export interface LauncherService {
  /** Replaces `launcher.json` and reloads the widgets, unless the stored content is already equal. */
  saveLauncherFile(file: LauncherFile): Promise<void>;
  /** Resolves with whether iOS opened the URL. */
  openUrl(action: OpenUrlAction): Promise<boolean>;
  /** Returns the result of the latest widget tap once, then null. */
  consumeLaunchResult(): Promise<LaunchResult | null>;
  /** Calls `listener` when `consumeLaunchResult` has a new result. */
  subscribeToLaunchResults(listener: () => void): Unsubscribe;
}
