import { parseDeepLink } from './parseDeepLink';

test('opens the launcher editor on the design of an empty widget', () => {
  expect(parseDeepLink('quietline://editor?designId=design-1')).toEqual({
    name: 'LauncherEditor',
    params: { designId: 'design-1' },
  });
});

test('ignores the case of the destination and a trailing slash', () => {
  expect(parseDeepLink('quietline://Focus/')).toEqual({ name: 'Focus' });
});

test.each(['quietline://launch/entry-1', 'quietline://', 'not a link'])('ignores %s', link => {
  expect(parseDeepLink(link)).toBeNull();
});
