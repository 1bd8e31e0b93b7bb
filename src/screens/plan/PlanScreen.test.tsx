import { screen } from '@testing-library/react-native';
import type { FakePlanOptions } from '../../../dev/FakePlanService';
import type { Scenario } from '../../../dev/Scenario';
import {
  approvedPermission,
  eveningBlock,
  expiredPlan,
  lateEvening,
} from '../../../dev/scenarios/protection';
import { pressTwice, renderRules } from '../../../test/protection/rulesSteps';
import { advanceClock, applyChange, press } from '../../../test/renderApp';
import { MINUTE_MS } from '../../constants/time';

const SUBSCRIBE = /^Subscribe for/;

async function renderPlan(options: Partial<FakePlanOptions> = {}, ...scenarios: Scenario[]) {
  const services = await renderRules(...scenarios);
  services.plan.setOptions(options);
  await press('See the plan');
  return services;
}

test('buys the chosen product at the price from the store', async () => {
  const { plan } = await renderPlan();
  const buy = jest.spyOn(plan, 'buy');

  await press('Monthly, $2.99 a month', 'radio');
  await press('Subscribe for $2.99 a month');

  expect(buy).toHaveBeenCalledWith('app.quietline.plan.monthly');
});

test('nothing can be bought while the prices load', async () => {
  await renderPlan({ responseDelayMs: 60_000 });

  expect(screen.getByLabelText('Loading prices')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
});

test('an unavailable offer can be loaded again', async () => {
  const { plan } = await renderPlan({ isOfferAvailable: false });
  expect(screen.getByText('Prices didn’t load')).toBeOnTheScreen();

  plan.setOptions({ isOfferAvailable: true });
  await press('Try again');

  expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeEnabled();
});

test('a double tap starts one purchase', async () => {
  const { plan } = await renderPlan();

  await pressTwice(SUBSCRIBE);

  expect(plan.getCallCount('buy')).toBe(1);
  expect(screen.getByRole('heading', { name: 'Allow Screen Time' })).toBeOnTheScreen();
});

test('a purchase that finishes after the screen was closed opens nothing', async () => {
  const { plan } = await renderPlan();
  plan.setOptions({ responseDelayMs: 60_000 });
  await press(SUBSCRIBE);
  await press('Close');

  await applyChange(() => jest.advanceTimersByTime(60_000));

  expect(screen.getByText('Blocking needs Screen Time')).toBeOnTheScreen();
});

test.each([
  [{ purchaseOutcome: 'cancelled' }, SUBSCRIBE, 'Cancelled. You haven’t been charged.'],
  [{ purchaseOutcome: 'failure' }, SUBSCRIBE, /^The purchase didn’t finish/],
  [{ restoreOutcome: 'current' }, 'Restore', /^Nothing to restore/],
  [{ restoreOutcome: 'cancelled' }, 'Restore', 'Restoring was cancelled. Nothing has changed.'],
  [{ restoreOutcome: 'failure' }, 'Restore', /^The App Store didn’t answer/],
] as const)('%j is explained and leaves the offer open', async (options, buttonName, expectedMessage) => {
  await renderPlan(options);

  await press(buttonName);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeEnabled();
});

test('an offline restore that looks like a cancellation gives a connection hint', async () => {
  const { network } = await renderPlan({ restoreOutcome: 'cancelled' });
  await applyChange(() => network.setIsConnected(false));

  await press('Restore');

  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
});

test('a pending purchase becomes the active plan when it is approved', async () => {
  const { plan } = await renderPlan({ purchaseOutcome: 'pending' });
  await press(SUBSCRIBE);
  expect(screen.getByText(/^Waiting for approval/)).toBeOnTheScreen();

  await applyChange(() => plan.approvePendingPurchase());
  await press('Turn blocking on');

  expect(screen.getByRole('heading', { name: 'Allow Screen Time' })).toBeOnTheScreen();
});

test('a restored plan shows its renewal date and the first-open choice', async () => {
  await renderPlan({ restoreOutcome: 'found' });

  await press('Restore');

  expect(screen.getByText('Your plan is restored.')).toBeOnTheScreen();
  expect(screen.getByText('It renews on 20 January 2028.')).toBeOnTheScreen();
  expect(screen.getByText('How social apps open')).toBeOnTheScreen();
});

test('a plan cancelled through Manage subscription shows its end date', async () => {
  const { plan } = await renderPlan({ restoreOutcome: 'found' });
  await press('Restore');
  jest.spyOn(plan, 'showManageSubscriptions').mockImplementation(async () => plan.cancelRenewal());

  await press('Manage subscription');

  expect(screen.getByText('It ends on 20 January 2028 and won’t renew.')).toBeOnTheScreen();
});

test('a renewal that is overdue says that the App Store has not confirmed it', async () => {
  const services = await renderPlan();
  const { plan, clock } = services;
  await applyChange(() => plan.setSubscription({ expiresAt: clock.now() + MINUTE_MS, willRenew: true }));
  jest.spyOn(plan, 'currentEntitlement').mockReturnValue(new Promise(() => undefined));

  await advanceClock(services, 2);

  expect(screen.getByText(/^It was due to renew on 20 January 2027/)).toBeOnTheScreen();
});

test('an expired plan says when it ended, and buying again restarts the kept rules', async () => {
  const { screenTime } = await renderPlan({}, approvedPermission, eveningBlock, lateEvening, expiredPlan);
  expect(screen.getByText(/on 19 January 2027/)).toBeOnTheScreen();

  await press(SUBSCRIBE);

  expect(screen.getByText('Blocking is on')).toBeOnTheScreen();
  expect(screenTime.isShielded('app:Instagram')).toBe(true);
});

test.each(['Terms', 'Privacy'])('%s opens inside the app', async linkName => {
  await renderPlan();

  await press(linkName);

  expect(screen.getByRole('heading', { name: new RegExp(`^${linkName}`) })).toBeOnTheScreen();
});
