import type { ScreenTimeService } from '../../../src/services/ScreenTimeService';
import type {
  ActiveGrant,
  ActivityWindow,
  ProtectionPolicy,
  Selection,
  ShieldSet,
} from '../../../src/types/screenTime';
import type { Unsubscribe } from '../../../src/types/subscription';
import type { CallbackFault, WindowCallback } from './createFakeActivityCenter';

export type AsyncMethodName = Exclude<keyof ScreenTimeService, `subscribe${string}`>;

/** `evaluatedAt` differs from `deliveredAt` while a boundary reported up to 60 s early has not passed. */
export type DeliveredCallback = WindowCallback & { deliveredAt: number; evaluatedAt: number };

export interface ScreenTimeControls {
  /** What the user chooses at the permission prompt. The default is `approved`. */
  setAuthResponse(response: 'approved' | 'denied'): void;
  /** Grants permission without a prompt. */
  approveAuth(): void;
  /** Drops shields and windows, and voids the tokens in use until the picker returns them again. */
  revokeAuth(options?: { isStatusStale: boolean }): void;
  /** Ends the app's process: the status reads `notDetermined` and the app's subscriptions are gone. */
  restartProcess(): void;
  /** Keeps the App Group files; loses permission, tokens, windows, shields and the installation id. */
  restoreToNewPhone(): void;
  /** Applies to the next `pickSelection` only. Null cancels the picker. */
  setNextPickerResult(result: Selection | null): void;
  /** Reports usage, by default the whole limit. Returns false when no registered window monitors the limit. */
  emitThreshold(limitId: string, thresholdMinutes?: number): boolean;
  emitIgnoredThreshold(limitId: string): boolean;
  /** Advances the clock to the end of the grant and delivers its callback. */
  emitExpiry(): void;
  /** Null restores punctual delivery. */
  setCallbackFault(fault: CallbackFault | null): void;
  /** For a clock that runs without emitting changes. Every service method and clock change does this too. */
  deliverDueCallbacks(): void;
  subscribeToCallbacks(listener: (callback: DeliveredCallback) => void): Unsubscribe;
  rejectNextCall(methodName: AsyncMethodName, error?: Error): void;
  /** The instant for which a reconciliation would now compute the shields. */
  getEvaluationTime(): number;
  getShieldSet(): ShieldSet;
  isShielded(appToken: string): boolean;
  getPolicy(): ProtectionPolicy | null;
  getGrant(): ActiveGrant | null;
  getWindows(): ActivityWindow[];
}
