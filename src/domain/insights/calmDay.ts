import type { DayRecords, DayTotals } from '../../types/insights';
import type { LocalDate } from '../../types/time';

const MAX_BORROWS_WITHOUT_FOCUS = 1;

export type CalmVerdict =
  | { calm: true; reason: 'focusCompleted' | 'fewBorrows' }
  | { calm: false; reason: 'limitBreached' | 'tooManyBorrows' };

/** A record counts in full on its `localDate`, the date on which it began. */
export function getDayTotals(records: DayRecords, date: LocalDate): DayTotals {
  const isOnDate = (record: { localDate: LocalDate }) => record.localDate === date;
  const sessions = records.sessions.filter(isOnDate);
  return {
    focusMinutes: sessions.reduce((sum, session) => sum + session.focusedMinutes, 0),
    completedFocusCount: sessions.filter(session => session.state === 'completed').length,
    borrowCount: records.grants.filter(isOnDate).length,
    limitBreaches: records.breaches.filter(breach => isOnDate(breach) && !breach.isDismissed).length,
  };
}

/** A day is calm with no limit breach, and either a completed Focus session or at most one Borrow. */
export function getCalmVerdict(totals: DayTotals): CalmVerdict {
  if (totals.limitBreaches > 0) {
    return { calm: false, reason: 'limitBreached' };
  }
  if (totals.completedFocusCount > 0) {
    return { calm: true, reason: 'focusCompleted' };
  }
  return totals.borrowCount <= MAX_BORROWS_WITHOUT_FOCUS
    ? { calm: true, reason: 'fewBorrows' }
    : { calm: false, reason: 'tooManyBorrows' };
}

export function sumTotal(days: DayTotals[], key: keyof DayTotals): number {
  return days.reduce((sum, day) => sum + day[key], 0);
}
