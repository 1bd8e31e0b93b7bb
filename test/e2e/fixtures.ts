import { test as baseTest, expect } from '@playwright/test';
import { PreviewPage } from './PreviewPage';

export { expect, type PreviewPage };

export const test = baseTest.extend<{ app: PreviewPage }>({
  app: async ({ page }, runTest) => {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error.stack ?? error.message));
    await runTest(new PreviewPage(page));
    expect(uncaughtErrors).toEqual([]);
  },
});
