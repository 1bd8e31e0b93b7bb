import { expect } from '@playwright/test';
import { buildPageScript } from '../../src/domain/social/buildPageScript';
import { FILTER_KEYS } from '../../src/domain/social/filterPacks';
import { createRequest } from './support/fixtures';
import { appendHtml, getScrollTop, isVisible, removeElements, waitInPage } from './support/inspectPage';
import { isPaused, startPlayback } from './support/media';
import type { SitePage } from './support/SitePage';
import { test } from './support/test';

test.describe('sound', () => {
  test('a video that is added to a hidden feed is paused', async ({ site }) => {
    await site.open(createRequest('instagram-posts', '/', ['feed']));
    await appendHtml(site, '#rows', '<article><video></video></article>');

    await startPlayback(site, 'video');

    await expect.poll(() => isPaused(site, 'video')).toBe(true);
  });

  test('switching the feed filter on pauses a playing video', async ({ site }) => {
    await site.open(createRequest('tiktok-feed', '/foryou', []));
    await startPlayback(site, 'video');

    await site.inject(buildPageScript('tiktok', ['feed']));

    expect(await isPaused(site, 'video')).toBe(true);
  });

  test('a video in a shadow root of a hidden feed is paused', async ({ site }) => {
    await site.open(createRequest('reddit-feed', '/', ['feed']));
    await appendHtml(site, '#rows', '<shreddit-player></shreddit-player>');
    await site.evaluate(() => {
      document.querySelector('shreddit-player')!.attachShadow({ mode: 'open' }).innerHTML = '<video></video>';
    });

    await startPlayback(site, 'shreddit-player');

    await expect.poll(() => isPaused(site, 'shreddit-player')).toBe(true);
  });

  test('a linked video plays', async ({ site }) => {
    await site.open(createRequest('instagram-posts', '/p/a1/', FILTER_KEYS));

    await startPlayback(site, 'video');
    await waitInPage(site, 500);

    expect(await isPaused(site, 'video')).toBe(false);
  });
});

/** Appends `rowHtml` to #rows whenever the end of the page is near, and counts these requests in the title. */
function startInfiniteScroller(site: SitePage, rowHtml: string) {
  return site.evaluate(html => {
    let requestCount = 0;
    setInterval(() => {
      if (document.documentElement.scrollHeight - scrollY < 2 * innerHeight) {
        requestCount += 1;
        document.querySelector('#rows')!.insertAdjacentHTML('beforeend', html);
      }
      document.title = String(requestCount);
    }, 20);
  }, rowHtml);
}

const getRequestCount = (site: SitePage) => site.evaluate(() => Number(document.title));

test.describe('loading', () => {
  const FEEDS = [
    ['facebook-home', '/', '<div>Post</div>'],
    ['instagram-posts', '/', '<article>Post</article>'],
    ['reddit-feed', '/', '<article>Post</article>'],
    ['x-classic-timeline', '/home', '<div data-testid="cellInnerDiv">Post</div>'],
    ['youtube-grid', '/', '<ytm-rich-item-renderer>Video</ytm-rich-item-renderer>'],
  ] as const;

  for (const [fixture, route, rowHtml] of FEEDS) {
    test(`the hidden feed of ${fixture} requests nothing`, async ({ site }) => {
      await site.open(createRequest(fixture, route, ['feed']));

      await startInfiniteScroller(site, rowHtml);
      await waitInPage(site, 500);

      expect(await getRequestCount(site)).toBe(0);
    });
  }

  test('requests stop again after scrolling to the end of a hidden feed', async ({ site }) => {
    await site.open(createRequest('facebook-home', '/', ['feed']));
    await startInfiniteScroller(site, '<div>Post</div>');

    await site.evaluate(() => scrollTo(0, document.documentElement.scrollHeight));
    await waitInPage(site, 1000);

    expect(await getRequestCount(site)).toBeLessThanOrEqual(2);
  });

  test('every row of a long Facebook feed is hidden', async ({ site }) => {
    await site.open(createRequest('facebook-home', '/', ['feed']));

    await appendHtml(site, '#rows', '<div class="post">Post</div>'.repeat(30));

    expect(await isVisible(site, '.post')).toBe(false);
  });

  test('the next page still loads when only some rows are hidden', async ({ site }) => {
    await site.open(createRequest('youtube-grid', '/', ['shortVideo']));

    await startInfiniteScroller(
      site,
      `<ytm-reel-shelf-renderer>Shorts</ytm-reel-shelf-renderer>
      <ytm-rich-item-renderer class="loaded" style="display: block; height: 300px">Video</ytm-rich-item-renderer>`,
    );

    await expect.poll(() => getRequestCount(site)).toBeGreaterThan(2);
    expect(await isVisible(site, '.loaded')).toBe(true);
  });
});

test.describe('note', () => {
  const getPageText = (site: SitePage) => site.evaluate(() => document.body.innerText);

  for (const [fixture, route] of [
    ['facebook-home', '/'],
    ['instagram-grid', '/explore/'],
    ['instagram-posts', '/'],
    ['reddit-explore', '/explore/'],
    ['reddit-feed', '/'],
    ['tiktok-feed', '/foryou'],
    ['x-classic-timeline', '/home'],
    ['x-new-timeline', '/explore'],
    ['youtube-grid', '/'],
  ] as const) {
    test(`one note replaces the feed of ${fixture}`, async ({ site }) => {
      await site.open(createRequest(fixture, route, FILTER_KEYS));

      expect((await getPageText(site)).match(/.* hidden/g)).toEqual(['Feed hidden']);
    });
  }

  test('the note returns after the site removes it', async ({ site }) => {
    await site.open(createRequest('reddit-feed', '/', ['feed']));

    await removeElements(site, 'quietline-note');

    expect(await getPageText(site)).toContain('Feed hidden');
  });

  test('a login form on the feed route gets no note', async ({ site }) => {
    await site.open(createRequest('instagram-login', '/', FILTER_KEYS));

    expect(await isVisible(site, 'quietline-note')).toBe(false);
  });

  test('a Home of only Shorts explains itself and keeps its tabs', async ({ site }) => {
    await site.open(createRequest('youtube-grid', '/', ['shortVideo']));
    expect(await getPageText(site)).not.toContain('Short videos hidden');

    await removeElements(site, '.video');

    expect(await getPageText(site)).toContain('Short videos hidden');
    expect(await isVisible(site, '#subscriptions-tab')).toBe(true);
  });
});

test("Reddit's prompts can be answered, and the page then scrolls", async ({ site }) => {
  await site.open(createRequest('reddit-prompts', '/r/bread/', FILTER_KEYS));

  await site.evaluate(() =>
    document.querySelectorAll('button').forEach(button => button.checkVisibility() && button.click()),
  );
  await site.scrollDown(300);

  await expect.poll(() => getScrollTop(site, 'html')).toBeGreaterThan(0);
});
