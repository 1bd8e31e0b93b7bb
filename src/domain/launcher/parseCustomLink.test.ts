/* eslint-disable no-script-url */
import { parseCustomLink } from './parseCustomLink';

test.each([
  ['Spotify', 'spotify://'],
  ['spotify:', 'spotify://'],
  [' Spotify:// ', 'spotify://'],
  ['spotify:track:4uLU6h', 'spotify:track:4uLU6h'],
  ['com.apple.home://', 'com.apple.home://'],
  ['tel:+442079460000', 'tel:+442079460000'],
  ['tel:\u202d+442079460000\u202c', 'tel:+442079460000'],
  ['\u200ehttps://example.com/\u200b\n', 'https://example.com/'],
  ['mailto:me@example.com', 'mailto:me@example.com'],
  ['example.com/path', 'https://example.com/path'],
  ['example.com:8443/Path?a=1#b', 'https://example.com:8443/Path?a=1#b'],
  ['HTTP://example.com', 'http://example.com'],
  ['bücher.example/café menu', 'https://bücher.example/caf%C3%A9%20menu'],
  ['notes://find?q=50%25 or 5%', 'notes://find?q=50%25%20or%205%25'],
  ['notes://find?q=🙂', 'notes://find?q=%F0%9F%99%82'],
])('reads "%s" as %s', (input, url) => {
  expect(parseCustomLink(input)).toEqual({ status: 'valid', url });
});

test.each([
  ['  ', 'empty'],
  ['javascript:alert(1)', 'unsafeScheme'],
  [' JavaScript:void(0)', 'unsafeScheme'],
  ['file:///notes.txt', 'unsafeScheme'],
  ['data:text/html,hello', 'unsafeScheme'],
  ['Quietline', 'ownScheme'],
  ['quietline://launch/1', 'ownScheme'],
  ['java\nscript:alert(1)', 'malformed'],
  ['my bank', 'malformed'],
  ['https://', 'malformed'],
  ['https://my bank.com', 'malformed'],
  ['notes://find?q=\ud83d', 'malformed'],
  ['://path', 'malformed'],
])('refuses %j as %s', (input, status) => {
  expect(parseCustomLink(input)).toEqual({ status });
});

test('refuses a link of more than 2000 characters', () => {
  expect(parseCustomLink(`example.com/${'a'.repeat(2000)}`)).toEqual({ status: 'tooLong' });
});
