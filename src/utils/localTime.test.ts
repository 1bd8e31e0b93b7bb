import { addLocalDays, getInstantAt, getLocalDateTime } from './localTime';

test('reads the date, weekday and minute in the given time zone', () => {
  const localDateTime = getLocalDateTime(Date.parse('2027-01-16T18:45:30Z'), 'Asia/Kolkata');

  expect(localDateTime).toEqual({ date: '2027-01-17', weekday: 0, minuteOfDay: 15 });
});

test('finds the instant of a wall-clock time on the day that daylight saving starts', () => {
  expect(getInstantAt('2027-03-28', 6 * 60, 'Europe/London')).toBe(Date.parse('2027-03-28T05:00Z'));
});

test('moves a skipped wall-clock time forward', () => {
  expect(getInstantAt('2027-03-28', 90, 'Europe/London')).toBe(Date.parse('2027-03-28T01:30Z'));
});

test('returns the first occurrence of a repeated wall-clock time', () => {
  expect(getInstantAt('2027-10-31', 90, 'Europe/London')).toBe(Date.parse('2027-10-31T00:30Z'));
});

test('adds days across a year boundary', () => {
  expect(addLocalDays('2026-12-30', 3)).toBe('2027-01-02');
});
