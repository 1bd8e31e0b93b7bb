import { DAY_MS } from '../src/constants/time';
import { createFakeClock } from '../test/fakes/FakeClock';
import { createMemoryStorage } from '../test/fakes/FakeStorage';
import { createFakePlanService, MONTHLY_PRODUCT } from './FakePlanService';

function createFixture() {
  const storage = createMemoryStorage();
  const clock = createFakeClock(storage, { startTime: 0, timeZone: 'UTC' });
  return { storage, clock, plan: createFakePlanService(storage, clock) };
}

test('keeps a purchase when recreated from storage', async () => {
  const { storage, clock, plan } = createFixture();

  await plan.buy(MONTHLY_PRODUCT.id);

  expect(await createFakePlanService(storage, clock).currentEntitlement()).toEqual({
    active: true,
    expiresAt: 30 * DAY_MS,
    willRenew: true,
  });
});

test('lapses at expiresAt unless it is renewed', () => {
  const { clock, plan } = createFixture();
  plan.setState('active');

  clock.advance(30 * DAY_MS);
  expect(plan.getState()).toBe('expired');
  plan.renew();
  expect(plan.getState()).toBe('active');
});

test('activates a pending purchase only when it is approved', async () => {
  const { plan } = createFixture();
  plan.setOptions({ purchaseOutcome: 'pending' });

  await plan.buy(MONTHLY_PRODUCT.id);
  expect(plan.getState()).toBe('free');
  plan.approvePendingPurchase();
  expect(plan.getState()).toBe('active');
});

test('reports a refund as a revocation', async () => {
  const { plan } = createFixture();
  plan.setState('active');

  plan.refund();

  expect(await plan.currentEntitlement()).toEqual({ active: false, revoked: true });
});

test('rejects in the failing state', async () => {
  const { plan } = createFixture();

  plan.setState('failing');

  await expect(plan.currentEntitlement()).rejects.toThrow('unreachable');
});
