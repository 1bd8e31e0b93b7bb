import { getCalmVerdict } from './calmDay';

test.each([
  { limitBreaches: 0, completedFocusCount: 0, borrowCount: 0, calm: true, reason: 'fewBorrows' },
  { limitBreaches: 0, completedFocusCount: 0, borrowCount: 1, calm: true, reason: 'fewBorrows' },
  { limitBreaches: 0, completedFocusCount: 0, borrowCount: 2, calm: false, reason: 'tooManyBorrows' },
  { limitBreaches: 0, completedFocusCount: 1, borrowCount: 10, calm: true, reason: 'focusCompleted' },
  { limitBreaches: 1, completedFocusCount: 0, borrowCount: 0, calm: false, reason: 'limitBreached' },
  { limitBreaches: 1, completedFocusCount: 1, borrowCount: 0, calm: false, reason: 'limitBreached' },
])(
  '$limitBreaches breaches, $completedFocusCount completed sessions and $borrowCount grants give $reason',
  ({ calm, reason, ...totals }) => {
    expect(getCalmVerdict({ ...totals, focusMinutes: 20 })).toEqual({ calm, reason });
  },
);
