import type {
  ActivityWindow,
  MonitorEvent,
  ProtectionPolicy,
  ScreenTimeAuthStatus,
  Selection,
} from '../types/screenTime';
import type { Unsubscribe } from '../types/subscription';

/** The `code` of the error with which `schedule` rejects when Screen Time permission is missing. */
export const UNAUTHORIZED_ERROR_CODE = 'ERR_SCREEN_TIME_UNAUTHORIZED';

export interface ScreenTimeService {
  /** Reads `notDetermined` after every cold start, even when permission was approved. */
  getAuthStatus(): Promise<ScreenTimeAuthStatus>;
  /** Shows no prompt when already approved. Resolves `denied` on a refusal and rejects on other errors. */
  requestAuth(): Promise<ScreenTimeAuthStatus>;
  /** An id excluded from backups, so it differs after a restore to another phone. */
  getInstallationId(): Promise<string>;
  /** Presents the system picker. Resolves null when the user cancels. */
  pickSelection(initialSelection: Selection, title: string): Promise<Selection | null>;
  /** Replaces `policy.json` when it differs, then reconciles the shields in either case. */
  savePolicy(policy: ProtectionPolicy): Promise<void>;
  schedule(window: ActivityWindow): Promise<void>;
  /** The names of the registered windows. */
  listWindows(): Promise<string[]>;
  cancelWindow(name: string): Promise<void>;
  /** Starts Borrow's exception until the scheduled Borrow window ends. Rejects without such a window. */
  unshield(token: string): Promise<void>;
  /** Ends Borrow's exception for `token`. Does nothing if that app has none. */
  shield(token: string): Promise<void>;
  /** The monitor's bounded event log, oldest first. Reading does not consume it. */
  readEvents(): Promise<MonitorEvent[]>;
  /** Deletes the monitor's thresholds and events and any grant, then reconciles the shields. */
  clearRecords(): Promise<void>;
  subscribeToThresholds(listener: () => void): Unsubscribe;
  subscribeToExpiry(listener: () => void): Unsubscribe;
}
