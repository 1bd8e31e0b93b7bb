import { formatCountdown, formatMinuteOfDay, formatMinutes, formatMinutesInWords } from './formatTime';

test.each([
  [0, true, '00:00'],
  [0, false, '12:00 AM'],
  [725, false, '12:05 PM'],
  [1320, true, '22:00'],
])('formats minute %i with uses24HourClock=%s as %s', (minuteOfDay, uses24HourClock, expectedText) => {
  expect(formatMinuteOfDay(minuteOfDay, uses24HourClock)).toBe(expectedText);
});

test.each([
  [45, '45 min'],
  [120, '2 h'],
  [134, '2 h 14 min'],
])('abbreviates %i minutes as %s', (minutes, expectedText) => {
  expect(formatMinutes(minutes)).toBe(expectedText);
});

test.each([
  [1, '1 minute'],
  [60, '1 hour'],
  [134, '2 hours 14 minutes'],
])('spells out %i minutes as %s', (minutes, expectedText) => {
  expect(formatMinutesInWords(minutes)).toBe(expectedText);
});

test.each([
  [5, '0:05'],
  [1082, '18:02'],
  [3900, '1:05:00'],
])('formats a countdown of %i seconds as %s', (seconds, expectedText) => {
  expect(formatCountdown(seconds)).toBe(expectedText);
});
