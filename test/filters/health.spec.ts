import { expect } from '@playwright/test';
import { FILTER_KEYS } from '../../src/domain/social/filterPacks';
import type { FilterKey } from '../../src/types/filters';
import { createRequest, getHealthMessages } from './support/fixtures';
import { appendHtml, isVisible, waitInPage } from './support/inspectPage';
import type { SitePage } from './support/SitePage';
import { test } from './support/test';

/** Longer than the script waits before it reports a missing feature. */
const REPORT_TIMEOUT_MS = 3000;

const createMessage = (filterKey: FilterKey, isWorking: boolean) => ({
  type: 'filterHealth',
  filterKey,
  isWorking,
});

/** Opens a fixture in which the site has renamed everything that matches `pattern`. */
async function openRenamed(
  site: SitePage,
  fixture: string,
  route: string,
  filterKey: FilterKey,
  pattern: RegExp,
) {
  const request = createRequest(fixture, route, [filterKey]);
  await site.open({ ...request, html: request.html.replace(pattern, 'renamed-$&') });
}

const FEATURES: [fixture: string, route: string, filterKey: FilterKey, marker: RegExp][] = [
  ['youtube-grid', '/', 'feed', /FEwhat_to_watch|ytm-rich/g],
  ['youtube-search', '/results', 'shortVideo', /ytm-(shorts|reel|video)/g],
  ['youtube-watch', '/watch', 'recommendations', /related-items/g],
  ['x-classic-timeline', '/home', 'feed', /cellInnerDiv/g],
  ['x-new-post', '/garden/status/100', 'comments', /urt:/g],
  ['instagram-posts', '/', 'feed', /article/g],
  ['reddit-post', '/r/bread/comments/a1/', 'likeCounts', /vote"|rpl-vote/g],
  ['tiktok-video', '/@cook/video/1', 'comments', /play-side-comment/g],
  ['facebook-home', '/', 'shortVideo', /reels\.jewel|Reels/g],
  ['facebook-labels', '/', 'shortVideo', /reels, /g],
];

for (const [fixture, route, filterKey, marker] of FEATURES) {
  test(`${filterKey} is reported as working on ${fixture}`, async ({ site }) => {
    await site.open(createRequest(fixture, route, [filterKey]));

    await expect.poll(() => getHealthMessages(site)).toEqual([createMessage(filterKey, true)]);
  });

  test(`${filterKey} is reported as broken on ${fixture} with renamed markup`, async ({ site }) => {
    await openRenamed(site, fixture, route, filterKey, marker);

    await expect.poll(() => getHealthMessages(site)).toEqual([createMessage(filterKey, false)]);
  });
}

test('the page stays usable while a filter is broken, and the report clears when a selector matches', async ({
  site,
}) => {
  await openRenamed(site, 'youtube-watch', '/watch', 'recommendations', /related-items/g);
  await expect.poll(() => getHealthMessages(site)).toHaveLength(1);
  expect(await isVisible(site, '#movie_player')).toBe(true);

  await appendHtml(site, 'body', '<div section-identifier="related-items"></div>');

  await expect
    .poll(() => getHealthMessages(site))
    .toEqual([createMessage('recommendations', false), createMessage('recommendations', true)]);
});

const PAGES_WITHOUT_FEATURES = {
  'a page that has not rendered': {
    ...createRequest('youtube-watch', '/watch', FILTER_KEYS),
    html: '<ytm-app>',
  },
  'a login form on the feed route': createRequest('facebook-notices', '/', FILTER_KEYS),
  'a route without the feature': createRequest('youtube-search', '/results', ['feed', 'comments']),
};

for (const [name, request] of Object.entries(PAGES_WITHOUT_FEATURES)) {
  test(`nothing is reported for ${name}`, async ({ site }) => {
    await site.open(request);
    await waitInPage(site, REPORT_TIMEOUT_MS);

    expect(await getHealthMessages(site)).toEqual([]);
  });
}

test('the script sets no timer while the page is idle, even with a broken filter', async ({ site }) => {
  await openRenamed(site, 'youtube-watch', '/watch', 'recommendations', /related-items/g);
  await expect.poll(() => getHealthMessages(site)).toHaveLength(1);

  const timerCount = await site.evaluate(durationMs => {
    let count = 0;
    const result = new Promise<number>(resolve => setTimeout(() => resolve(count), durationMs));
    Object.assign(window, { setTimeout: () => ++count, requestAnimationFrame: () => ++count });
    return result;
  }, REPORT_TIMEOUT_MS);

  expect(timerCount).toBe(0);
});

test('a change sets no timer once every filter that has a health check works', async ({ site }) => {
  await site.open(createRequest('youtube-watch', '/watch', FILTER_KEYS));
  await expect.poll(() => getHealthMessages(site)).toHaveLength(3);

  const timerCount = await site.evaluate(async () => {
    let count = 0;
    const originalSetTimeout = window.setTimeout;
    Object.assign(window, { setTimeout: () => ++count });
    document.body.append('Rendered');
    await Promise.resolve();
    Object.assign(window, { setTimeout: originalSetTimeout });
    return count;
  });

  expect(timerCount).toBe(0);
});
