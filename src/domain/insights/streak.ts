import type { CalmDay } from '../../types/insights';
import type { LocalDate } from '../../types/time';
import { addLocalDays } from '../../utils/localTime';
import { countDaysBetween } from './calendar';

export const REVIEW_STREAK_DAYS = 7;

/**
 * The calm days in a row that end yesterday; today is provisional. A date without records is calm, so the
 * streak follows from the latest non-calm date alone. `nonCalmDates` is sorted newest first.
 */
export function getCurrentStreak(firstDate: LocalDate, nonCalmDates: LocalDate[], today: LocalDate): number {
  const lastNonCalmDate = nonCalmDates.find(date => date < today);
  const streakStart = lastNonCalmDate ? addLocalDays(lastNonCalmDate, 1) : firstDate;
  return Math.max(0, countDaysBetween(streakStart, today));
}

/** `recentDays` holds the rows of the `REVIEW_STREAK_DAYS` dates before today. */
export function isReviewStreak(recentDays: CalmDay[]): boolean {
  return (
    recentDays.length === REVIEW_STREAK_DAYS &&
    recentDays.every(day => day.calm && (day.hadActiveRules || day.focusMinutes > 0))
  );
}
