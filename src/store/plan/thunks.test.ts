import { MONTHLY_PRODUCT, YEARLY_PRODUCT, type FakePlanService } from '../../../dev/FakePlanService';
import {
  activePlan,
  activeProtection,
  approvedPermission,
  eveningBlock,
  expiredPlan,
  lateEvening,
} from '../../../dev/scenarios/protection';
import { createBlockDraft, createBlockSelection, createSelection } from '../../../test/protection/drafts';
import { parseTime, startTestApp } from '../../../test/protection/TestApp';
import type { Entitlement } from '../../types/plan';
import { saveSelection, saveTimeBlock } from '../rules/commands';
import { requestPermission } from '../rules/permission';
import { selectMissingSelections, selectTimeBlocks } from '../rules/selectors';
import { selectIsPlanActive, selectIsPurchasePending, selectPlanStatus } from './selectors';
import { buyPlan, loadOffer, manageSubscription, restorePlan } from './thunks';

// The plan of `activePlan` renews on 19 February at 12:00.
const BLOCKING_EVENING = [activeProtection, eveningBlock, lateEvening];

describe('buying', () => {
  test('a free user with a saved rule ends with blocking on', async () => {
    const app = await startTestApp([lateEvening]);
    await app.dispatch(saveTimeBlock(createBlockDraft({ selection: createBlockSelection() })));

    await app.dispatch(buyPlan(YEARLY_PRODUCT.id));
    await app.dispatch(requestPermission());
    for (const target of selectMissingSelections(app.state)) {
      await app.dispatch(saveSelection(target, createSelection('app:Instagram')));
    }

    expect(app.isShielded('Instagram')).toBe(true);
  });

  test.each([
    ['cancelled', 'cancelled'],
    ['failure', 'failed'],
    ['pending', 'pending'],
  ] as const)('the outcome %s leaves the plan unchanged', async (purchaseOutcome, status) => {
    const app = await startTestApp();
    app.services.plan.setOptions({ purchaseOutcome });

    expect(await app.dispatch(buyPlan(MONTHLY_PRODUCT.id))).toEqual({ status });
    expect(app.select(selectPlanStatus)).toEqual({ status: 'free' });
  });

  test('the approval of a pending purchase turns blocking on', async () => {
    const app = await startTestApp([approvedPermission, eveningBlock, lateEvening]);
    app.services.plan.setOptions({ purchaseOutcome: 'pending' });
    await app.dispatch(buyPlan(MONTHLY_PRODUCT.id));
    const wasPending = selectIsPurchasePending(app.state);

    app.services.plan.approvePendingPurchase();
    await app.runTimers(0);

    expect([wasPending, selectIsPurchasePending(app.state), app.isShielded('Instagram')]).toEqual([
      true,
      false,
      true,
    ]);
  });

  test('a double tap starts one purchase', async () => {
    const app = await startTestApp();

    await Promise.all([1, 2].map(() => app.dispatch(buyPlan(MONTHLY_PRODUCT.id))));

    expect(app.services.plan.getCallCount('buy')).toBe(1);
  });

  test('a slow refresh from before the purchase does not undo it', async () => {
    const app = await startTestApp([expiredPlan]);
    const staleEntitlement = await app.services.plan.currentEntitlement();
    let resolveRefresh: (entitlement: Entitlement) => void = () => {};
    const response = new Promise<Entitlement>(resolve => (resolveRefresh = resolve));
    jest.spyOn(app.services.plan, 'currentEntitlement').mockReturnValueOnce(response);
    await app.open();

    await app.dispatch(buyPlan(MONTHLY_PRODUCT.id));
    resolveRefresh(staleEntitlement);
    await app.runTimers(0);

    expect(selectIsPlanActive(app.state)).toBe(true);
  });

  test.each([{ isOfferAvailable: false }, { isFailing: true }])(
    'the offer is unavailable with %j',
    async options => {
      const app = await startTestApp();
      app.services.plan.setOptions(options);

      expect(await app.dispatch(loadOffer())).toEqual({ status: 'unavailable' });
    },
  );
});

describe('restoring', () => {
  test.each([
    ['found', 'restored', true],
    ['current', 'nothingToRestore', false],
    ['cancelled', 'cancelled', false],
    ['failure', 'failed', false],
  ] as const)('the outcome %s resolves %s', async (restoreOutcome, status, isActive) => {
    const app = await startTestApp();
    app.services.plan.setOptions({ restoreOutcome });

    expect(await app.dispatch(restorePlan())).toEqual({ status });
    expect(selectIsPlanActive(app.state)).toBe(isActive);
  });

  test('offline, a reported cancellation is a connection problem and keeps the plan', async () => {
    const app = await startTestApp([activePlan]);
    app.services.plan.setOptions({ restoreOutcome: 'cancelled' });
    app.services.network.setIsConnected(false);

    expect(await app.dispatch(restorePlan())).toEqual({ status: 'offline' });
    expect(selectIsPlanActive(app.state)).toBe(true);
  });
});

describe('refreshing', () => {
  test.each([
    ['an expiry', (plan: FakePlanService) => plan.setState('expired')],
    ['a refund', (plan: FakePlanService) => plan.refund()],
  ])('%s removes the shields and keeps the rules', async (_name, endPlan) => {
    const app = await startTestApp(BLOCKING_EVENING);

    endPlan(app.services.plan);
    await app.runTimers(0);

    expect([app.select(selectPlanStatus).status, app.isShielded('Instagram')]).toEqual(['expired', false]);
    expect(selectTimeBlocks(app.state)).toHaveLength(1);
  });

  test.each([{ isFailing: true }, { returnsEmptyEntitlement: true }])(
    'with %j the last known plan lasts until its date',
    async options => {
      const app = await startTestApp(BLOCKING_EVENING);
      app.services.plan.setOptions(options);

      app.advanceTo('02-18 23:00');
      await app.restart();
      expect(app.isShielded('Instagram')).toBe(true);

      app.advanceTo('02-19 23:00');
      await app.restart();
      expect(app.isShielded('Instagram')).toBe(false);
    },
  );

  test.each([
    [true, [true, true, false]],
    [false, [false, false, false]],
  ])(
    'with willRenew %s and the app closed, shields after expiry are %j',
    async (willRenew, expectedStates) => {
      const app = await startTestApp(BLOCKING_EVENING);
      app.services.plan.setSubscription({ expiresAt: parseTime('23:30'), willRenew });
      await app.open();
      await app.close();

      const shieldStates = ['23:31', '01-27 23:29', '01-27 23:31'].map(time => {
        app.advanceTo(time);
        return app.isShielded('Instagram');
      });

      expect(shieldStates).toEqual(expectedStates);
    },
  );

  test('a launch after an unseen renewal keeps the shields while the store is slow', async () => {
    const app = await startTestApp(BLOCKING_EVENING);
    await app.close();
    app.services.plan.renew();
    app.services.plan.setOptions({ responseDelayMs: 2000 });
    app.advanceTo('02-21 23:00');

    await app.open();
    const isShieldedWhileWaiting = app.isShielded('Instagram');
    await app.runTimers(2);

    expect(isShieldedWhileWaiting).toBe(true);
    expect(app.select(selectPlanStatus)).toMatchObject({ expiresAt: parseTime('03-21 12:00') });
  });

  test('notices an expiry while the app stays open', async () => {
    const app = await startTestApp([activePlan]);

    app.advanceTo('02-19 12:00');
    await app.runTimers();

    expect(selectIsPlanActive(app.state)).toBe(false);
  });

  test('an entitlement without renewal information keeps the cached value', async () => {
    const app = await startTestApp([activePlan]);
    const expiresAt = parseTime('02-19 12:00');
    jest.spyOn(app.services.plan, 'currentEntitlement').mockResolvedValue({ active: true, expiresAt });

    await app.open();

    expect(app.select(selectPlanStatus)).toEqual({ status: 'active', expiresAt, willRenew: true });
  });

  test('refreshes after the subscription sheet closes', async () => {
    const app = await startTestApp([activePlan]);
    const entitlement = { active: true, expiresAt: parseTime('02-19 12:00'), willRenew: false };
    jest.spyOn(app.services.plan, 'currentEntitlement').mockResolvedValue(entitlement);

    await app.dispatch(manageSubscription());

    expect(app.select(selectPlanStatus)).toMatchObject({ willRenew: false });
  });

  test('offline, a plan returns after the clock was wrongly set past its end', async () => {
    const app = await startTestApp(BLOCKING_EVENING);
    app.services.plan.setState('failing');
    app.services.clock.setTime(parseTime('12-01 23:00'));
    await app.open();

    app.services.clock.setTime(parseTime('23:05'));
    await app.open();

    expect([selectIsPlanActive(app.state), app.isShielded('Instagram')]).toEqual([true, true]);
  });
});

describe('the cache', () => {
  test.each([{ isFailing: true }, { returnsEmptyEntitlement: true }])(
    'a damaged cache keeps the previous shields with %j',
    async options => {
      const app = await startTestApp(BLOCKING_EVENING);
      await app.close();
      await app.services.secureStorage.setItem('plan', '{"act');
      app.services.plan.setOptions(options);

      await app.open();

      expect(app.isShielded('Instagram')).toBe(true);
    },
  );

  test('the store repairs a damaged cache', async () => {
    const app = await startTestApp([activePlan]);
    await app.services.secureStorage.setItem('plan', 'null');
    await app.restart();

    app.services.plan.setState('failing');
    await app.restart();

    expect(selectIsPlanActive(app.state)).toBe(true);
  });

  test('a purchase takes effect although the cache cannot be written', async () => {
    const app = await startTestApp([approvedPermission, eveningBlock, lateEvening]);
    jest.spyOn(app.services.secureStorage, 'setItem').mockRejectedValue(new Error('disk full'));

    await app.dispatch(buyPlan(MONTHLY_PRODUCT.id));

    expect(app.isShielded('Instagram')).toBe(true);
  });
});
