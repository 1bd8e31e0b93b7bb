import { test as baseTest } from '@playwright/test';
import { ChromiumPage } from './chromiumPage';
import type { SitePage } from './SitePage';
import { WebKitPage } from './webKitPage';

/** `site` is WebKit when dev/scripts/testFiltersInWebKit.ts has set WEBKIT_DRIVER_URL, and Chromium otherwise. */
export const test = baseTest.extend<object, { site: SitePage }>({
  site: [
    async ({ playwright, launchOptions }, use) => {
      if (process.env.WEBKIT_DRIVER_URL) {
        const site = new WebKitPage();
        await site.connect(process.env.WEBKIT_DRIVER_URL);
        await use(site);
        await site.close();
      } else {
        const browser = await playwright.chromium.launch(launchOptions);
        await use(new ChromiumPage(browser));
        await browser.close();
      }
    },
    { scope: 'worker' },
  ],
});
