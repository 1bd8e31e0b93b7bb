import { expect, test } from '../../test/e2e/fixtures';
import { followLink, openHub } from '../../test/e2e/socialPages';
import { capture } from './capture';

test('social hub and sheets', async ({ app }) => {
  await openHub(app);
  await capture(app, 'social-hub');
  await app.press('YouTube filters');
  await capture(app, 'social-sheet-youtube');
  await app.press('Sign out');
  await capture(app, 'social-sign-out');
  await app.press('Sign out of YouTube');
  await app.press('Facebook filters');
  await app.press('Pause before opening', 'switch');
  await expect(app.getByText('Signed out of YouTube.')).toBeHidden({ timeout: 10_000 });
  await capture(app, 'social-sheet-facebook');
  await app.press('Open Facebook');
  await capture(app, 'social-pause');
  await app.press('Not now');
  await app.useServices(services => services.network.setIsConnected(false));
  await capture(app, 'social-hub-offline');
  await app.press('Reddit website');
  await capture(app, 'social-browser-offline');
});

test('social browser', async ({ app }) => {
  await openHub(app);
  await app.press('YouTube website');
  await followLink(app, 'Subscriptions');
  await capture(app, 'social-browser-subscriptions');
  await followLink(app, 'Finding Orion');
  await capture(app, 'social-browser-video');
  await app.press('Filters');
  await app.getByText('May not work right now').waitFor();
  await capture(app, 'social-sheet-warning');
  await app.press('Done');
  await followLink(app, 'a slow load');
  await capture(app, 'social-browser-loading');
  await followLink(app, 'a failed load');
  await capture(app, 'social-browser-failed');
  await app.press('Try again');
  await followLink(app, 'a crash');
  await followLink(app, 'a crash');
  await capture(app, 'social-browser-terminated');
  await app.press('Close');
  await capture(app, 'social-hub-warning');
});

test('social feeds and links', async ({ app }) => {
  await openHub(app);
  await app.press('Instagram website');
  await capture(app, 'social-browser-feed-hidden');
  await app.press('Messages');
  await capture(app, 'social-browser-messages');
  await followLink(app, 'Tide times');
  await capture(app, 'social-browser-external-link');
});

test('social platforms closed by rules', async ({ app }) => {
  await openHub(app, ['activeProtection', 'eveningBlock', 'lateEvening', 'reachedVideoLimit']);
  await capture(app, 'social-hub-closed');
  await app.press('TikTok filters');
  await capture(app, 'social-sheet-closed');
  await app.phone.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 10, y: 10 } });
  await app.press('Instagram website');
  await capture(app, 'social-browser-closed');
});

test('social first-open choice', async ({ app }) => {
  await app.open({ scenarios: ['onboarded', 'instagramEntry', 'activePlan'] });
  await app.press('Instagram');
  await capture(app, 'social-first-open');
  await app.press('Close');
  await app.press('Settings', 'tab');
  await app.press('Plan');
  await app.press('Instagram');
  await capture(app, 'social-open-mode-sheet');
});
