import { getRetryDelayMs, getStatusForResponse } from './retryPolicy';

test.each([
  [200, 'sent'],
  [202, 'sent'],
  [304, 'queued'],
  [400, 'failed'],
  [429, 'failed'],
  [500, 'queued'],
  [503, 'queued'],
])('HTTP %d leaves feedback %s', (httpStatus, expectedStatus) => {
  expect(getStatusForResponse(httpStatus)).toBe(expectedStatus);
});

test('the retry delay doubles from 5 seconds up to 15 minutes', () => {
  expect([0, 1, 2, 8, 5000].map(getRetryDelayMs)).toEqual([5000, 10_000, 20_000, 900_000, 900_000]);
});
