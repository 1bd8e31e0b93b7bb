import { getWeekStart } from '../../domain/insights/calendar';
import { getCurrentStreak } from '../../domain/insights/streak';
import type { LocalDate } from '../../types/time';
import { getLocalDate } from '../../utils/localTime';
import type { RootState } from '../types';

/** The date of onboarding. The first stored row fixes it, so a later change of time zone does not move it. */
export function selectFirstDate(state: RootState, now: number, timeZone: string): LocalDate {
  return (
    state.insights.recordedRange?.firstDate ?? getLocalDate(state.app.onboardingCompletedAt ?? now, timeZone)
  );
}

export function selectCurrentStreak(state: RootState, now: number, timeZone: string): number {
  const firstDate = selectFirstDate(state, now, timeZone);
  return getCurrentStreak(firstDate, state.insights.latestNonCalmDates, getLocalDate(now, timeZone));
}

export function selectBestStreak(state: RootState, now: number, timeZone: string): number {
  return Math.max(state.insights.longestEndedStreak, selectCurrentStreak(state, now, timeZone));
}

/** True from each Monday after onboarding until that week's check-in is saved. */
export function selectIsCheckInOffered(state: RootState, now: number, timeZone: string): boolean {
  const weekStart = getWeekStart(getLocalDate(now, timeZone));
  return selectFirstDate(state, now, timeZone) < weekStart && state.insights.checkedInWeekStart !== weekStart;
}
