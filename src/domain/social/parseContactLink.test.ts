import { parseContactLink } from './parseContactLink';

test.each([
  ['mailto:shop+orders%40example.org?subject=Hello', 'mailto', 'shop+orders@example.org'],
  ['mailto:?body=https://example.org', 'mailto', ''],
  ['mailto:100%@example.org', 'mailto', '100%@example.org'],
  ['tel://+44%2020%207946%200000', 'tel', '+44 20 7946 0000'],
  ['sms:+447700900000&body=Hello', 'sms', '+447700900000'],
])('reads %s', (url, scheme, recipient) => {
  expect(parseContactLink(url)).toEqual({ scheme, recipient });
});

test.each(['https://example.org/?to=mailto:a@example.org', 'telegram://resolve'])('rejects %s', url => {
  expect(parseContactLink(url)).toBeNull();
});
