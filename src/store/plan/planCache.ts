import isEqual from 'fast-deep-equal';
import { isPlanActive, mergeEntitlement, NO_PLAN } from '../../domain/plan/plan';
import type { Entitlement } from '../../types/plan';
import type { Plan } from '../../types/protection';
import { getErrorCode } from '../../utils/getErrorCode';
import { defineCommand, DONE } from '../defineCommand';
import { commitChange } from '../rules/applyProtection';
import type { StoreContext } from '../types';
import { planCacheFailed, planChanged } from './slice';

const PLAN_KEY = 'plan';

export async function loadCachedPlan({ dispatch, services }: StoreContext): Promise<void> {
  try {
    const json = await services.secureStorage.getItem(PLAN_KEY);
    const plan: Plan = json === null ? NO_PLAN : JSON.parse(json);
    dispatch(planChanged({ plan, isActive: isPlanActive(plan, services.clock.now()) }));
  } catch (error) {
    services.eventLog.write('loadPlanFailed', getErrorCode(error));
    dispatch(planCacheFailed());
  }
}

/** A failure is only logged: the store is the source of truth, and the next refresh writes again. */
async function writeCachedPlan({ services }: StoreContext, plan: Plan, isUnreadable: boolean): Promise<void> {
  const json = JSON.stringify(plan);
  try {
    if (isUnreadable || (await services.secureStorage.getItem(PLAN_KEY)) !== json) {
      await services.secureStorage.setItem(PLAN_KEY, json);
    }
  } catch (error) {
    services.eventLog.write('savePlanFailed', getErrorCode(error));
  }
}

/** `entitlement` is null when the store is unreachable. */
export const saveEntitlement = defineCommand(
  'saveEntitlement',
  async (context, entitlement: Entitlement | null) => {
    const previous = context.getState().plan;
    if (previous.isUnknown && entitlement?.expiresAt === undefined && !entitlement?.revoked) {
      return DONE;
    }
    const now = context.services.clock.now();
    const plan = mergeEntitlement(previous.plan, entitlement, now);
    const isActive = isPlanActive(plan, now);
    await writeCachedPlan(context, plan, previous.isUnknown);
    if (previous.isUnknown || isActive !== previous.isActive || !isEqual(plan, previous.plan)) {
      context.dispatch(planChanged({ plan, isActive }));
      await commitChange(context, state => state);
    }
    return DONE;
  },
  { errorMessage: null },
);
