import { buildPageScript } from './buildPageScript';
import { FILTER_KEYS } from './filterPacks';
import { PLATFORMS } from './sites';

const MAX_SCRIPT_BYTES = 16_000;

test.each(PLATFORMS)('the script for %s is at most 16 KB with every filter on', platform => {
  expect(Buffer.byteLength(buildPageScript(platform, FILTER_KEYS))).toBeLessThanOrEqual(MAX_SCRIPT_BYTES);
});

test('the script holds only the packs of the given filters', () => {
  const script = buildPageScript('youtube', ['comments']);

  expect(script).toContain('"filterKey":"comments"');
  expect(script).not.toContain('"filterKey":"feed"');
});

test('a filter that the platform does not offer is ignored', () => {
  expect(buildPageScript('facebook', ['comments'])).toBe(buildPageScript('facebook', []));
});

test('the script uses no API that polls, reads input or storage, or sends a request', () => {
  expect(buildPageScript('youtube', FILTER_KEYS)).not.toMatch(
    /setInterval|requestAnimationFrame|\.value\b|FormData|cookie|Storage|fetch|XMLHttpRequest|sendBeacon/,
  );
});
