import { test } from '../../test/e2e/fixtures';
import { capture } from './capture';

test('Focus as a timer', async ({ app }) => {
  await app.open();
  await app.press('Focus');
  await capture(app, 'focus-setup-timer-only');
  await app.enterText('What’s it for?', 'Finish the quarterly planning documents');
  await app.press('Start Focus');
  await capture(app, 'focus-timer-only');
  await app.advanceClock(26);
  await app.getByText('Focus complete').waitFor();
  await capture(app, 'focus-complete');
});

test('choosing Focus apps', async ({ app }) => {
  await app.open({ scenarios: ['onboarded', 'activeProtection'] });
  await app.press('Focus');
  await app.press('Start Focus');
  await capture(app, 'focus-needs-apps');
  await app.press('Choose apps');
  await app.getByText('During Focus').waitFor();
  await app.press('Choose apps');
  await capture(app, 'focus-settings');
  await app.press('Save');
  await capture(app, 'focus-setup');
});

test('blocking Focus', async ({ app }) => {
  await app.open({ scenarios: ['onboarded', 'activeProtection', 'focusApps', 'runningFocus'] });
  await app.press('Focus');
  await app.advanceClock(7);
  await capture(app, 'focus-running');
  await app.press('Pause');
  await capture(app, 'focus-paused');
  await app.press('End');
  await capture(app, 'focus-end');
});
