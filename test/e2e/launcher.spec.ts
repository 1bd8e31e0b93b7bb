import { findWidgetEntry, getWidgetLabels } from '../launcher/widgetContent';
import { expect, test, type PreviewPage } from './fixtures';
import { tapWidgetRow } from './tapWidgetRow';

const readLauncherFile = (app: PreviewPage) => app.useServices(({ launcher }) => launcher.getLauncherFile());
const readOpenedUrls = (app: PreviewPage) => app.useServices(({ launcher }) => launcher.getOpenedUrls());
const readWidgetLabels = async (app: PreviewPage) => getWidgetLabels(await readLauncherFile(app));
const getPreviewRows = (app: PreviewPage) => app.phone.getByTestId('widget-preview').getByRole('button');

async function finishOnboarding(app: PreviewPage, appNames: string[]) {
  await app.open({ scenarios: [] });
  for (const name of appNames) {
    await app.enterText('Search apps', name);
    await app.press(name, 'checkbox');
  }
  await app.press(`Continue with ${appNames.length} apps`);
  await app.press('Continue');
  await app.press('Later');
  await app.getByRole('tab', 'Home').waitFor();
}

test('Acceptance check 1: onboarding with 3 apps shows the 3 labels in order', async ({ app }) => {
  await finishOnboarding(app, ['Spotify', 'Phone', 'Camera']);

  await app.reload();

  await expect(getPreviewRows(app)).toHaveText(['Spotify', 'Phone', 'Camera']);
  expect(await readWidgetLabels(app)).toEqual({ Everyday: ['Spotify', 'Phone', 'Camera'] });
});

test('Acceptance check 2: entry 2 renamed to "Maps" and dragged to the top comes first', async ({
  app,
  page,
}) => {
  await finishOnboarding(app, ['Phone', 'Google Maps', 'Notes']);
  await app.press('Apps');

  await app.press('Rename Google Maps');
  await app.enterText('Name of Google Maps', 'Maps');
  await page.keyboard.press('Enter');
  const handle = app.phone.getByTestId('drag-handle-Maps');
  await handle.hover();
  const { x, y, width, height } = (await handle.boundingBox())!;
  await page.mouse.down();
  await expect.poll(() => app.useServices(({ calls }) => calls.haptics)).toContain('impact');
  await page.mouse.move(x + width / 2, y - height, { steps: 20 });
  await expect.poll(() => app.useServices(({ calls }) => calls.haptics.at(-1))).toBe('selection');
  await page.mouse.up();

  await expect.poll(() => readWidgetLabels(app)).toEqual({ Everyday: ['Maps', 'Phone', 'Notes'] });
  await app.reload();
  await expect(getPreviewRows(app)).toHaveText(['Maps', 'Phone', 'Notes']);
});

test('Acceptance check 3: size 24, centred, white on black, saved as "Night", reaches the widget', async ({
  app,
}) => {
  await app.open();
  await app.press('Style');

  await app.press('Paper', 'radio');
  const slider = app.getByRole('slider', 'Size');
  const { width, height } = (await slider.boundingBox())!;
  await slider.dragTo(slider, {
    sourcePosition: { x: width * 0.8, y: height / 2 },
    targetPosition: { x: width * 0.6, y: height / 2 },
  });
  await app.press('Centre', 'radio');
  await app.press('Custom colours');
  await app.enterText('Text colour', 'white');
  await app.enterText('Background colour', '#000');
  await app.press('Use these colours');
  await app.press('Save as new');
  await app.enterText('Design name', 'Night');
  await app.press('Save design');
  await expect(getPreviewRows(app).first().getByText('Phone')).toHaveCSS('font-size', '24px');
  await app.reload();

  expect((await readLauncherFile(app))?.designs[1]).toMatchObject({
    name: 'Night',
    alignment: 'center',
    textColor: '#ffffff',
    backgroundColor: '#000000',
    layouts: { large: { fontSize: 24 } },
  });
});

test('Acceptance check 4: with Screen Time denied, the widget opens a catalogue app', async ({ app }) => {
  await app.open({ scenarios: ['onboarded', 'deniedPermission'] });
  await app.closeApp();

  await tapWidgetRow(app, 'Maps');

  expect(await readOpenedUrls(app)).toEqual(['maps://']);
});

test('two designs keep different apps after a reload', async ({ app }) => {
  await finishOnboarding(app, ['Phone', 'Music']);
  await app.press('Designs');
  await app.press('Options for Everyday');
  await app.press('Duplicate');
  await app.press('Back');

  await app.press('Apps');
  await app.press('Everyday 2', 'radio');
  await app.press('Options for Music');
  await app.press('Remove');
  await app.press('Add app');
  await app.enterText('Search apps', 'slack');
  await app.press('Slack', 'checkbox');
  await expect(app.getByRole('checkbox', 'Slack')).toBeChecked();
  await app.reload();

  await expect(getPreviewRows(app)).toHaveText(['Phone', 'Music']);
  await expect
    .poll(() => readWidgetLabels(app))
    .toEqual({ Everyday: ['Phone', 'Music'], 'Everyday 2': ['Phone', 'Slack'] });
});

test('an entry with a pause opens after the countdown', async ({ app }) => {
  await app.open();
  await app.press('Apps');
  await app.press('Options for Maps');
  await app.press('Pause before opening', 'switch');
  await expect
    .poll(async () => findWidgetEntry(await readLauncherFile(app), 'Maps').action.type)
    .toBe('openRoute');
  await app.reload();

  await tapWidgetRow(app, 'Maps');
  await app.getByText('Do you still want to open Maps?').waitFor();
  expect(await readOpenedUrls(app)).toEqual([]);
  await app.advanceClock(1);
  await app.press('Continue');

  await expect.poll(() => readOpenedUrls(app)).toEqual(['maps://']);
});

test('the date line survives a reload and follows midnight', async ({ app }) => {
  await app.open();
  await app.press('Style');
  await app.press('Show the date', 'switch');
  await app.press('Save');
  await app.getByRole('tab', 'Home').waitFor();

  await app.reload();
  await expect(app.phone.getByTestId('widget-preview')).toContainText('Wednesday 20 January');
  await app.advanceClock(13 * 60);

  await expect(app.phone.getByTestId('widget-preview')).toContainText('Thursday 21 January');
});

test('the matching wallpaper has the background color', async ({ app }) => {
  await app.open();
  await app.press('Style');

  await app.press('Midnight', 'radio');
  await app.press('Matching wallpaper');

  expect(await app.useServices(({ calls }) => calls.sharedWallpaperColors)).toEqual(['#0c1626']);
});
