import { readAppValue, writeAppValue } from '../../database/appValuesRepository';
import {
  markRulesActive,
  readFirstStaleDate,
  readRecordedRange,
  updateDayTotals,
  updatePrecedingStreaks,
  upsertRuleActivity,
} from '../../database/calmDaysRepository';
import { readDayRecords } from '../../database/dayRecords';
import type { SqlExecutor } from '../../database/SqlDriver';
import { getWeekRange, listDates } from '../../domain/insights/calendar';
import { getCalmVerdict, getDayTotals } from '../../domain/insights/calmDay';
import { getFirstPendingDate, type ClockReading } from '../../domain/insights/pendingDates';
import { hasActiveRule } from '../../domain/rules/ruleStatus';
import type { Clock } from '../../services/Clock';
import type { ProtectionState } from '../../types/protection';
import { getInstantAt, getLocalDate } from '../../utils/localTime';
import { defineCommand, DONE } from '../defineCommand';
import { selectProtectionState } from '../rules/selectors';
import type { AppThunk, RootState } from '../types';
import { readSummary } from './readSummary';
import { refreshEnded, summaryLoaded } from './slice';

const CLOCK_READING_KEY = 'calmDaysClockReading';

interface RefreshInput {
  onboardingCompletedAt: number;
  /** In force since the previous refresh, and so on every date that passed with the app closed. */
  previousProtection: ProtectionState;
  protection: ProtectionState;
}

/** Adds a row for each date up to today, and records on which of them rules were active. */
async function recordDates(sql: SqlExecutor, clock: Clock, input: RefreshInput): Promise<void> {
  const { onboardingCompletedAt, previousProtection, protection } = input;
  const instant = clock.now();
  const timeZone = clock.getTimeZone();
  const reading = { instant, date: getLocalDate(instant, timeZone), bootClock: clock.readBootClock() };
  const previousReading = await readAppValue<ClockReading>(sql, CLOCK_READING_KEY);

  if (previousReading?.date !== reading.date) {
    const recordedRange = await readRecordedRange(sql);
    const firstDate = recordedRange
      ? getFirstPendingDate(recordedRange, previousReading, reading)
      : getLocalDate(onboardingCompletedAt, timeZone);
    const days = listDates({ firstDate, lastDate: reading.date }).map(date => ({
      date,
      hadActiveRules: hasActiveRule(previousProtection, getInstantAt(date, 0, timeZone)),
    }));
    await upsertRuleActivity(sql, days);
    await writeAppValue(sql, CLOCK_READING_KEY, reading);
  }
  // Covers a crash between turning a rule on and the refresh that follows it.
  if (previousReading && hasActiveRule(previousProtection, previousReading.instant)) {
    await markRulesActive(sql, previousReading.date);
  }
  if (hasActiveRule(protection, instant)) {
    await markRulesActive(sql, reading.date);
  }
}

/** Works in batches of seven dates, which bounds the records in memory after a long absence. */
async function recomputeStaleDays(sql: SqlExecutor): Promise<void> {
  const firstStaleDate = await readFirstStaleDate(sql);
  for (let staleDate = firstStaleDate; staleDate; staleDate = await readFirstStaleDate(sql)) {
    const range = getWeekRange(staleDate);
    const records = await readDayRecords(sql, range);
    const days = listDates(range).map(date => {
      const totals = getDayTotals(records, date);
      return { ...totals, date, calm: getCalmVerdict(totals).calm };
    });
    await updateDayTotals(sql, days);
  }
  if (firstStaleDate) {
    await updatePrecedingStreaks(sql, firstStaleDate);
  }
}

const writeCalmDays = defineCommand(
  'refreshCalmDays',
  async ({ database, dispatch, services: { clock } }, input: RefreshInput) => {
    const summary = await database.runTransaction(async sql => {
      await recordDates(sql, clock, input);
      await recomputeStaleDays(sql);
      return readSummary(sql, clock);
    });
    dispatch(summaryLoaded(summary));
    return DONE;
  },
  // The user did not ask for this write, so the Insights tab reports a failure instead of a toast.
  { errorMessage: null },
);

/** Brings the calm-day rows up to date. `previousState` is the state before the change that calls for it. */
export function refreshCalmDays(previousState?: RootState): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    const { onboardingCompletedAt } = state.app;
    if (onboardingCompletedAt === null) {
      return;
    }
    const { status } = await dispatch(
      writeCalmDays({
        onboardingCompletedAt,
        previousProtection: selectProtectionState(previousState ?? state),
        protection: selectProtectionState(state),
      }),
    );
    dispatch(refreshEnded({ hasFailed: status === 'failed' }));
  };
}
