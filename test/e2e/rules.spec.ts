import { expect, test, type PreviewPage } from './fixtures';
import { openRules, setPickerResult, setStoreOptions } from './rulesSteps';

function isInstagramShielded(app: PreviewPage) {
  return app.useServices(({ screenTime }) => screenTime.isShielded('app:Instagram'));
}

async function createTonightBlock(app: PreviewPage) {
  await app.press('Add a rule');
  await app.press('Time block');
  await app.enterText('Name', 'Tonight');
  await app.press(/^From/);
  await app.enterText('Start time', '22:00');
  await app.press(/^Until/);
  await app.enterText('End time', '06:00');
  for (const day of ['Monday', 'Tuesday', 'Thursday', 'Friday', 'Saturday', 'Sunday']) {
    await app.press(day, 'checkbox');
  }
  await app.press('Save time block');
  await expect(app.getByText('22:00–06:00')).toBeVisible();
}

test('Acceptance check 5: without a plan a time block shows Inactive and shields nothing', async ({
  app,
}) => {
  await openRules(app, ['approvedPermission']);

  await createTonightBlock(app);
  await app.advanceClock(11 * 60);

  await expect(app.getByText('Inactive')).toBeVisible();
  expect(await isInstagramShielded(app)).toBe(false);
});

test('Acceptance check 6: a block from 22:00 to 06:00 shields at 23:00 and not at 06:01', async ({ app }) => {
  await openRules(app, ['activeProtection']);
  await createTonightBlock(app);

  await app.advanceClock(11 * 60);
  await expect(app.getByText('Blocking until 06:00')).toBeVisible();
  expect(await isInstagramShielded(app)).toBe(true);

  await app.advanceClock(7 * 60 + 1);
  await expect(app.getByText('Blocking until 06:00')).toBeHidden();
  expect(await isInstagramShielded(app)).toBe(false);
});

test('Acceptance check 6: the block starts and ends with the app closed throughout', async ({ app }) => {
  await openRules(app, ['activeProtection']);
  await createTonightBlock(app);
  await app.closeApp();

  await app.advanceClock(11 * 60);
  expect(await isInstagramShielded(app)).toBe(true);

  await app.advanceClock(7 * 60 + 1);
  expect(await isInstagramShielded(app)).toBe(false);
});

test('the path from free to paying ends with blocking on', async ({ app }) => {
  await openRules(app, ['lateEvening']);
  await createTonightBlock(app);

  await app.press('See the plan');
  await app.press('Subscribe for $19.99 a year');
  await app.press('Continue');
  await app.press('Choose for Tonight');
  await app.press('Continue');
  await expect(app.getByText('Blocking is on')).toBeVisible();
  await app.press('Done');

  await expect(app.getByText('Blocking until 06:00')).toBeVisible();
  expect(await isInstagramShielded(app)).toBe(true);
});

test('a cold start that reads notDetermined keeps the shields', async ({ app }) => {
  await openRules(app, ['activeProtection', 'eveningBlock', 'lateEvening']);
  await app.closeApp();
  expect(await app.useServices(({ screenTime }) => screenTime.getAuthStatus())).toBe('notDetermined');

  await app.reload();
  await app.press('Rules', 'tab');

  await expect(app.getByText('Blocking until 06:00')).toBeVisible();
  expect(await isInstagramShielded(app)).toBe(true);
});

test('after revoked permission the apps are chosen again', async ({ app }) => {
  await openRules(app, [
    'activeProtection',
    'eveningBlock',
    'alwaysAvailableApps',
    'lateEvening',
    'revokedPermission',
  ]);
  expect(await isInstagramShielded(app)).toBe(false);

  await app.press('Allow Screen Time');
  await app.press('Allow again');
  await setPickerResult(app, ['app:Quietline', 'app:Shortcuts']);
  await app.press('Choose for Always available');
  await app.press('Choose for Evening');
  await app.press('Continue');

  await expect(app.getByText('Blocking is on')).toBeVisible();
  expect(await isInstagramShielded(app)).toBe(true);
});

test('the change delay and its unlock request survive a restart', async ({ app }) => {
  await openRules(app, ['activeProtection', 'eveningBlock', 'lateEvening']);
  await app.press('Change delay');
  await app.press('1 hour', 'radio');
  await app.press('Set the delay');
  await app.press('Changes are locked');
  await app.press('Request an unlock');
  await expect(app.getByRole('button', 'Cancel request')).toBeVisible();

  await app.reload();
  await app.press('Rules', 'tab');
  await app.press('Evening', 'switch');
  await expect(app.getByText(/^Unlocks at/)).toBeVisible();
  expect(await isInstagramShielded(app)).toBe(true);

  await app.advanceClock(60);
  await app.press('Continue');
  await app.press('Evening', 'switch');
  await expect.poll(() => isInstagramShielded(app)).toBe(false);
});

test('a time block closes the platforms chosen in its editor', async ({ app }) => {
  await openRules(app, ['activeProtection', 'workBlock']);
  await app.press('Deep work');

  await app.press('Close Reddit in Social', 'checkbox');
  await app.press('Save time block');
  await app.press('Social', 'tab');

  await expect(app.getByText(/^Closed until 17:00/)).toBeVisible();
});

test('a double tap starts one purchase', async ({ app }) => {
  await openRules(app);
  await app.press('See the plan');
  await app.getByRole('button', /^Subscribe for/).waitFor();
  await setStoreOptions(app, { purchaseOutcome: 'pending', responseDelayMs: 500 });

  await pressTwice(app, /^Subscribe for/);

  await expect(app.getByText(/^Waiting for approval/)).toBeVisible();
  expect(await app.useServices(({ plan }) => plan.getCallCount('buy'))).toBe(1);
});

test('a double tap saves one rule', async ({ app }) => {
  await openRules(app, ['activeProtection']);
  await app.press('Add a rule');
  await app.press('Daily limit');

  await pressTwice(app, 'Save daily limit');

  await expect(app.getByRole('switch', 'Daily limit')).toHaveCount(1);
  expect(await app.useServices(({ screenTime }) => screenTime.getPolicy()?.limits.length)).toBe(1);
});

/** Both clicks arrive in one task, so the second cannot land on the next screen. */
function pressTwice(app: PreviewPage, name: string | RegExp) {
  return app.getByRole('button', name).evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
}
