import { test, type PreviewPage } from '../../test/e2e/fixtures';
import { openRules, setPickerResult } from '../../test/e2e/rulesSteps';
import { capture } from './capture';

const RULES = ['eveningBlock', 'workBlock', 'videoLimit'];

const LIST_STATES = {
  empty: ['activeProtection'],
  'empty-free': [],
  'no-plan': ['approvedPermission', ...RULES],
  'no-permission': ['activePlan', 'rulesWithoutApps'],
  'needs-apps': ['activeProtection', 'rulesWithoutApps'],
  expired: ['activeProtection', ...RULES, 'expiredPlan'],
  revoked: ['activeProtection', ...RULES, 'revokedPermission'],
  active: ['activeProtection', 'eveningBlock', 'workBlock', 'reachedVideoLimit'],
  locked: ['activeProtection', ...RULES, 'changeDelay'],
};

async function captureScrolledTo(app: PreviewPage, text: string | RegExp, name: string) {
  await app
    .getByText(text)
    .last()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
  await capture(app, name);
}

for (const [state, scenarios] of Object.entries(LIST_STATES)) {
  test(`rules list: ${state}`, async ({ app }) => {
    await openRules(app, scenarios);
    await capture(app, `rules-list-${state}`);
  });
}

test('the longest names on a 12-hour clock', async ({ app }) => {
  await openRules(app, ['approvedPermission', 'longRuleNames']);
  await app.useServices(({ clock }) => clock.setUses24HourClock(false));
  await app.press('All rules', 'switch');
  await captureScrolledTo(app, 'Daily limits', 'rules-list-long-names');
  await app.press(/^Homework/);
  await capture(app, 'rules-block-12-hour');
  await app.press('Delete time block');
  await capture(app, 'rules-block-delete');
});

test('options', async ({ app }) => {
  await openRules(app, ['activeProtection', ...RULES]);
  await app.press('If blocking goes wrong');
  await capture(app, 'rules-list-help');
  await app.getByRole('button', 'Dismiss').click({ position: { x: 20, y: 20 } });
  await app.press('Always available');
  await capture(app, 'rules-available-empty');
  await setPickerResult(app, ['app:Quietline', 'app:Shortcuts', 'app:Maps', 'app:Messages']);
  await app.press('Choose apps');
  await capture(app, 'rules-available');
});

test('time block editor', async ({ app }) => {
  await openRules(app, ['activeProtection', 'eveningBlock']);
  await app.press('Evening');
  await capture(app, 'rules-block');
  await app.press(/^Until/);
  await app.enterText('End time', '22:10');
  await app.enterText('Name', '');
  await app.press('Save time block');
  await capture(app, 'rules-block-errors');
  await app.press('Everything else', 'switch');
  await capture(app, 'rules-block-keep-available');
  await app.press('Not now');
  await setPickerResult(
    app,
    Array.from({ length: 51 }, (_, index) => `app:${index}`),
  );
  await app.press('2 apps');
  await app.press('Not now');
  await captureScrolledTo(app, /^iOS can block/, 'rules-block-too-many-apps');
});

test('new rules without permission', async ({ app }) => {
  await openRules(app);
  await app.press('Add a rule');
  await capture(app, 'rules-list-add');
  await app.press('Time block');
  await capture(app, 'rules-block-new');
});

test('daily limit editor', async ({ app }) => {
  await openRules(app, ['activeProtection', 'videoLimit']);
  await app.press('Video');
  await capture(app, 'rules-limit');
  await app.useServices(({ screenTime }) => screenTime.emitThreshold('video'));
  await capture(app, 'rules-limit-reached');
  await app.press('iOS counted wrongly?');
  await capture(app, 'rules-limit-lift');
});

test('permission', async ({ app }) => {
  await openRules(app, ['activePlan', 'rulesWithoutApps']);
  await app.press('Allow Screen Time');
  await capture(app, 'setup-permission');
  await app.useServices(({ screenTime }) => screenTime.rejectNextCall('requestAuth'));
  await app.press('Continue');
  await capture(app, 'setup-permission-failed');
  await app.useServices(({ screenTime }) => screenTime.setAuthResponse('denied'));
  await app.press('Continue');
  await capture(app, 'setup-permission-denied');
  await app.useServices(({ screenTime }) => screenTime.setAuthResponse('approved'));
  await app.press('Try again');
  await capture(app, 'setup-choose-apps');
  await app.press('Choose for Evening');
  await app.press('Choose for Video');
  await app.press('Continue');
  await capture(app, 'setup-result');
  await app.press('Done');
  await app.press('Screen Time');
  await capture(app, 'setup-permission-approved');
});

test('permission while iOS asks', async ({ app }) => {
  await openRules(app, ['activePlan']);
  await app.useServices(({ screenTime }) => {
    screenTime.requestAuth = () => new Promise(() => undefined);
  });
  await app.press('Allow Screen Time');
  await app.press('Continue');
  await capture(app, 'setup-permission-checking');
});

test('choosing apps again', async ({ app }) => {
  await openRules(app, [
    'activeProtection',
    ...RULES,
    'focusApps',
    'alwaysAvailableApps',
    'revokedPermission',
  ]);
  await app.press('Allow Screen Time');
  await capture(app, 'setup-permission-revoked');
  await app.press('Allow again');
  await app.press('Choose for Always available');
  await capture(app, 'setup-choose-apps-again');
});

test('change delay without the plan', async ({ app }) => {
  await openRules(app);
  await app.press('Change delay');
  await capture(app, 'delay-no-plan');
});

test('change delay', async ({ app }) => {
  await openRules(app, ['activeProtection', ...RULES]);
  await app.press('Change delay');
  await app.press('24 hours', 'radio');
  await capture(app, 'delay-confirm');
  await app.press('Set the delay');
  await capture(app, 'delay-on');
  await captureScrolledTo(app, /^Tap Lock Screen Time/, 'delay-passcode');
  await app.press('No delay', 'radio');
  await capture(app, 'delay-unlock-locked');
  await app.press('Request an unlock');
  await app.getByRole('button', 'Cancel request').waitFor();
  await app.advanceClock(200);
  await capture(app, 'delay-unlock-waiting');
  await app.advanceClock(1243);
  await app.getByRole('button', 'Lock now').waitFor();
  await capture(app, 'delay-unlock-usable');
});

test('master switch off, and a change that is not applied', async ({ app }) => {
  await openRules(app, ['activeProtection', ...RULES]);
  await app.press('All rules', 'switch');
  await capture(app, 'rules-list-off');
  await app.useServices(({ screenTime }) => {
    screenTime.savePolicy = () => Promise.reject(new Error('policy.json is not writable'));
  });
  await app.press('All rules', 'switch');
  await app.getByText(/^Blocking couldn’t be updated/).waitFor();
  await app.getByText(/^Blocking couldn’t be updated/).waitFor({ state: 'hidden' });
  await capture(app, 'rules-list-not-applied');
});

test('a new phone', async ({ app }) => {
  await openRules(app, ['activeProtection', ...RULES]);
  await app.closeApp();
  await app.useServices(({ screenTime }) => screenTime.restoreToNewPhone());
  await app.openApp();
  await app.press('Rules', 'tab');
  await capture(app, 'rules-list-new-phone');
  await app.press('Allow Screen Time');
  await capture(app, 'setup-permission-new-phone');
});

test('setup with a step left', async ({ app }) => {
  await openRules(app, ['eveningBlock']);
  await app.press('All rules', 'switch');
  await app.press('Screen Time');
  await app.press('Continue');
  await capture(app, 'setup-result-needs-plan');
  await app.press('See the plan');
  await app.press(/^Subscribe for/);
  await capture(app, 'setup-result-master-off');
});
