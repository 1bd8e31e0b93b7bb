import { MINUTE_MS } from '../../constants/time';
import type { ProtectionState } from '../../types/protection';
import type { BootClockReading } from '../../types/time';
import { isPlanActive } from '../plan/plan';

const MAX_CLOCK_DRIFT_MS = 5 * MINUTE_MS;

/**
 * True when the plan reads as inactive only because its cache is unreadable, or because the wall clock was set
 * past `expiresAt` while a change delay is set. Neither may end the delay or remove the policy.
 */
export function isPlanEndUnconfirmed(
  { plan, isPlanUnknown, rulesSettings: { clockAnchor } }: ProtectionState,
  now: number,
  bootClock: BootClockReading,
): boolean {
  const clockShiftMs =
    clockAnchor?.bootClock.bootId === bootClock.bootId
      ? now - clockAnchor.wallTime - (bootClock.elapsedMs - clockAnchor.bootClock.elapsedMs)
      : 0;
  const isShiftedPastExpiry = clockShiftMs > MAX_CLOCK_DRIFT_MS && now - clockShiftMs < (plan.expiresAt ?? 0);
  return isPlanUnknown || (isShiftedPastExpiry && !isPlanActive(plan, now));
}
