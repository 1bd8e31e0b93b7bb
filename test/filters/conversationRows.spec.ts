import { expect } from '@playwright/test';
import { buildPageScript } from '../../src/domain/social/buildPageScript';
import { createRequest } from './support/fixtures';
import { appendHtml, isVisible, removeElements } from './support/inspectPage';
import { test } from './support/test';

const ROUTE = '/garden/status/100';

// These rows have no link, so only their position can tell a reply from the thread.
const ROW_BUILDERS = {
  'x-classic-post': (index: number) =>
    `<div id="added" data-testid="cellInnerDiv" style="transform: translateY(${index * 100}px)">
      <article tabindex="0">Post</article></div>`,
  'x-new-post': (index: number) =>
    `<li id="added" data-index="${index}"><div role="link"><article>Post</article></div></li>`,
};

for (const [fixture, createRow] of Object.entries(ROW_BUILDERS)) {
  test.describe(fixture, () => {
    test('a reply stays hidden after the linked post has left the list', async ({ site }) => {
      await site.open(createRequest(fixture, ROUTE, ['comments']));

      await removeElements(site, '#rows > *');
      await appendHtml(site, '#rows', createRow(4));

      expect(await isVisible(site, '#added')).toBe(false);
    });

    test('the thread above stays visible after the linked post has left the list', async ({ site }) => {
      await site.open(createRequest(fixture, ROUTE, ['comments']));

      await removeElements(site, '#rows > *');
      await appendHtml(site, '#rows', createRow(0));

      expect(await isVisible(site, '#added')).toBe(true);
    });

    test('a suggestion stays hidden after its heading has left the list', async ({ site }) => {
      await site.open(createRequest(fixture, ROUTE, ['recommendations']));

      await removeElements(site, '#rows > *');
      await appendHtml(site, '#rows', createRow(9));

      expect(await isVisible(site, '#added')).toBe(false);
    });

    test('switching the filter on far below the linked post hides the replies', async ({ site }) => {
      await site.open(createRequest(fixture, ROUTE, []));
      await removeElements(site, '#thread, #post, #composer');

      await site.inject(buildPageScript('x', ['comments']));

      expect(await isVisible(site, '#reply')).toBe(false);
    });
  });
}

test('a hidden row that is reused for the thread becomes visible', async ({ site }) => {
  await site.open(createRequest('x-new-post', ROUTE, ['comments']));
  await removeElements(site, '#rows > :not(#reply)');

  await site.evaluate(() => document.querySelector('#reply')!.setAttribute('data-index', '0'));

  expect(await isVisible(site, '#reply')).toBe(true);
});
