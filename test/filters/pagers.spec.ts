import { expect } from '@playwright/test';
import { buildPageScript } from '../../src/domain/social/buildPageScript';
import { DEFAULT_FILTER_KEYS } from '../../src/domain/social/filterPacks';
import type { ChromiumPage } from './support/chromiumPage';
import { createRequest, getPlatform } from './support/fixtures';
import { appendHtml, getScrollTop, removeElements, waitInPage } from './support/inspectPage';
import { isPaused, startPlayback } from './support/media';
import type { SitePage } from './support/SitePage';
import { test } from './support/test';

async function measureScroll(site: SitePage, selector: string): Promise<number> {
  await waitInPage(site, 100);
  await site.scrollDown(900);
  await waitInPage(site, 400);
  return getScrollTop(site, selector);
}

for (const [fixture, route] of [
  ['youtube-short', '/shorts/a1'],
  ['instagram-reel', '/reel/b2/'],
  ['facebook-reel', '/reel/1'],
] as const) {
  test(`the linked clip of ${fixture} plays, and the next is unreachable`, async ({ site }) => {
    await site.open(createRequest(fixture, route, DEFAULT_FILTER_KEYS));
    await startPlayback(site, 'video');

    expect(await measureScroll(site, '.pager')).toBe(0);
    expect(await isPaused(site, 'video')).toBe(false);
  });

  test(`the pager of ${fixture} scrolls after the filter is switched off`, async ({ site }) => {
    await site.open(createRequest(fixture, route, DEFAULT_FILTER_KEYS));
    await waitInPage(site, 100);

    await site.inject(buildPageScript(getPlatform(fixture), []));

    expect(await measureScroll(site, '.pager')).toBeGreaterThan(0);
  });
}

test('a reel opened from a message is locked, and the chat scrolls after it closes', async ({ site }) => {
  await site.open(createRequest('instagram-chat', '/direct/t/1/', DEFAULT_FILTER_KEYS));

  await site.evaluate(() => document.body.append(document.querySelector('template')!.content));
  await startPlayback(site, '.pager video');
  expect(await measureScroll(site, '.pager')).toBe(0);
  expect(await isPaused(site, '.pager video')).toBe(false);
  await removeElements(site, '.pager');

  expect(await measureScroll(site, '#chat')).toBeGreaterThan(0);
});

test('a list of full-height posts with videos is not taken for a pager', async ({ site }) => {
  const post = '<article style="height: 100vh"><video></video></article>';
  const html = `<!doctype html><main style="position: fixed; inset: 0; overflow-y: scroll">${post.repeat(3)}</main>`;

  await site.open({ ...createRequest('instagram-posts', '/', ['shortVideo']), html });

  expect(await measureScroll(site, 'main')).toBeGreaterThan(0);
});

test('a sheet inside a locked pager scrolls', async ({ site }) => {
  await site.open(createRequest('youtube-short', '/shorts/a1', DEFAULT_FILTER_KEYS));

  await appendHtml(
    site,
    '.clip',
    '<div id="sheet" style="position: absolute; inset: 0; overflow: auto"><p style="height: 300vh"></p></div>',
  );

  expect(await measureScroll(site, '#sheet')).toBeGreaterThan(0);
});

test.describe('touch', () => {
  test.skip(Boolean(process.env.WEBKIT_DRIVER_URL), 'WebKitWebDriver has no touch screen');

  /** Returns the types of the events that reach a site's own gesture handler. */
  async function recordSwipe(site: SitePage, deltaX: number, deltaY: number): Promise<string> {
    await site.evaluate(() => {
      for (const type of ['touchmove', 'touchend']) {
        document.querySelector('.pager')!.addEventListener(type, () => (document.title += ` ${type}`));
      }
    });
    await (site as ChromiumPage).swipe(deltaX, deltaY);
    await waitInPage(site, 300);
    return site.evaluate(() => document.title);
  }

  test("a vertical swipe does not reach TikTok's handler on a linked video", async ({ site }) => {
    await site.open(createRequest('tiktok-feed', '/@cook/video/1', ['feed']));

    expect(await recordSwipe(site, 0, -300)).toBe('');
  });

  test('a vertical swipe reaches the handler without the filter', async ({ site }) => {
    await site.open(createRequest('tiktok-feed', '/@cook/video/1', ['likeCounts']));

    expect(await recordSwipe(site, 0, -300)).toContain('touchmove');
  });

  test('a horizontal drag reaches the handler of a locked pager', async ({ site }) => {
    await site.open(createRequest('tiktok-feed', '/@cook/photo/1', ['feed']));

    expect(await recordSwipe(site, -150, 0)).toContain('touchmove touchend');
  });

  test('a swipe does not scroll a locked pager', async ({ site }) => {
    await site.open(createRequest('instagram-reel', '/reel/b2/', ['shortVideo']));

    await recordSwipe(site, 0, -300);

    expect(await getScrollTop(site, '.pager')).toBe(0);
  });
});
