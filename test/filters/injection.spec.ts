import { expect } from '@playwright/test';
import { buildPageScript, serializePageScript } from '../../src/domain/social/buildPageScript';
import { FILTER_KEYS, getFilterPacks } from '../../src/domain/social/filterPacks';
import { SITES } from '../../src/domain/social/sites';
import type { PagePack } from '../../src/types/filters';
import { BRIDGE_SCRIPT, createRequest, getHealthMessages } from './support/fixtures';
import {
  appendHtml,
  getSnapshot,
  getVisibility,
  isVisible,
  navigateInPage,
  waitInPage,
} from './support/inspectPage';
import { test } from './support/test';

const STRICT_POLICY = "default-src 'none'; require-trusted-types-for 'script'; trusted-types 'none'";

test('an element is hidden as soon as it is parsed, on a page without a language', async ({ site }) => {
  const html = `<!doctype html><ytm-rich-grid-renderer id="rows">Videos</ytm-rich-grid-renderer>
    <script>document.title = getComputedStyle(rows).display;</script>`;

  await site.open({ ...createRequest('youtube-grid', '/', ['feed']), html });

  expect(await site.evaluate(() => document.title)).toBe('none');
});

test('a row that a routine marks is hidden while the page is still being parsed', async ({ site }) => {
  const html = `<!doctype html><div data-type="vscroller"><div role="tablist"></div><div id="post">Post</div></div>
    <script>document.title = getComputedStyle(post).display;</script>`;

  await site.open({ ...createRequest('facebook-home', '/', ['feed']), html });

  expect(await site.evaluate(() => document.title)).toBe('none');
});

test('filters follow pushState before the next frame', async ({ site }) => {
  await site.open(createRequest('youtube-grid', '/feed/subscriptions', ['feed']));

  const isFeedVisible = await site.evaluate(() => {
    history.pushState(null, '', '/');
    return document.querySelector('#rows')!.checkVisibility();
  });

  expect(isFeedVisible).toBe(false);
});

test('leaving the feed shows the page, and going back hides it again', async ({ site }) => {
  await site.open(createRequest('youtube-grid', '/', ['feed']));

  await navigateInPage(site, '/feed/subscriptions');
  expect(await getVisibility(site, ['#rows', 'quietline-note'])).toEqual({
    '#rows': [true],
    'quietline-note': [],
  });
  await site.evaluate(() => history.back());

  await expect.poll(() => isVisible(site, '#rows')).toBe(false);
});

test('filters follow a router that calls History.prototype directly', async ({ site }) => {
  await site.open(createRequest('youtube-grid', '/feed/subscriptions', ['feed']));

  await site.evaluate(() => History.prototype.pushState.call(history, null, '', '/'));
  await appendHtml(site, '#rows', '<div>Row</div>');

  expect(await isVisible(site, '#rows')).toBe(false);
});

test('the Reels feed stays hidden when it rewrites its URL', async ({ site }) => {
  await site.open(createRequest('instagram-reel', '/reels/', ['shortVideo']));

  await site.evaluate(() => history.replaceState(null, '', '/reels/b2/'));

  expect(await isVisible(site, 'video')).toBe(false);
});

test('an injection replaces the previous one, also after a navigation', async ({ site }) => {
  await site.open(createRequest('youtube-grid', '/feed/subscriptions', ['feed']));

  await site.inject(buildPageScript('youtube', ['shortVideo']));
  await navigateInPage(site, '/');

  expect(await getVisibility(site, ['#rows', '#shorts-tab'])).toEqual({
    '#rows': [true],
    '#shorts-tab': [false],
  });
});

test('injecting the same script again changes nothing', async ({ site }) => {
  await site.open(createRequest('reddit-feed', '/', FILTER_KEYS));
  const expectedSnapshot = await getSnapshot(site);

  await site.inject(buildPageScript('reddit', FILTER_KEYS));

  expect(await getSnapshot(site)).toEqual(expectedSnapshot);
});

test('the styles return after the site replaces its adopted sheets', async ({ site }) => {
  await site.open(createRequest('youtube-watch', '/watch?v=1', ['comments']));

  await site.evaluate(() => {
    document.adoptedStyleSheets = [];
    document.body.append('Rendered');
  });

  expect(await isVisible(site, '#comments')).toBe(false);
});

test('the script works alone, under a strict content security policy and Trusted Types', async ({ site }) => {
  const script = `window.onerror = message => { document.title = message; };${buildPageScript('youtube', FILTER_KEYS)}`;

  await site.open({
    ...createRequest('youtube-grid', '/', []),
    script,
    contentSecurityPolicy: STRICT_POLICY,
  });
  await waitInPage(site, 1000);

  expect(await isVisible(site, '#rows')).toBe(false);
  expect(await site.evaluate(() => getComputedStyle(document.querySelector('quietline-note')!).display)).toBe(
    'block',
  );
  expect(await site.evaluate(() => document.title)).toBe('');
});

for (const host of ['accounts.google.com', 'consent.youtube.com', 'm.youtube.com.example.org']) {
  test(`the script does nothing on ${host}`, async ({ site }) => {
    await site.open(createRequest('youtube-grid', `https://${host}/`, FILTER_KEYS));
    await waitInPage(site, 1000);

    expect((await getVisibility(site, ['body *']))['body *']).not.toContain(false);
    expect(await getHealthMessages(site)).toEqual([]);
  });
}

const BROKEN_PACK_FIELDS: Record<string, Partial<PagePack>> = {
  CSS: { css: 'a:unknown( { display: none' },
  'script selector': { script: 'replaceFeed', scriptSelector: '[[' },
  'required selector': { requiredSelector: '[[' },
  route: { routes: ['('] },
};

for (const [name, fields] of Object.entries(BROKEN_PACK_FIELDS)) {
  test(`a pack with an invalid ${name} does not affect the other filters`, async ({ site }) => {
    const brokenPack: PagePack = { filterKey: 'feed', routes: ['.*'], css: '', ...fields };
    const commentPacks = getFilterPacks('youtube').filter(pack => pack.filterKey === 'comments');
    const script = serializePageScript({
      hosts: SITES.youtube.siteHosts,
      packs: [brokenPack, ...commentPacks],
    });

    await site.open({ ...createRequest('youtube-watch', '/watch?v=1', []), script: BRIDGE_SCRIPT + script });

    expect(await isVisible(site, '#comments')).toBe(false);
    await expect
      .poll(() => getHealthMessages(site))
      .toContainEqual({ type: 'filterHealth', filterKey: 'comments', isWorking: true });
  });
}
