import { UNLOCK_DURATION_MINUTES } from '../../constants/protection';
import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import type { ProtectionState } from '../../types/protection';
import type { UnlockRequest } from '../../types/rules';
import type { BootClockReading } from '../../types/time';
import { isPlanActive } from '../plan/plan';
import { isPlanEndUnconfirmed } from './isPlanEndUnconfirmed';

export type UnlockStatus =
  /** No change delay is set, or the plan has ended. */
  | { status: 'off' }
  | { status: 'locked' }
  | { status: 'waiting'; availableAt: number; remainingSeconds: number }
  | { status: 'unlocked'; expiresAt: number; remainingSeconds: number };

/** Within one boot only the boot clock counts. After a reboot, at least the new uptime has passed. */
function getElapsedMs(request: UnlockRequest, now: number, bootClock: BootClockReading): number {
  return bootClock.bootId === request.bootClock.bootId
    ? bootClock.elapsedMs - request.bootClock.elapsedMs
    : Math.max(now - request.requestedAt, bootClock.elapsedMs);
}

export function getUnlockStatus(
  state: ProtectionState,
  now: number,
  bootClock: BootClockReading,
): UnlockStatus {
  const { unlockDelayMinutes, unlockRequest: request } = state.rulesSettings;
  const hasPlanEnded = !isPlanActive(state.plan, now) && !isPlanEndUnconfirmed(state, now, bootClock);
  if (unlockDelayMinutes === 0 || hasPlanEnded) {
    return { status: 'off' };
  }
  if (!request) {
    return { status: 'locked' };
  }
  const elapsedMs = getElapsedMs(request, now, bootClock);
  // The two clocks are not read at the same instant, so only whole seconds of difference are kept.
  const clockShiftMs = Math.round((now - request.requestedAt - elapsedMs) / SECOND_MS) * SECOND_MS;
  const availableAt = request.availableAt + clockShiftMs;
  const waitSeconds = Math.ceil((request.availableAt - request.requestedAt - elapsedMs) / SECOND_MS);
  if (waitSeconds > 0) {
    return { status: 'waiting', availableAt, remainingSeconds: waitSeconds };
  }
  const durationMs = UNLOCK_DURATION_MINUTES * MINUTE_MS;
  const remainingSeconds = waitSeconds + durationMs / SECOND_MS;
  return remainingSeconds > 0
    ? { status: 'unlocked', expiresAt: availableAt + durationMs, remainingSeconds }
    : { status: 'locked' };
}

export function isChangeLocked({ status }: UnlockStatus): boolean {
  return status === 'locked' || status === 'waiting';
}
