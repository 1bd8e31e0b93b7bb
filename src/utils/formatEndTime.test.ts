import { formatEndTime } from './formatEndTime';

const NOW = Date.parse('2027-01-20T23:00:00Z');

test.each([
  ['2027-01-21T06:00:00Z', true, '06:00'],
  ['2027-01-21T06:00:00Z', false, '6:00 AM'],
  ['2027-01-21T00:00:00Z', true, 'midnight'],
  ['2027-01-22T06:00:00Z', true, 'Fri 06:00'],
])('formats %s with uses24HourClock %s as "%s"', (endsAt, uses24HourClock, expectedText) => {
  expect(formatEndTime(Date.parse(endsAt), NOW, 'Europe/London', uses24HourClock)).toBe(expectedText);
});
