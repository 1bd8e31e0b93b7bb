import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { LocalDate } from '../types/time';
import { formatCount } from './formatCount';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "22:00" or "10:00 PM". */
export function formatMinuteOfDay(minuteOfDay: number, uses24HourClock: boolean): string {
  const hour = Math.floor(minuteOfDay / 60) % 24;
  const minute = padTwoDigits(minuteOfDay % 60);
  if (uses24HourClock) {
    return `${padTwoDigits(hour)}:${minute}`;
  }
  return `${hour % 12 || 12}:${minute} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** `pattern` is a date-fns pattern such as `EEEE d MMMM`. */
export function formatLocalDate(date: LocalDate, pattern: string): string {
  return format(parseISO(date), pattern);
}

/** "45 min", "2 h" or "2 h 14 min". */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "45 minutes", "1 hour" or "2 hours 14 minutes". */
export function formatMinutesInWords(totalMinutes: number): string {
  const hours = formatCount(Math.floor(totalMinutes / 60), 'hour');
  const minutes = formatCount(totalMinutes % 60, 'minute');
  if (totalMinutes < 60) {
    return minutes;
  }
  return totalMinutes % 60 === 0 ? hours : `${hours} ${minutes}`;
}

/** "18:02" or "1:05:00". */
export function formatCountdown(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
