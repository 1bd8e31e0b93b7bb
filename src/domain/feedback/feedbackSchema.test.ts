import { MAX_LOG_BYTES } from '../../services/shared/eventLog';
import { getFieldErrors } from '../validation';
import { feedbackSchema, MAX_MESSAGE_CODE_UNITS } from './feedbackSchema';

const LONGEST_EMOJI = '👩🏻‍❤️‍💋‍👨🏿';
const getMessageError = (message: string) => getFieldErrors(feedbackSchema, { message }).message;

test('counts an emoji as one of the 2,000 characters', () => {
  expect(getMessageError(LONGEST_EMOJI.repeat(2000))).toBeUndefined();
  expect(getMessageError(LONGEST_EMOJI.repeat(2001))).toBe('Use 2000 characters or fewer.');
});

test('rejects one character made of more combining marks than a request can carry', () => {
  expect(getMessageError(`a${'\u0301'.repeat(MAX_MESSAGE_CODE_UNITS)}`)).toMatch(/too long to send/);
});

test('replaces NUL, which would truncate the stored message', () => {
  expect(feedbackSchema.validate({ message: 'a\0b' }).value).toEqual({ message: 'a\uFFFDb' });
});

test('the largest message and log stay under the server’s 512 KB after JSON escaping', () => {
  const shortestLogLine = '2027-01-20T12:00:00.000Z a\n';
  const body = JSON.stringify({
    id: '00000000-0000-4000-8000-000000000001',
    message: '\u0001'.repeat(MAX_MESSAGE_CODE_UNITS),
    includeLogs: true,
    logs: shortestLogLine.repeat(MAX_LOG_BYTES / shortestLogLine.length),
  });

  expect(Buffer.byteLength(body)).toBeLessThan(512 * 1024);
});
