import type { CalmDay } from '../../types/insights';
import { getCurrentStreak, isReviewStreak } from './streak';

describe('getCurrentStreak', () => {
  test.each([
    ['counts from the first date', [], 19],
    ['counts from the day after the latest non-calm date', ['2027-01-11', '2027-01-04'], 8],
    ['ignores a non-calm today', ['2027-01-20', '2027-01-11'], 8],
    ['is 0 after a non-calm yesterday', ['2027-01-19'], 0],
  ])('%s', (_title, nonCalmDates, expectedStreak) => {
    expect(getCurrentStreak('2027-01-01', nonCalmDates, '2027-01-20')).toBe(expectedStreak);
  });

  test('is 0 when the clock is before the first date', () => {
    expect(getCurrentStreak('2027-01-01', [], '2026-06-01')).toBe(0);
  });
});

describe('isReviewStreak', () => {
  const idleDay: CalmDay = {
    date: '2027-01-01',
    calm: true,
    hadActiveRules: false,
    focusMinutes: 0,
    completedFocusCount: 0,
    borrowCount: 0,
    limitBreaches: 0,
  };
  const sixDays = Array<CalmDay>(6).fill({ ...idleDay, hadActiveRules: true });

  test('accepts seven calm days, each with rules or Focus', () => {
    expect(isReviewStreak([...sixDays, { ...idleDay, focusMinutes: 25 }])).toBe(true);
  });

  test.each([
    ['six days', sixDays],
    ['a day without rules or Focus', [...sixDays, idleDay]],
    ['a non-calm day', [...sixDays, { ...idleDay, hadActiveRules: true, calm: false }]],
  ])('rejects %s', (_title, days) => {
    expect(isReviewStreak(days)).toBe(false);
  });
});
