import type { NavigationCause } from '../../types/social';
import { decideLink, type LinkContext } from './linkPolicy';
import { PLATFORMS, SITES } from './sites';

function decide(
  url: string,
  { cause = 'tap', ...context }: Partial<LinkContext> & { cause?: NavigationCause } = {},
) {
  const platform = context.platform ?? 'instagram';
  return decideLink(
    { url, cause, isTopFrame: true },
    { platform, currentUrl: SITES[platform].homeUrl, pendingUrl: null, ...context },
  );
}

describe('the platform’s own pages', () => {
  test.each(PLATFORMS)('allows the home and messages pages of %s', platform => {
    const { homeUrl, messagesUrl = homeUrl } = SITES[platform];

    expect(decide(homeUrl, { platform, cause: 'other' })).toEqual({ type: 'allow' });
    expect(decide(messagesUrl, { platform })).toEqual({ type: 'allow' });
  });

  test('matches a host in any case', () => {
    expect(decide('https://WWW.Instagram.com/p/1/')).toEqual({ type: 'allow' });
  });

  test('upgrades http to https', () => {
    expect(decide('http://www.instagram.com/p/1/')).toEqual({
      type: 'loadHere',
      url: 'https://www.instagram.com/p/1/',
    });
  });

  test('loads a new window in the same view', () => {
    const url = 'https://www.instagram.com/p/1/';

    expect(decide(url, { cause: 'newWindow' })).toEqual({ type: 'loadHere', url });
  });
});

describe('universal links', () => {
  const url = 'https://youtu.be/abc';

  test.each(['tap', 'other'] as const)('loads another host from the app when the cause is %s', cause => {
    expect(decide(url, { platform: 'youtube', cause })).toEqual({ type: 'loadHere', url });
  });

  test('allows the request of the app’s own load', () => {
    expect(decide(url, { platform: 'youtube', cause: 'other', pendingUrl: url })).toEqual({ type: 'allow' });
  });

  test.each(['form', 'history'] as const)('never repeats a request whose cause is %s', cause => {
    expect(decide('https://consent.youtube.com/save', { platform: 'youtube', cause })).toEqual({
      type: 'allow',
    });
  });
});

describe('app links', () => {
  test.each([
    'instagram://user?username=a',
    'vnd.youtube://abc',
    'snssdk1233://aweme/detail/1',
    'itms-apps://itunes.apple.com/app/id1',
    'https://apps.apple.com/app/id1',
    'https://reddit.onelink.me/abc',
    'https://www.tiktokv.com/redirect/?a=1',
    'https://m.me/someone',
    'quietline://focus',
    'file:///etc/hosts',
  ])('refuses %s', url => {
    expect(decide(url)).toEqual({ type: 'refuseAppLink' });
  });

  test.each([
    ['reddit', 'https://applink.reddit.com/r/a/comments/1/', 'https://www.reddit.com/r/a/comments/1/'],
    ['instagram', 'https://applink.instagram.com/p/1/', 'https://www.instagram.com/p/1/'],
    ['x', 'https://m.x.com/search?q=a&launch_app_store=true', 'https://x.com/search?q=a'],
    ['x', 'https://m.x.com//example.org/', 'https://x.com//example.org/'],
  ] as const)('opens a %s hand-off link on the website: %s', (platform, url, expectedUrl) => {
    expect(decide(url, { platform })).toEqual({ type: 'loadHere', url: expectedUrl });
  });

  test('refuses a hand-off for the current page, which would loop', () => {
    const context = { platform: 'reddit', currentUrl: 'https://www.reddit.com/r/a/' } as const;

    expect(decide('https://applink.reddit.com/r/a/?source=banner', context)).toEqual({
      type: 'refuseAppLink',
    });
  });
});

describe('other platforms', () => {
  test.each([
    ['https://youtu.be/abc', 'youtube'],
    ['https://twitter.com/a/status/1', 'x'],
    ['https://vm.tiktok.com/abc/', 'tiktok'],
    ['https://www.facebook.com/groups/1', 'facebook'],
    ['https://www.facebook.com/loginpage-fans', 'facebook'],
  ])('opens %s with the filters of %s', (url, platform) => {
    expect(decide(url)).toEqual({ type: 'openPlatform', platform, url });
  });

  test('does not let a form carry the view to another platform', () => {
    expect(decide('https://m.facebook.com/', { cause: 'form' })).toMatchObject({ type: 'openPlatform' });
  });
});

describe('sign-in', () => {
  test.each([
    ['instagram', 'https://www.facebook.com/v19.0/dialog/oauth?client_id=1'],
    ['instagram', 'https://m.facebook.com/login.php'],
    ['x', 'https://appleid.apple.com/auth/authorize'],
    ['youtube', 'https://accounts.google.com/ServiceLogin'],
    ['facebook', 'https://accountscenter.facebook.com/'],
  ] as const)('keeps the sign-in of %s in its view: %s', (platform, url) => {
    expect(decide(url, { platform })).toEqual({ type: 'loadHere', url });
  });

  test('follows Google’s country domains only during its sign-in', () => {
    const url = 'https://accounts.google.co.uk/accounts/SetSID';

    expect(decide(url, { platform: 'youtube', currentUrl: 'https://accounts.google.com/' }).type).toBe(
      'loadHere',
    );
    expect(decide(url, { platform: 'youtube' }).type).toBe('offerExternal');
  });
});

describe('other websites', () => {
  test.each([
    'https://example.org/',
    'https://instagram.com.example.org/',
    'https://www.instagram.com@example.org/',
    'https://example.org/www.instagram.com',
    'https://notinstagram.com/',
    'http://example.org/',
  ])('offers Safari for %s', url => {
    expect(decide(url)).toEqual({ type: 'offerExternal', url });
  });

  test.each([
    'https://l.instagram.com/?u=https%3A%2F%2Fexample.org%2Fa',
    'https://lm.facebook.com/l.php?u=https%3A%2F%2Fexample.org%2Fa',
    'https://www.youtube.com/redirect?q=https%3A%2F%2Fexample.org%2Fa',
    'https://www.tiktok.com/link/v2?target=https%3A%2F%2Fexample.org%2Fa',
  ])('unwraps the outbound redirect %s', url => {
    expect(decide(url)).toEqual({ type: 'offerExternal', url: 'https://example.org/a' });
  });

  test('applies the policy to the destination of an outbound redirect', () => {
    expect(decide('https://l.instagram.com/?u=https://youtu.be/abc')).toMatchObject({ platform: 'youtube' });
    expect(decide('https://l.instagram.com/?u=fb://feed')).toEqual({ type: 'refuseAppLink' });
  });

  test('does not take a search for a redirect', () => {
    expect(decide('https://x.com/search?q=https://example.org', { platform: 'x' })).toEqual({
      type: 'allow',
    });
  });

  test('loads t.co to learn its destination', () => {
    expect(decide('https://t.co/abc', { platform: 'x' })).toEqual({
      type: 'loadHere',
      url: 'https://t.co/abc',
    });
  });

  test.each(['', 'not a URL', 'about:blank', 'data:text/html,a'])('ignores "%s"', url => {
    expect(decide(url)).toEqual({ type: 'ignore' });
  });
});

describe('frames', () => {
  test.each([
    ['https://www.google.com/recaptcha/frame', 'allow'],
    ['about:srcdoc', 'allow'],
    ['instagram://feed', 'ignore'],
  ])('for %s the decision is %s', (url, type) => {
    const context = { platform: 'instagram', currentUrl: SITES.instagram.homeUrl, pendingUrl: null } as const;

    expect(decideLink({ url, cause: 'other', isTopFrame: false }, context)).toEqual({ type });
  });
});
