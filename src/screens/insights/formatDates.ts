import { addWeeks, getWeekRange, getWeekStart } from '../../domain/insights/calendar';
import type { LocalDate } from '../../types/time';
import { formatLocalDate } from '../../utils/formatTime';

/** Appends the year to `pattern` when `date` is not in the year of `today`. */
export function formatDateNearToday(date: LocalDate, pattern: string, today: LocalDate): string {
  return formatLocalDate(date, date.slice(0, 4) === today.slice(0, 4) ? pattern : `${pattern} yyyy`);
}

/** "This week", "Last week", "4 – 10 Jan" or "28 Dec – 3 Jan". */
export function formatWeek(weekStart: LocalDate, today: LocalDate): string {
  const currentWeekStart = getWeekStart(today);
  if (weekStart === currentWeekStart) {
    return 'This week';
  }
  if (weekStart === addWeeks(currentWeekStart, -1)) {
    return 'Last week';
  }
  const { lastDate } = getWeekRange(weekStart);
  const startPattern = weekStart.slice(0, 7) === lastDate.slice(0, 7) ? 'd' : 'd MMM';
  return `${formatLocalDate(weekStart, startPattern)} – ${formatDateNearToday(lastDate, 'd MMM', today)}`;
}

export function formatCheckInWeek(weekStart: LocalDate, today: LocalDate): string {
  return `Week of ${formatDateNearToday(weekStart, 'd MMMM', today)}`;
}
