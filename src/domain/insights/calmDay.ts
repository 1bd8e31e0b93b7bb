import type { DayTotals } from '../../types/insights';

const MAX_BORROWS_WITHOUT_FOCUS = 1;

export type CalmVerdict =
  | { calm: true; reason: 'focusCompleted' | 'fewBorrows' }
  | { calm: false; reason: 'limitBreached' | 'tooManyBorrows' };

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
