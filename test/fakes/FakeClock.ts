import type { Clock } from '../../src/services/Clock';
import type { Unsubscribe } from '../../src/types/subscription';
import { createEmitter } from './createEmitter';
import { createStoredState, type FakeStorage } from './FakeStorage';

interface FakeClockOptions {
  startTime: number;
  timeZone: string;
  /** Makes the clock run with an underlying one. Without it, time passes only through `advance`. */
  readBaseTime?: () => number;
}

export interface FakeClock extends Clock {
  /** Lets time pass: the wall clock and the boot clock both move. */
  advance(durationMs: number): void;
  /** Sets the wall clock as the user would in Settings: the boot clock does not move. */
  setTime(instant: number): void;
  setTimeZone(timeZone: string): void;
  setUses24HourClock(uses24HourClock: boolean): void;
  reboot(): void;
  subscribeToChanges(listener: () => void): Unsubscribe;
}

export function createFakeClock(
  storage: FakeStorage,
  { startTime, timeZone, readBaseTime = () => 0 }: FakeClockOptions,
): FakeClock {
  const state = createStoredState(storage, 'clock', {
    wallOffsetMs: startTime - readBaseTime(),
    bootOffsetMs: -readBaseTime(),
    bootCount: 1,
    timeZone,
    uses24HourClock: true,
  });
  const changes = createEmitter();
  const updateState: typeof state.update = values => {
    state.update(values);
    changes.emit();
  };

  return {
    now: () => readBaseTime() + state.get().wallOffsetMs,
    getTimeZone: () => state.get().timeZone,
    uses24HourClock: () => state.get().uses24HourClock,
    readBootClock: () => ({
      bootId: `boot-${state.get().bootCount}`,
      elapsedMs: readBaseTime() + state.get().bootOffsetMs,
    }),
    advance: durationMs =>
      updateState({
        wallOffsetMs: state.get().wallOffsetMs + durationMs,
        bootOffsetMs: state.get().bootOffsetMs + durationMs,
      }),
    setTime: instant => updateState({ wallOffsetMs: instant - readBaseTime() }),
    setTimeZone: newTimeZone => updateState({ timeZone: newTimeZone }),
    setUses24HourClock: uses24HourClock => updateState({ uses24HourClock }),
    reboot: () => updateState({ bootCount: state.get().bootCount + 1, bootOffsetMs: -readBaseTime() }),
    subscribeToChanges: changes.subscribe,
  };
}
