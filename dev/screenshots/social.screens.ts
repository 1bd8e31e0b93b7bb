import { expect, test, type PreviewPage } from '../../test/e2e/fixtures';
import { capture } from './capture';

async function openHub(app: PreviewPage, scenarios: string[] = []) {
  await app.open({ scenarios: ['onboarded', ...scenarios] });
  await app.press('Social', 'tab');
}

function followLink(app: PreviewPage, name: string) {
  return app.phone.frameLocator('iframe').getByRole('link', { name }).first().click();
}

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
  await app.press('Reddit');
  await capture(app, 'social-browser-offline');
});

test('social browser', async ({ app }) => {
  await openHub(app);
  await app.press('YouTube');
  await followLink(app, 'Subscriptions');
  await capture(app, 'social-browser-subscriptions');
  await followLink(app, 'Finding Orion');
  await capture(app, 'social-browser-video');
  await app.press('Filters');
  await app.getByText('May not work right now').waitFor();
  await capture(app, 'social-sheet-warning');
  await app.press('Done');
  await followLink(app, 'Simulate a failed load');
  await capture(app, 'social-browser-failed');
  await app.press('Try again');
  await followLink(app, 'Simulate a crash');
  await followLink(app, 'Simulate a crash');
  await capture(app, 'social-browser-terminated');
  await app.press('Close');
  await capture(app, 'social-hub-warning');
});

test('social feeds and links', async ({ app }) => {
  await openHub(app);
  await app.press('Instagram');
  await capture(app, 'social-browser-feed-hidden');
  await app.press('Messages');
  await capture(app, 'social-browser-messages');
  await followLink(app, 'Tide times');
  await capture(app, 'social-browser-external-link');
});
