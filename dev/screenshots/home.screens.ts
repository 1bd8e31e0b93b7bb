import { test } from '../../test/e2e/fixtures';
import { capture } from './capture';

const SCENARIOS_BY_STATE = {
  'first-day': [],
  empty: ['emptyLauncher'],
  'no-plan': ['eveningBlock', 'entryNeedingSetup', 'longestLauncherNames'],
  revoked: ['activeProtection', 'eveningBlock', 'revokedPermission'],
  limit: ['activeProtection', 'reachedVideoLimit'],
  focus: ['activeProtection', 'focusApps', 'runningFocus'],
  borrowing: ['activeProtection', 'eveningBlock', 'lateEvening', 'runningBorrow'],
};

for (const [state, scenarios] of Object.entries(SCENARIOS_BY_STATE)) {
  test(`Home: ${state}`, async ({ app }) => {
    await app.open({ scenarios: ['onboarded', ...scenarios] });
    await app.getByRole('tab', 'Home').waitFor();
    await capture(app, `home-${state}`);
  });
}

test('Home: a streak, a block and the check-in', async ({ app }) => {
  await app.open({
    scenarios: ['onboarded', 'activeProtection', 'eveningBlock', 'lateEvening'],
    startTime: '2027-01-12T12:00Z',
  });
  await app.getByRole('tab', 'Home').waitFor();
  await app.advanceClock(8 * 24 * 60);
  await app.reload();
  await app.getByText('8 calm days').waitFor();
  await capture(app, 'home-block');
  await app.getByText('Focus').hover();
  await app.page.mouse.wheel(0, 1000);
  await app.getByText('Send feedback').scrollIntoViewIfNeeded();
  await capture(app, 'home-scrolled');
});

test('a database from a newer version', async ({ app }) => {
  await app.open();
  await app.queryRows('PRAGMA user_version = 999');
  await app.openApp();
  await app.getByText('Update Quietline').waitFor();
  await capture(app, 'failure-newer-database');
});

test('a database that does not open', async ({ app }) => {
  await app.open();
  await app.queryRows('DROP TABLE app_values');
  await app.openApp();
  await app.getByText('Your data didn’t open').waitFor();
  await capture(app, 'failure-startup');
});

test('a render error', async ({ app }) => {
  await app.open();
  await app.getByRole('tab', 'Home').waitFor();
  await app.useServices(({ views }) => {
    views.EdgeFade = () => {
      throw new Error('Injected render error');
    };
  });
  await app.press('Social', 'tab');
  await app.getByText('Something went wrong').waitFor();
  await capture(app, 'failure-render');
});
