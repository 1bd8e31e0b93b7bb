import { createFakeLogFile } from '../../../test/fakes/FakeLogFile';
import { createMemoryStorage } from '../../../test/fakes/FakeStorage';
import { createEventLog, MAX_LOG_BYTES } from './eventLog';

const clock = { now: () => Date.parse('2027-01-20T12:00:00Z') };
const createFile = () => createFakeLogFile(createMemoryStorage());

test('writes one line per event, in order', async () => {
  const eventLog = createEventLog(createFile(), clock);

  eventLog.write('saveDesignFailed', 'SQLITE_FULL');
  eventLog.write('thresholdIgnored');

  expect(await eventLog.read()).toBe(
    '2027-01-20T12:00:00.000Z saveDesignFailed SQLITE_FULL\n2027-01-20T12:00:00.000Z thresholdIgnored\n',
  );
});

test.each([
  ['a link', 'https://example.com/private'],
  ['a sentence', 'Call my sister'],
  ['an encoded token', 'eyJkYXRhIjoiQUFBQSJ9=='],
  ['a long identifier', 'a'.repeat(65)],
  ['a second line', 'ERR\nforged'],
])('redacts an error code that is %s', async (_description, errorCode) => {
  const eventLog = createEventLog(createFile(), clock);

  eventLog.write('openFailed', errorCode);

  expect(await eventLog.read()).toBe('2027-01-20T12:00:00.000Z openFailed redacted\n');
});

test('never exceeds 200 KB across launches, and keeps the newest whole lines', async () => {
  const file = createFile();
  let maxByteCount = 0;

  for (let launchIndex = 0; launchIndex < 10; launchIndex += 1) {
    const eventLog = createEventLog(file, clock);
    for (let eventIndex = 0; eventIndex < 1000; eventIndex += 1) {
      eventLog.write(`event${launchIndex}.${eventIndex}`, 'SQLITE_FULL');
      maxByteCount = Math.max(maxByteCount, (await eventLog.read()).length);
    }
  }

  expect(maxByteCount).toBeLessThanOrEqual(MAX_LOG_BYTES);
  expect(maxByteCount).toBeGreaterThan(MAX_LOG_BYTES - 100);
  expect(await file.read()).toMatch(/^2027-01-20T[^]* event9\.999 SQLITE_FULL\n$/);
});

test('continues after a failed write', async () => {
  const file = createFile();
  jest.spyOn(file, 'append').mockRejectedValueOnce(new Error('disk full'));
  const eventLog = createEventLog(file, clock);

  eventLog.write('first');
  eventLog.write('second');

  expect(await eventLog.read()).toBe('2027-01-20T12:00:00.000Z second\n');
});

test('clear removes writes that are still in progress', async () => {
  const eventLog = createEventLog(createFile(), clock);
  eventLog.write('first');

  await eventLog.clear();

  expect(await eventLog.read()).toBe('');
});
