import fc from 'fast-check';
import { MINUTE_MS, MINUTES_PER_DAY } from '../../src/constants/time';
import { requestPermission } from '../../src/store/rules/permission';
import { defineAction } from './defineAction';
import { getLocalDay, TIME_ZONES, type Model } from './model';
import { revokePermission } from './modelCommands';
import { limitIds } from './ruleActions';
import type { Simulation } from './Simulation';

export const advanceTime = defineAction(
  'advanceTime',
  { minutes: fc.oneof(...[5, 20, 180, 2 * MINUTES_PER_DAY].map(max => fc.integer({ min: 1, max }))) },
  (simulation, { minutes }) => simulation.advanceMinutes(minutes),
);

export const openApp = defineAction('openApp', {}, simulation => simulation.openApp());
export const closeApp = defineAction('closeApp', {}, simulation => simulation.closeApp());

export const reportUsage = defineAction(
  'reportUsage',
  { id: limitIds, percentage: fc.constantFrom(50, 80, 100, 100) },
  async (simulation, { id, percentage }) => {
    const { model } = simulation;
    const limit = model.limits[id];
    const minutes = Math.ceil(((limit?.minutes ?? 0) * percentage) / 100);
    if (limit && simulation.services.screenTime.emitThreshold(id, minutes)) {
      const usageReports = [...limit.usageReports, { day: getLocalDay(model), minutes }];
      simulation.model = { ...model, limits: { ...model.limits, [id]: { ...limit, usageReports } } };
      simulation.checkShields();
      await simulation.flushTasks();
    }
  },
);

/** A running app hears of the transaction at once; a closed one at its next launch. */
async function changeSubscription(simulation: Simulation, subscription: Model['plan']): Promise<void> {
  const { plan } = simulation.services;
  simulation.subscription = subscription;
  if (subscription) {
    plan.setSubscription({
      expiresAt: subscription.expiryMinute * MINUTE_MS,
      willRenew: subscription.willRenew,
    });
  } else {
    plan.refund();
  }
  await simulation.flushTasks();
  if (simulation.driver.isRunning) {
    simulation.refreshModelPlan();
  }
}

export const subscribe = defineAction(
  'subscribe',
  { dayCount: fc.noBias(fc.integer({ min: 1, max: 14 })), willRenew: fc.boolean() },
  (simulation, { dayCount, willRenew }) =>
    changeSubscription(simulation, {
      expiryMinute: simulation.model.epochMinute + dayCount * MINUTES_PER_DAY,
      willRenew,
    }),
);

export const refund = defineAction('refund', {}, simulation => changeSubscription(simulation, null));

export const setStoreFailing = defineAction(
  'setStoreFailing',
  { isFailing: fc.constantFrom(false, false, true) },
  async (simulation, { isFailing }) => {
    simulation.isStoreFailing = isFailing;
    simulation.services.plan.setOptions({ isFailing });
  },
);

export const approveAuth = defineAction('approveAuth', {}, simulation =>
  simulation.runCommand(requestPermission(), model => ({ ...model, isAuthorized: true })),
);

export const revokeAuth = defineAction('revokeAuth', {}, async simulation => {
  await simulation.ensureForeground();
  simulation.services.screenTime.revokeAuth();
  simulation.model = revokePermission(simulation.model);
  await simulation.openApp();
});

export const changeTimeZone = defineAction(
  'changeTimeZone',
  { timeZone: fc.constantFrom(...(Object.keys(TIME_ZONES) as Model['timeZone'][])) },
  (simulation, { timeZone }) => {
    simulation.services.clock.setTimeZone(timeZone);
    simulation.model = { ...simulation.model, timeZone };
    return simulation.openApp();
  },
);
