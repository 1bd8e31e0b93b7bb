import { expect, test, type PreviewPage } from './fixtures';

const BLOCKED_EVENING = ['onboarded', 'activeProtection', 'eveningBlock', 'lateEvening'];

function isInstagramShielded(app: PreviewPage) {
  return app.useServices(({ screenTime }) => screenTime.isShielded('app:Instagram'));
}

async function decreaseLength(app: PreviewPage, stepCount: number) {
  for (let index = 0; index < stepCount; index++) {
    await app.press('Decrease length');
  }
}

async function borrowForTwoMinutes(app: PreviewPage) {
  await app.press('Borrow');
  await decreaseLength(app, 3);
  await app.press('Borrow for 2 minutes');
  await expect.poll(() => isInstagramShielded(app)).toBe(false);
}

test('Acceptance check 7: without the plan, Focus is a timer and logs a session that did not block', async ({
  app,
}) => {
  await app.open();
  await app.press('Focus');
  await decreaseLength(app, 4);
  await app.press('Start Focus');
  await expect(app.phone.getByRole('timer')).toBeVisible();
  await expect(app.getByText('Timer only')).toBeVisible();

  await app.advanceClock(5.1);
  await expect(app.getByText('Focus complete')).toBeVisible();
  await app.press('Done');

  expect(await app.queryRows('SELECT state, blocking FROM focus_sessions')).toEqual([
    { state: 'completed', blocking: 0 },
  ]);
});

test('a paused Focus session survives a reload', async ({ app }) => {
  await app.open({ scenarios: ['onboarded', 'runningFocus'] });
  await app.press('Focus');
  await app.advanceClock(1);
  await app.press('Pause');
  await expect(app.getByRole('button', 'Resume')).toBeVisible();
  const pausedTime = await app.phone.getByRole('timer').innerText();
  await app.advanceClock(90);

  await app.reload();
  await app.press('Focus');

  await expect(app.phone.getByRole('timer')).toHaveText(pausedTime);
});

test('Acceptance check 8: a borrowed app is unshielded, and shielded again after 2 minutes', async ({
  app,
}) => {
  await app.open({ scenarios: BLOCKED_EVENING });
  await borrowForTwoMinutes(app);

  await app.advanceClock(2);

  await expect.poll(() => isInstagramShielded(app)).toBe(true);
});

test('Acceptance check 8 with the app closed: the app is shielded again after 2 minutes', async ({ app }) => {
  await app.open({ scenarios: BLOCKED_EVENING });
  await borrowForTwoMinutes(app);
  await app.closeApp();
  expect(await isInstagramShielded(app)).toBe(false);

  await app.advanceClock(2);

  await expect.poll(() => isInstagramShielded(app)).toBe(true);
});

test('Acceptance check 9: a second Borrow during the cooldown is refused with the time remaining', async ({
  app,
}) => {
  await app.open({ scenarios: [...BLOCKED_EVENING, 'hourCooldown'] });
  await borrowForTwoMinutes(app);

  await app.advanceClock(10.1);

  await expect(app.getByText('Borrow again in 52 minutes')).toBeVisible();
});

test('Borrow’s pause survives a reload and ends in a grant', async ({ app }) => {
  await app.open({ scenarios: BLOCKED_EVENING });
  await app.press('Borrow');
  await app.press('Settings');
  await app.press('Pause before opening', 'switch');
  await app.press('Save');
  await expect(app.getByRole('heading', 'Borrow')).toBeVisible();
  await app.reload();
  await app.press('Borrow');
  await app.press('Borrow for 5 minutes');
  await expect(app.getByText('Take a breath')).toBeVisible();

  await app.advanceClock(1);
  await app.press('Continue');

  await expect.poll(() => isInstagramShielded(app)).toBe(false);
});
