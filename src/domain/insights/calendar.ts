import { DAY_MS, DAYS_PER_WEEK } from '../../constants/time';
import type { LocalDate } from '../../types/time';
import { addLocalDays, getWeekday } from '../../utils/localTime';

/** Both dates are inclusive. */
export interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

/** Negative when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate: LocalDate, toDate: LocalDate): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

export function listDates({ firstDate, lastDate }: DateRange): LocalDate[] {
  const length = Math.max(0, countDaysBetween(firstDate, lastDate) + 1);
  return Array.from({ length }, (_, dayIndex) => addLocalDays(firstDate, dayIndex));
}

/** The Monday on or before `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addLocalDays(date, -((getWeekday(date) + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK));
}

export function getWeekRange(weekStart: LocalDate): DateRange {
  return { firstDate: weekStart, lastDate: addLocalDays(weekStart, DAYS_PER_WEEK - 1) };
}

export function addWeeks(date: LocalDate, weekCount: number): LocalDate {
  return addLocalDays(date, weekCount * DAYS_PER_WEEK);
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 8)}01`;
}

export function addMonths(monthStart: LocalDate, monthCount: number): LocalDate {
  const date = new Date(monthStart);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return date.toISOString().slice(0, 10);
}

export function getMonthRange(monthStart: LocalDate): DateRange {
  return { firstDate: monthStart, lastDate: addLocalDays(addMonths(monthStart, 1), -1) };
}

/** Rows of seven cells from Monday. A cell outside the month is null. */
export function buildMonthGrid(monthStart: LocalDate): (LocalDate | null)[][] {
  const { lastDate } = getMonthRange(monthStart);
  const rows = [];
  for (let weekStart = getWeekStart(monthStart); weekStart <= lastDate; weekStart = addWeeks(weekStart, 1)) {
    const dates = listDates(getWeekRange(weekStart));
    rows.push(dates.map(date => (date >= monthStart && date <= lastDate ? date : null)));
  }
  return rows;
}

export interface Run {
  startIndex: number;
  length: number;
}

/** The runs of consecutive true values. */
export function findRuns(flags: boolean[]): Run[] {
  return flags.flatMap((flag, startIndex) => {
    const startsRun = flag && !flags[startIndex - 1];
    return startsRun
      ? [{ startIndex, length: [...flags, false].indexOf(false, startIndex) - startIndex }]
      : [];
  });
}
