import {
  listLatestNonCalmDates,
  readLongestEndedStreak,
  readRecordedRange,
} from '../../database/calmDaysRepository';
import { readCheckIn } from '../../database/checkInsRepository';
import type { SqlExecutor } from '../../database/SqlDriver';
import { getWeekStart } from '../../domain/insights/calendar';
import type { Clock } from '../../services/Clock';
import { getLocalDate } from '../../utils/localTime';
import type { InsightsSummary } from './slice';

export async function readSummary(sql: SqlExecutor, clock: Clock): Promise<InsightsSummary> {
  const today = getLocalDate(clock.now(), clock.getTimeZone());
  return {
    recordedRange: await readRecordedRange(sql),
    latestNonCalmDates: await listLatestNonCalmDates(sql, today),
    longestEndedStreak: await readLongestEndedStreak(sql, today),
    checkedInWeekStart: (await readCheckIn(sql, getWeekStart(today)))?.weekStart ?? null,
  };
}
