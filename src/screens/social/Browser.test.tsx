import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../../test/fakes/createFakeServices';
import { advanceClock, applyChange, press } from '../../../test/renderApp';
import { followLink, getPage, queryPage, renderHub } from '../../../test/socialDriver';
import { buildPageScript } from '../../domain/social/buildPageScript';

const HOME_URL = 'https://x.com/home';
const POST_URL = 'https://x.com/a/status/1';
const APP_LINK_MESSAGE = 'That link leads to an app, so it wasn’t opened.';

let services: FakeServices;

beforeEach(async () => {
  services = await renderHub();
  await press('X website');
});

describe('controls', () => {
  test('shows the host and the notice about direct links', () => {
    expect(screen.getByText('x.com')).toBeOnTheScreen();
    expect(screen.getByText('Direct links may bypass filters')).toBeOnTheScreen();
  });

  test('Back is enabled by history and returns to the previous page', async () => {
    expect(screen.getByRole('button', { name: 'Back' })).toBeDisabled();
    await followLink(POST_URL);

    await press('Back');

    expect(getPage().urls).toEqual([HOME_URL]);
  });

  test('Reload loads the current page again', async () => {
    await press('Reload');

    expect(getPage()).toMatchObject({ urls: [HOME_URL], loadCount: 2 });
  });

  test('Messages opens the messages in the same view', async () => {
    await press('Messages');

    expect(getPage().urls).toEqual([HOME_URL, 'https://x.com/i/chat']);
  });

  test('progress shows only during a load', async () => {
    await applyChange(() => getPage().getProps().onProgress(0.4));
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });

    await applyChange(() => getPage().getProps().onProgress(1));
    expect(screen.queryByRole('progressbar')).toBeNull();
  });
});

describe('filters', () => {
  const scriptWithReplies = buildPageScript('x', ['feed', 'recommendations', 'comments']);

  async function hideReplies() {
    await press('Filters');
    await press('Replies', 'switch');
    await press('Done');
  }

  test('a switch reaches the open page without a reload', async () => {
    await hideReplies();

    expect(getPage().scripts.at(-1)).toBe(scriptWithReplies);
    expect(getPage().loadCount).toBe(1);
  });

  test('later pages start with the changed filters', async () => {
    await hideReplies();

    await followLink(POST_URL);

    expect(getPage().scripts).toEqual([scriptWithReplies]);
  });

  test('a page restored by Back gets the changed filters', async () => {
    await followLink(POST_URL);
    await hideReplies();

    await press('Back');

    expect(getPage().scripts.at(-1)).toBe(scriptWithReplies);
  });
});

describe('links', () => {
  test('a tap to another of the platform’s hosts loads in place, once', async () => {
    await followLink('https://twitter.com/a');

    expect(getPage().urls).toEqual([HOME_URL, 'https://twitter.com/a']);
  });

  test('a sign-in popup loads in place, with a warning about Google', async () => {
    await followLink('https://accounts.google.com/o/oauth2/auth', 'newWindow');

    expect(screen.getByText('accounts.google.com')).toBeOnTheScreen();
    expect(screen.getByText('Google may refuse sign-in here')).toBeOnTheScreen();
  });

  test('another platform opens with its own filters, and Close returns to the first page', async () => {
    await followLink('https://m.youtube.com/watch?v=1');
    expect(getPage().urls).toEqual(['https://m.youtube.com/watch?v=1']);
    expect(getPage().scripts).toEqual([
      buildPageScript('youtube', ['feed', 'shortVideo', 'recommendations']),
    ]);

    await press('Close');
    expect(getPage().urls).toEqual([HOME_URL]);
  });

  test('an in-page navigation from Facebook’s sign-in to its feed gets Facebook’s filters', async () => {
    await followLink('https://www.instagram.com/');
    await followLink('https://m.facebook.com/login/');

    await applyChange(() =>
      getPage().getProps().onPageChange({ url: 'https://m.facebook.com/', canGoBack: true }),
    );
    expect(getPage().scripts).toEqual([buildPageScript('facebook', ['feed', 'shortVideo'])]);

    await press('Close');
    expect(screen.getByText('instagram.com')).toBeOnTheScreen();
  });

  test('another website opens in Safari only after a tap', async () => {
    await followLink('https://x.com.example.org/a');
    expect(services.calls.openedExternalUrls).toEqual([]);
    expect(screen.getByText(/goes to x\.com\.example\.org,/)).toBeOnTheScreen();

    await press('Open in Safari');

    expect(services.calls.openedExternalUrls).toEqual(['https://x.com.example.org/a']);
    expect(getPage().urls).toEqual([HOME_URL]);
  });

  test.each([
    ['MAILTO:shop@example.org', 'Write an email', 'shop@example.org'],
    ['tel:+442079460000', 'Call', '+442079460000'],
  ])('%s opens only after a tap on "%s"', async (url, label, recipient) => {
    await followLink(url);
    expect(services.calls.openedExternalUrls).toEqual([]);
    expect(screen.getByText(`This link is addressed to ${recipient}.`)).toBeOnTheScreen();

    await press(label);

    expect(services.calls.openedExternalUrls).toEqual([url.toLowerCase()]);
  });

  test('a link that iOS cannot open is reported', async () => {
    services.systemLinks.openExternalUrl = () => Promise.reject(new Error('No app handles mailto'));
    await followLink('mailto:shop@example.org');

    await press('Write an email');

    expect(screen.getByText('That link didn’t open.')).toBeOnTheScreen();
  });

  test('the blank page of t.co is told to go back once its destination is known', async () => {
    await followLink('https://t.co/abc', 'newWindow');

    await followLink('https://example.org/', 'other');

    const history = { back: jest.fn() };
    // eslint-disable-next-line no-new-func
    new Function('location', 'history', getPage().scripts.at(-1) ?? '')(new URL('https://t.co/abc'), history);
    expect(history.back).toHaveBeenCalledTimes(1);
  });

  test('a tapped app link is refused with an explanation, and the page stays', async () => {
    await followLink('twitter://timeline');

    expect(screen.getByText(APP_LINK_MESSAGE)).toBeOnTheScreen();
    expect(getPage().urls).toEqual([HOME_URL]);
  });

  test('an automatic app link is refused silently', async () => {
    await followLink('twitter://timeline', 'other');

    expect(screen.queryByText(APP_LINK_MESSAGE)).toBeNull();
    expect(getPage().urls).toEqual([HOME_URL]);
  });
});

describe('failures', () => {
  const failLoad = () => applyChange(() => getPage().getProps().onLoadError());
  const terminateProcess = () => applyChange(() => getPage().getProps().onProcessTermination());
  const setIsConnected = (isConnected: boolean) =>
    applyChange(() => services.network.setIsConnected(isConnected));

  beforeEach(() => followLink(POST_URL));

  test('a failed load can be tried again at the same address', async () => {
    await failLoad();
    expect(screen.getByText('This page didn’t load')).toBeOnTheScreen();

    await press('Try again');

    expect(getPage().urls).toEqual([POST_URL]);
  });

  test('a failed load offers the way back to the home page', async () => {
    await failLoad();

    await press('Back to X');

    expect(getPage().urls).toEqual([HOME_URL]);
  });

  test('losing the connection keeps the open page', async () => {
    await setIsConnected(false);

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(getPage().urls).toEqual([HOME_URL, POST_URL]);
  });

  test('a website opened offline loads when the connection returns', async () => {
    await press('Close');
    await setIsConnected(false);
    await press('Reddit website');
    expect(screen.getByRole('heading', { name: 'No connection' })).toBeOnTheScreen();

    await setIsConnected(true);

    expect(getPage().urls).toEqual(['https://www.reddit.com/']);
  });

  test('a terminated content process is restarted at the last address', async () => {
    await terminateProcess();
    await advanceClock(services, 2);
    await terminateProcess();

    expect(getPage().urls).toEqual([POST_URL]);
  });

  test('a second termination within a minute waits for the user', async () => {
    await terminateProcess();
    await terminateProcess();
    expect(screen.getByText('This page stopped')).toBeOnTheScreen();
    expect(queryPage()).toBeUndefined();

    await press('Try again');

    expect(getPage().urls).toEqual([POST_URL]);
  });
});
