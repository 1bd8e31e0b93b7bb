import { getCurrentOccurrence, getNextOccurrence } from './blockWindow';

const SATURDAY_NIGHT = { days: [6], startMinute: 22 * 60, endMinute: 6 * 60 };

function parseOccurrence(start: string, end: string) {
  return { startsAt: Date.parse(start), endsAt: Date.parse(end) };
}

test('finds the occurrence that started on the previous day', () => {
  const occurrence = getCurrentOccurrence(SATURDAY_NIGHT, Date.parse('2027-01-17T05:59Z'), 'UTC');

  expect(occurrence).toEqual(parseOccurrence('2027-01-16T22:00Z', '2027-01-17T06:00Z'));
});

test('has no current occurrence at the end minute', () => {
  expect(getCurrentOccurrence(SATURDAY_NIGHT, Date.parse('2027-01-17T06:00Z'), 'UTC')).toBeNull();
});

test('ends at the wall-clock time on the night that daylight saving starts', () => {
  const occurrence = getCurrentOccurrence(SATURDAY_NIGHT, Date.parse('2027-03-27T23:00Z'), 'Europe/London');

  expect(occurrence).toEqual(parseOccurrence('2027-03-27T22:00Z', '2027-03-28T05:00Z'));
});

test('finds the next occurrence later on the same day', () => {
  const occurrence = getNextOccurrence(SATURDAY_NIGHT, Date.parse('2027-01-16T21:59Z'), 'UTC');

  expect(occurrence?.startsAt).toBe(Date.parse('2027-01-16T22:00Z'));
});

test('finds the next occurrence a week after one that has just started', () => {
  const occurrence = getNextOccurrence(SATURDAY_NIGHT, Date.parse('2027-01-16T22:00Z'), 'UTC');

  expect(occurrence?.startsAt).toBe(Date.parse('2027-01-23T22:00Z'));
});

test('has no next occurrence without days', () => {
  expect(getNextOccurrence({ ...SATURDAY_NIGHT, days: [] }, 0, 'UTC')).toBeNull();
});
