import { SECOND_MS } from '../../constants/time';

/** Rounded up, because a DeviceActivity schedule has whole seconds and must not end before the timer. */
export function getTimerEnd(now: number, durationMs: number): number {
  return Math.ceil((now + durationMs) / SECOND_MS) * SECOND_MS;
}
