import type { Unsubscribe } from '../types/subscription';

export interface AppActivity {
  /** Calls `listener` when the app enters (`true`) or leaves (`false`) the foreground. */
  subscribe(listener: (isActive: boolean) => void): Unsubscribe;
}
