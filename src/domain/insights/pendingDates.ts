import { HOUR_MS } from '../../constants/time';
import type { BootClockReading, LocalDate } from '../../types/time';
import { addLocalDays } from '../../utils/localTime';
import type { DateRange } from './calendar';

const CLOCK_JUMP_THRESHOLD_MS = HOUR_MS;

export interface ClockReading {
  date: LocalDate;
  instant: number;
  bootClock: BootClockReading;
}

/** A jump across a reboot cannot be detected. */
function hasClockJumped(previous: ClockReading, current: ClockReading): boolean {
  const bootClockElapsedMs = current.bootClock.elapsedMs - previous.bootClock.elapsedMs;
  return (
    previous.bootClock.bootId === current.bootClock.bootId &&
    Math.abs(current.instant - previous.instant - bootClockElapsedMs) > CLOCK_JUMP_THRESHOLD_MS
  );
}

/**
 * The first date whose rule activity has to be written. Dates that have really passed since `previous`
 * replace the rows left by a clock that was once ahead. Dates that the clock jumped over keep their rows.
 */
export function getFirstPendingDate(
  recordedRange: DateRange,
  previous: ClockReading | null,
  current: ClockReading,
): LocalDate {
  const revisitsRows =
    previous !== null &&
    previous.date >= recordedRange.firstDate &&
    previous.date < recordedRange.lastDate &&
    !hasClockJumped(previous, current);
  return addLocalDays(revisitsRows ? previous.date : recordedRange.lastDate, 1);
}
