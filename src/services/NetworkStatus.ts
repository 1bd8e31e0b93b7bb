import type { Unsubscribe } from '../types/subscription';

export interface NetworkStatus {
  /** Calls `listener` with the current status soon after subscribing, then on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}
