import { formatDays, formatDaysInWords } from './weekdays';

test.each([
  [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
  [[1, 2, 3, 4, 5], 'Mon–Fri'],
  [[0, 1, 2, 3, 4], 'Sun–Thu'],
  [[0, 6], 'Sat, Sun'],
  [[0, 3, 1], 'Mon, Wed, Sun'],
])('formats days %j as "%s"', (days, expectedText) => {
  expect(formatDays(days)).toBe(expectedText);
});

test.each([
  [[0, 1, 2, 3, 4, 5, 6], true, 'every night'],
  [[0, 1, 2, 3, 4], true, 'Sunday to Thursday nights'],
  [[1, 2, 3, 4, 5], false, 'Monday to Friday'],
  [[1, 3, 5], false, 'every Monday, Wednesday and Friday'],
  [[3], true, 'Wednesday nights'],
])('formats days %j with isOvernight %s as "%s"', (days, isOvernight, expectedText) => {
  expect(formatDaysInWords(days, isOvernight)).toBe(expectedText);
});
