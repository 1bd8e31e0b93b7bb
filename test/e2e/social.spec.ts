import { expect, test, type PreviewPage } from './fixtures';
import { followLink, getSite, openHub } from './socialPages';
import { tapWidgetRow } from './tapWidgetRow';

async function openVideo(app: PreviewPage, title = 'A quiet ridge walk') {
  await followLink(app, 'Subscriptions');
  await followLink(app, title);
  await expect(getSite(app).locator('#movie_player')).toBeVisible();
}

test('Acceptance check 10: the comments filter hides the comments, also after a restart', async ({ app }) => {
  const comments = getSite(app).getByText('Comments');
  await openHub(app);
  await app.press('YouTube filters');
  await app.press('Comments', 'switch');
  await expect(app.getByRole('switch', 'Comments')).toBeChecked();
  await app.press('Open YouTube');
  await openVideo(app);
  await expect(comments).toBeAttached();
  await expect(comments).toBeHidden();

  await app.reload();
  await app.press('Social', 'tab');
  await app.press('YouTube website');
  await openVideo(app);
  await expect(comments).toBeHidden();

  await app.press('Filters');
  await app.press('Comments', 'switch');
  await expect(comments).toBeVisible();
});

test('every platform opens with a note in place of its feed, and off restores the feed', async ({ app }) => {
  await openHub(app);
  for (const name of ['Instagram', 'YouTube', 'X', 'Reddit', 'TikTok', 'Facebook']) {
    const post = getSite(app).getByText('A quiet ridge walk at sunrise');
    await app.press(`${name} website`);
    await expect(getSite(app).getByText('Feed hidden')).toBeVisible();
    await expect(post).toBeHidden();

    await app.press('Filters');
    await app.phone.getByRole('switch').first().click();
    await expect(post).toBeVisible();
    await app.press('Done');
    await app.press('Close');
  }
});

test('changed markup shows a warning, which clears on a page that matches', async ({ app }) => {
  await openHub(app);
  await app.press('YouTube website');
  await openVideo(app, 'Finding Orion');
  await app.press('Filters');
  await expect(app.getByText('May not work right now')).toBeVisible();
  await app.press('Done');

  await followLink(app, 'One loaf');
  await app.press('Filters');

  await expect(app.getByText('Related videos and up next')).toBeVisible();
});

test('links from a message go to their platform, to Safari or nowhere', async ({ app }) => {
  await openHub(app);
  await app.press('Instagram messages');

  await followLink(app, 'The video from Saturday');
  await expect(app.getByText('youtube.com')).toBeVisible();
  await expect(getSite(app).locator('#movie_player')).toBeVisible();
  await expect(getSite(app).getByText('Up next')).toBeHidden();
  await app.press('Close');

  await followLink(app, 'Tide times');
  await app.press('Open in Safari');
  await followLink(app, 'Get the app');
  await expect(app.getByText('That link leads to an app, so it wasn’t opened.')).toBeVisible();
  expect(await app.useServices(({ calls }) => calls.openedExternalUrls)).toEqual([
    'https://example.org/tides',
  ]);
});

test('the widget asks how a social app opens, and the choice survives a restart', async ({ app }) => {
  await app.open({ scenarios: ['onboarded', 'instagramEntry', 'activePlan'] });
  await app.getByRole('button', 'Instagram').waitFor();
  await tapWidgetRow(app, 'Instagram');
  await app.press('Open Instagram');
  await expect(app.getByText('instagram.com')).toBeVisible();

  await app.reload();
  await tapWidgetRow(app, 'Instagram');

  await expect(getSite(app).getByText('Feed hidden')).toBeVisible();
});

test('Home’s preview asks how a social app opens', async ({ app }) => {
  await app.open({ scenarios: ['onboarded', 'instagramEntry', 'activePlan'] });
  await app.press('Instagram');
  await app.press('The usual app', 'radio');

  await app.press('Open Instagram');

  await expect
    .poll(() => app.useServices(({ launcher }) => launcher.getOpenedUrls()))
    .toEqual([expect.stringMatching(/^instagram:/)]);
});

test('a platform’s pause survives a restart and holds the website back', async ({ app }) => {
  await openHub(app);
  await app.press('Reddit filters');
  await app.press('Pause before opening', 'switch');
  await expect(app.getByRole('switch', 'Pause before opening')).toBeChecked();
  await app.reload();
  await app.press('Social', 'tab');

  await app.press('Reddit website');
  await expect(app.getByRole('button', 'Continue')).toBeDisabled();
  await expect(app.phone.locator('iframe')).toHaveCount(0);
  await app.advanceClock(1);
  await app.press('Continue');

  await expect(app.getByText('reddit.com')).toBeVisible();
});

test('a time block closes the open page, and the tile says until when', async ({ app }) => {
  await openHub(app, ['activeProtection', 'eveningBlock'], '2027-01-20T21:30:00Z');
  await app.press('Instagram website');
  await expect(getSite(app).getByText('Feed hidden')).toBeVisible();

  await app.advanceClock(30);
  await expect(app.getByRole('heading', 'Closed until 06:00')).toBeVisible();
  await expect(app.phone.locator('iframe')).toHaveCount(0);

  await app.reload();
  await app.press('Social', 'tab');
  await expect(app.getByRole('button', 'Instagram website')).toContainText('Closed until 06:00');
  await app.advanceClock(8 * 60);
  await expect(app.getByRole('button', 'Instagram website')).toContainText('3 filters on');
});
