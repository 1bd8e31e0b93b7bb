import { lruMemoize } from '@reduxjs/toolkit';
import { DAY_MS, MINUTE_MS, MINUTES_PER_DAY } from '../constants/time';
import type { LocalDate, LocalDateTime } from '../types/time';

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}

/**
 * The wall-clock minute of `instant`, expressed as the UTC instant with the same fields.
 * @date-fns/tz needs `timeZoneName: 'longOffset'`, which Hermes lacks.
 */
function readWallClockMs(instant: number, timeZone: string): number {
  const fields = getFormatter(timeZone).format(instant).match(/\d+/g) ?? [];
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = fields.map(Number);
  return Date.UTC(year, month - 1, day, hour, minute);
}

// On Hermes each format is a call into Foundation, and timers ask about the same few minutes every second.
const readCachedWallClockMs = lruMemoize(readWallClockMs, { maxSize: 32 });

function getWallClockMs(instant: number, timeZone: string): number {
  return readCachedWallClockMs(Math.floor(instant / MINUTE_MS) * MINUTE_MS, timeZone);
}

function formatUtcDate(utcMs: number): LocalDate {
  return new Date(utcMs).toISOString().slice(0, 10);
}

export function getLocalDateTime(instant: number, timeZone: string): LocalDateTime {
  const wallClockMs = getWallClockMs(instant, timeZone);
  return {
    date: formatUtcDate(wallClockMs),
    weekday: new Date(wallClockMs).getUTCDay(),
    minuteOfDay: (wallClockMs / MINUTE_MS) % MINUTES_PER_DAY,
  };
}

export function getLocalDate(instant: number, timeZone: string): LocalDate {
  return formatUtcDate(getWallClockMs(instant, timeZone));
}

/**
 * The instant at which the wall clock shows `minuteOfDay` on `date`. A repeated time gives its first
 * occurrence; a time skipped by daylight saving moves forward by the length of the gap.
 */
export function getInstantAt(date: LocalDate, minuteOfDay: number, timeZone: string): number {
  const wallClockMs = Date.parse(date) + minuteOfDay * MINUTE_MS;
  const applyOffsetAt = (sample: number) => wallClockMs - (getWallClockMs(sample, timeZone) - sample);
  const withEarlierOffset = applyOffsetAt(wallClockMs - DAY_MS);
  const withLaterOffset = applyOffsetAt(wallClockMs + DAY_MS);
  const matchingInstant = [withEarlierOffset, withLaterOffset].find(
    instant => getWallClockMs(instant, timeZone) === wallClockMs,
  );
  return matchingInstant ?? withEarlierOffset;
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}
