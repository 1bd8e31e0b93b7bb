import { DAY_MS } from '../constants/time';
import { formatLocalDate, formatMinuteOfDay } from './formatTime';
import { getLocalDateTime } from './localTime';

/** What follows "until": "06:00" or "midnight" within a day of `now`, otherwise "Mon 06:00". */
export function formatEndTime(
  endsAt: number,
  now: number,
  timeZone: string,
  uses24HourClock: boolean,
): string {
  const { date, minuteOfDay } = getLocalDateTime(endsAt, timeZone);
  const time = formatMinuteOfDay(minuteOfDay, uses24HourClock);
  if (endsAt - now > DAY_MS) {
    return `${formatLocalDate(date, 'EEE')} ${time}`;
  }
  return minuteOfDay === 0 ? 'midnight' : time;
}
