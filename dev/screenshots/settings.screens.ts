import { test, type PreviewPage } from '../../test/e2e/fixtures';
import { capture } from './capture';

async function openSettings(app: PreviewPage, scenarios: string[] = []): Promise<void> {
  await app.open({ scenarios: ['onboarded', ...scenarios] });
  await app.press('Settings', 'tab');
}

test('settings and data reset', async ({ app }) => {
  await openSettings(app, ['activeProtection', 'feedbackInEveryStatus']);
  await capture(app, 'settings');
  await app.getByText(/^Quietline 1/).evaluate(element => element.scrollIntoView({ block: 'center' }));
  await capture(app, 'settings-scrolled');
  await app.press('Reset all data');
  await capture(app, 'settings-reset');
});

test('unfinished data reset', async ({ app }) => {
  await openSettings(app);
  await app.useServices(({ notifications }) => notifications.rejectNextCall('cancelAll'));
  await app.press('Reset all data');
  await app.press('Erase everything');
  await app.getByText('The reset didn’t finish').waitFor();
  await capture(app, 'settings-reset-unfinished');
});

test('privacy, terms and licences', async ({ app }) => {
  await openSettings(app);
  await capture(app, 'settings-free');
  await app.press('Privacy');
  await capture(app, 'settings-privacy');
  await app.press('Back');
  await app.press('Terms of use');
  await capture(app, 'settings-terms');
  await app.press('Back');
  await app.press('Licences');
  await capture(app, 'settings-licenses');
  await app.press('Newsreader');
  await capture(app, 'settings-license-text');
});

test('feedback form', async ({ app }) => {
  await openSettings(app);
  await app.press('Send feedback');
  await capture(app, 'feedback-form-empty');
  await app.enterText('Your message', 'Too many words. '.repeat(130));
  await app.press('Attach logs', 'switch');
  await capture(app, 'feedback-form-too-long');

  await app.useServices(({ eventLog, network }) => {
    eventLog.write('saveDesignFailed', 'SQLITE_FULL');
    eventLog.write('sendFeedbackFailed', 'HTTP_503');
    network.setIsConnected(false);
  });
  await app.enterText('Your message', 'My design didn’t save until I cleared some photos.');
  await app.press('Attach logs', 'switch');
  await app.press('Attach logs', 'switch');
  await capture(app, 'feedback-form-offline-logs');
  await app.press('Back');
  await capture(app, 'feedback-form-discard');
});

test('empty feedback list', async ({ app }) => {
  await openSettings(app);
  await app.press('Your feedback');
  await capture(app, 'feedback-list-empty');
});

test('feedback list', async ({ app, page }) => {
  await page.route('**/feedback', route =>
    route.fulfill({ status: 503, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await openSettings(app, ['feedbackInEveryStatus']);
  await app.press('Your feedback');
  await capture(app, 'feedback-list');
  await app.useServices(({ network }) => network.setIsConnected(true));
  await app.getByText(/keeps trying/).waitFor();
  await capture(app, 'feedback-list-retrying');
});
