import { test } from '../../test/e2e/fixtures';
import { capture } from './capture';

const BLOCKED_EVENING = ['activeProtection', 'eveningBlock', 'lateEvening'];

const SCENARIOS_BY_STATE = {
  'no-plan': [],
  'nothing-blocked': ['activeProtection'],
  'during-focus': [...BLOCKED_EVENING, 'focusApps', 'runningFocus'],
  available: ['activeProtection', 'workBlock', 'reachedVideoLimit'],
};

for (const [state, scenarios] of Object.entries(SCENARIOS_BY_STATE)) {
  test(`Borrow: ${state}`, async ({ app }) => {
    await app.open({ scenarios: ['onboarded', ...scenarios] });
    await app.press('Borrow');
    await capture(app, `borrow-${state}`);
  });
}

test('a grant, its cooldown and the daily count', async ({ app }) => {
  await app.open({ scenarios: ['onboarded', ...BLOCKED_EVENING, 'hourCooldown', 'runningBorrow'] });
  await app.press('Borrow');
  await app.advanceClock(2);
  await capture(app, 'borrow-running');
  await app.press('End now');
  await capture(app, 'borrow-cooldown');
  await app.press('Settings');
  await app.press('Decrease borrows a day');
  await app.press('Decrease borrows a day');
  await app.press('Save');
  await capture(app, 'borrow-count-reached');
  await app.press('Settings');
  await app.press('Decrease borrows a day');
  await app.press('Save');
  await capture(app, 'borrow-off');
});

test('Borrow settings and the pause', async ({ app }) => {
  await app.open({ scenarios: ['onboarded', ...BLOCKED_EVENING] });
  await app.press('Borrow');
  await app.press('Settings');
  await capture(app, 'borrow-settings');
  await app.press('Pause before opening', 'switch');
  await app.press('Back');
  await capture(app, 'borrow-discard');
  await app.press('Keep editing');
  await app.press('Save');
  await app.press('Borrow for 5 minutes');
  await capture(app, 'borrow-pause');
});
