import { expect } from '@playwright/test';
import { createRequest } from './support/fixtures';
import { appendHtml, getVisibility, isVisible } from './support/inspectPage';
import { test } from './support/test';

test.beforeEach(({ site }) => site.open(createRequest('reddit-feed', '/r/bread/', ['likeCounts'])));

test('the vote count is hidden in a shadow root that is attached later', async ({ site }) => {
  await appendHtml(site, '#rows', '<shreddit-post id="added"></shreddit-post>');

  await site.evaluate(() => {
    document.querySelector('#added')!.attachShadow({ mode: 'open' }).innerHTML =
      '<span class="rpl-vote-button-group"><faceplate-number id="votes">7</faceplate-number></span>';
  });

  expect(await getVisibility(site, ['#votes'])).toEqual({ '#votes': [false] });
});

test('the vote count stays hidden when a component replaces the sheets of a server-rendered root', async ({
  site,
}) => {
  await site.evaluate(() => {
    class Post extends HTMLElement {
      connectedCallback() {
        this.shadowRoot!.adoptedStyleSheets = [new CSSStyleSheet()];
      }
    }
    customElements.define('shreddit-post', Post);
  });

  expect(await isVisible(site, '.vote-count')).toBe(false);
});
