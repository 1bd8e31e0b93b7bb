import {
  addMonths,
  buildMonthGrid,
  findRuns,
  getMonthRange,
  getWeekRange,
  getWeekStart,
  listDates,
} from './calendar';

test.each([
  ['2027-01-18', '2027-01-18'],
  ['2027-01-24', '2027-01-18'],
  ['2027-01-01', '2026-12-28'],
])('the week of %s starts on %s', (date, expectedWeekStart) => {
  expect(getWeekStart(date)).toBe(expectedWeekStart);
});

test('a week with a daylight-saving change has seven dates', () => {
  expect(listDates(getWeekRange('2027-03-22'))).toHaveLength(7);
});

test('a reversed range has no dates', () => {
  expect(listDates({ firstDate: '2027-01-20', lastDate: '2027-01-10' })).toEqual([]);
});

test('months step across New Year', () => {
  expect(addMonths('2027-01-01', -1)).toBe('2026-12-01');
});

test('February of a leap year ends on the 29th', () => {
  expect(getMonthRange('2028-02-01').lastDate).toBe('2028-02-29');
});

test('the grid pads the first row up to the first of the month', () => {
  expect(buildMonthGrid('2027-01-01')[0]).toEqual([
    null,
    null,
    null,
    null,
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
});

test.each([
  ['2027-02-01', 4],
  ['2027-01-01', 5],
  ['2027-05-01', 6],
])('the grid of %s has %i rows', (monthStart, expectedRowCount) => {
  expect(buildMonthGrid(monthStart)).toHaveLength(expectedRowCount);
});

test('consecutive true values form one run', () => {
  expect(findRuns([true, false, false, true, true, true])).toEqual([
    { startIndex: 0, length: 1 },
    { startIndex: 3, length: 3 },
  ]);
});
