import { parseHealthMessage } from './parseHealthMessage';

const REPORT = { type: 'filterHealth', filterKey: 'feed', isWorking: false };
const SENDER_URL = 'https://x.com/home';

test('accepts a report from the platform’s website', () => {
  expect(parseHealthMessage('x', { senderUrl: SENDER_URL, data: JSON.stringify(REPORT) })).toEqual(REPORT);
});

test.each(['https://x.com.example.org/', 'https://accounts.google.com/', 'https://m.youtube.com/', ''])(
  'rejects a report from "%s"',
  senderUrl => {
    expect(parseHealthMessage('x', { senderUrl, data: JSON.stringify(REPORT) })).toBeNull();
  },
);

test.each([
  ['text that is not JSON', '{'],
  ['null', 'null'],
  ['an array', '[]'],
  ['another type', JSON.stringify({ ...REPORT, type: 'openUrl' })],
  ['a filter that the platform does not offer', JSON.stringify({ ...REPORT, filterKey: 'shortVideo' })],
  ['a prototype key', JSON.stringify({ ...REPORT, filterKey: '__proto__' })],
  ['a string in place of a boolean', JSON.stringify({ ...REPORT, isWorking: 'false' })],
  ['a missing field', JSON.stringify({ ...REPORT, isWorking: undefined })],
  ['an extra field', JSON.stringify({ ...REPORT, platform: 'youtube' })],
  ['an oversized message', JSON.stringify(REPORT).padEnd(1000)],
])('rejects %s', (_description, data) => {
  expect(parseHealthMessage('x', { senderUrl: SENDER_URL, data })).toBeNull();
});
