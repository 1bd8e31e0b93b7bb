import type { PlanService } from '../../services/PlanService';
import type { PlanProduct } from '../../types/plan';
import { getErrorCode } from '../../utils/getErrorCode';
import type { AppThunk } from '../types';
import { saveEntitlement } from './planCache';
import { selectIsPlanActive, selectPlanOperation } from './selectors';
import { operationEnded, operationStarted, purchaseDeferred, type PlanOperation } from './slice';

export type OfferResult = { status: 'loaded'; products: PlanProduct[] } | { status: 'unavailable' };
export type BuyResult = { status: 'purchased' | 'pending' | 'cancelled' | 'failed' | 'busy' };
export type RestorePlanResult = {
  status: 'restored' | 'nothingToRestore' | 'cancelled' | 'offline' | 'failed' | 'busy';
};

/** Resolves null, and logs the error, when the store fails. */
function callStore<Result>(call: (store: PlanService) => Promise<Result>): AppThunk<Promise<Result | null>> {
  return (_dispatch, _getState, { services }) =>
    call(services.plan).catch((error: unknown) => {
      services.eventLog.write('appStoreFailed', getErrorCode(error));
      return null;
    });
}

/** One purchase or restore runs at a time, so a double tap starts one. */
function runOperation<Result>(
  operation: PlanOperation,
  thunk: AppThunk<Promise<Result>>,
): AppThunk<Promise<Result | { status: 'busy' }>> {
  return async (dispatch, getState) => {
    if (selectPlanOperation(getState())) {
      return { status: 'busy' };
    }
    dispatch(operationStarted(operation));
    const result = await dispatch(thunk);
    dispatch(operationEnded());
    return result;
  };
}

export function refreshPlan(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const planAtStart = getState().plan.plan;
    const entitlement = await dispatch(callStore(store => store.currentEntitlement()));
    // A slow response can describe the state before a purchase that finished meanwhile.
    const isStale = getState().plan.plan !== planAtStart && !entitlement?.active && !entitlement?.revoked;
    if (!isStale) {
      await dispatch(saveEntitlement(entitlement));
    }
  };
}

export function loadOffer(): AppThunk<Promise<OfferResult>> {
  return async dispatch => {
    const products = await dispatch(callStore(store => store.loadOffer()));
    return products?.length ? { status: 'loaded', products } : { status: 'unavailable' };
  };
}

export function buyPlan(productId: string): AppThunk<Promise<BuyResult>> {
  return runOperation<BuyResult>('buying', async dispatch => {
    const result = await dispatch(callStore(store => store.buy(productId)));
    if (result?.status === 'purchased') {
      await dispatch(saveEntitlement(result.entitlement));
    } else if (result?.status === 'pending') {
      dispatch(purchaseDeferred());
    }
    return { status: result?.status ?? 'failed' };
  });
}

export function restorePlan(): AppThunk<Promise<RestorePlanResult>> {
  return runOperation<RestorePlanResult>('restoring', async (dispatch, getState) => {
    const result = await dispatch(callStore(store => store.restore()));
    if (result?.status === 'synced') {
      await dispatch(saveEntitlement(result.entitlement));
      return { status: selectIsPlanActive(getState()) ? 'restored' : 'nothingToRestore' };
    }
    // Offline, StoreKit can report a cancellation that the user did not make.
    return { status: getState().app.isConnected ? (result?.status ?? 'failed') : 'offline' };
  });
}

/** Turning renewal off emits no transaction, so the plan is refreshed when the sheet closes. */
export function manageSubscription(): AppThunk<Promise<{ status: 'done' | 'failed' }>> {
  return async dispatch => {
    const wasShown = await dispatch(callStore(store => store.showManageSubscriptions().then(() => true)));
    await dispatch(refreshPlan());
    return { status: wasShown ? 'done' : 'failed' };
  };
}
