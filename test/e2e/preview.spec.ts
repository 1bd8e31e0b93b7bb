import { expect, test } from './fixtures';

test('the preview never requests the phone bundle', async ({ app, page }) => {
  const bundlePaths: string[] = [];
  page.on('request', request => bundlePaths.push(new URL(request.url()).pathname));

  await app.open();

  await expect(app.getByRole('tab', 'Home')).toBeVisible();
  expect(bundlePaths).toContain('/dev/main.bundle');
  expect(bundlePaths.filter(path => path.startsWith('/index'))).toEqual([]);
});

test('a second tab explains that the preview is already open', async ({ app, context }) => {
  await app.open();
  const secondTab = await context.newPage();

  await secondTab.goto('/');

  await expect(secondTab.getByText('The preview is open in another tab')).toBeVisible();
});

test('stored data survives a reload', async ({ app }) => {
  await app.open();

  await app.reload();

  await expect(app.getByRole('tab', 'Home')).toBeVisible();
});
