import { getFieldErrors } from '../validation';
import { checkInSchema, getReviewedWeekStart } from './checkIn';

const DRAFT = { mood: 3, note: '', changes: [] };

test.each([
  ['a mood alone', {}],
  ['a note of 500 emoji', { note: '👩‍👩‍👧'.repeat(500) }],
])('accepts %s', (_title, values) => {
  expect(getFieldErrors(checkInSchema, { ...DRAFT, ...values })).toEqual({});
});

test.each([
  ['mood', null],
  ['mood', 0],
  ['mood', 6],
  ['note', 'a'.repeat(501)],
  ['changes', ['unknown']],
  ['changes', ['focus', 'focus']],
])('rejects an invalid %s (case %#)', (field, value) => {
  expect(Object.keys(getFieldErrors(checkInSchema, { ...DRAFT, [field]: value }))).toEqual([field]);
});

test('a check-in reviews the previous week, across New Year', () => {
  expect(getReviewedWeekStart('2027-01-04', '2026-12-01')).toBe('2026-12-28');
});

test('a check-in in the first week reviews that week', () => {
  expect(getReviewedWeekStart('2027-01-18', '2027-01-18')).toBe('2027-01-18');
});
