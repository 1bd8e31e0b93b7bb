import { test } from '../../test/e2e/fixtures';
import { openRules, setStoreOptions } from '../../test/e2e/rulesSteps';
import { capture } from './capture';

const UNANSWERED = { responseDelayMs: 600_000 };

test('offer and its outcomes', async ({ app }) => {
  await openRules(app);
  await app.press('See the plan');
  await capture(app, 'plan-offer');
  await app.press('Restore');
  await capture(app, 'plan-nothing-to-restore');
  for (const purchaseOutcome of ['cancelled', 'failure', 'pending'] as const) {
    await setStoreOptions(app, { purchaseOutcome });
    await app.press(/^Subscribe for/);
    await capture(app, `plan-${purchaseOutcome}`);
  }
  for (const restoreOutcome of ['cancelled', 'failure'] as const) {
    await setStoreOptions(app, { restoreOutcome });
    await app.press('Restore');
    await capture(app, `plan-restore-${restoreOutcome}`);
  }
  await setStoreOptions(app, { restoreOutcome: 'found' });
  await app.press('Restore');
  await capture(app, 'plan-restored');
});

test('waiting for the store', async ({ app }) => {
  await openRules(app);
  await setStoreOptions(app, { isOfferAvailable: false });
  await app.press('See the plan');
  await capture(app, 'plan-unavailable');
  await setStoreOptions(app, UNANSWERED);
  await app.press('Try again');
  await capture(app, 'plan-loading');
});

test('buying', async ({ app }) => {
  await openRules(app);
  await app.press('See the plan');
  await app.press(/^Monthly/, 'radio');
  await setStoreOptions(app, UNANSWERED);
  await app.press(/^Subscribe for/);
  await capture(app, 'plan-buying');
});

test('expired, then active', async ({ app }) => {
  await openRules(app, ['approvedPermission', 'expiredPlan']);
  await app.press('See the plan');
  await capture(app, 'plan-expired');
  await app.useServices(({ plan }) => plan.setState('active'));
  await capture(app, 'plan-active');
});
