import { DAYS_PER_WEEK } from '../../constants/time';
import type { PolicyBlock } from '../../types/screenTime';
import type { LocalDate, LocalDateTime } from '../../types/time';
import { addLocalDays, getInstantAt, getLocalDateTime, getWeekday } from '../../utils/localTime';

type BlockWindow = Pick<PolicyBlock, 'days' | 'startMinute' | 'endMinute'>;

interface BlockOccurrence {
  startsAt: number;
  endsAt: number;
}

/** An end at or before the start belongs to the next day, so equal minutes mean 24 hours. */
export function endsOnNextDay({ startMinute, endMinute }: BlockWindow): boolean {
  return endMinute <= startMinute;
}

export function isBlockInForce(block: BlockWindow, { weekday, minuteOfDay }: LocalDateTime): boolean {
  if (minuteOfDay >= block.startMinute) {
    return block.days.includes(weekday) && (endsOnNextDay(block) || minuteOfDay < block.endMinute);
  }
  const previousWeekday = (weekday + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return endsOnNextDay(block) && minuteOfDay < block.endMinute && block.days.includes(previousWeekday);
}

function getOccurrenceOn(block: BlockWindow, startDate: LocalDate, timeZone: string): BlockOccurrence {
  return {
    startsAt: getInstantAt(startDate, block.startMinute, timeZone),
    endsAt: getInstantAt(addLocalDays(startDate, endsOnNextDay(block) ? 1 : 0), block.endMinute, timeZone),
  };
}

/** The occurrence in force at `now`, or null. */
export function getCurrentOccurrence(
  block: BlockWindow,
  now: number,
  timeZone: string,
): BlockOccurrence | null {
  const localTime = getLocalDateTime(now, timeZone);
  if (!isBlockInForce(block, localTime)) {
    return null;
  }
  const startDate = addLocalDays(localTime.date, localTime.minuteOfDay >= block.startMinute ? 0 : -1);
  return getOccurrenceOn(block, startDate, timeZone);
}

/** The first occurrence that starts after `now`. Null when `block.days` is empty. */
export function getNextOccurrence(block: BlockWindow, now: number, timeZone: string): BlockOccurrence | null {
  const { date, minuteOfDay } = getLocalDateTime(now, timeZone);
  const firstDayOffset = minuteOfDay < block.startMinute ? 0 : 1;
  const startDate = Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    addLocalDays(date, firstDayOffset + index),
  ).find(candidate => block.days.includes(getWeekday(candidate)));
  return startDate ? getOccurrenceOn(block, startDate, timeZone) : null;
}
