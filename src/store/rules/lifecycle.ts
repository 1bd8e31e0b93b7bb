import { isAnyOf } from '@reduxjs/toolkit';
import { SECOND_MS } from '../../constants/time';
import { readProtectionRecords } from '../../database/protectionRecords';
import { settleTimers } from '../../domain/rules/settleTimers';
import { appForegrounded } from '../app/slice';
import { planChanged } from '../plan/slice';
import type { FeatureLifecycle, LifecycleContext } from '../types';
import { protectionRecordsChanged } from './events';
import { createNotificationSync } from './notifications';
import { confirmPermission } from './permission';
import { selectIsSyncFailing, selectProtectionState } from './selectors';
import { handleMonitorSignal, synchronizeProtection } from './synchronizeProtection';

export const RETRY_INTERVAL_SECONDS = 10;
/** How long iOS may take to fill in the authorization status after a cold start. */
export const AUTH_SETTLING_MS = 3 * SECOND_MS;

/** Polls rather than sets timeouts, which a suspended process or a change of the clock would invalidate. */
function startPolling({ dispatch, getState, services, onStop }: LifecycleContext): void {
  let tickCount = 0;
  const interval = setInterval(() => {
    tickCount += 1;
    const state = selectProtectionState(getState());
    const isDue = selectIsSyncFailing(getState())
      ? tickCount % RETRY_INTERVAL_SECONDS === 0
      : settleTimers(state, services.clock.now()) !== state;
    if (isDue) {
      dispatch(synchronizeProtection());
    }
  }, SECOND_MS);
  onStop(() => clearInterval(interval));
}

/** Also serves Focus and Borrow, whose records change in the same transactions as the rules. */
export const rulesLifecycle: FeatureLifecycle = {
  async load({ database, dispatch }) {
    dispatch(protectionRecordsChanged(await database.runTransaction(readProtectionRecords)));
  },
  start(context) {
    const { dispatch, services, startListening, onStop } = context;
    startListening({
      actionCreator: appForegrounded,
      async effect() {
        await dispatch(synchronizeProtection());
      },
    });
    startListening({
      matcher: isAnyOf(appForegrounded, protectionRecordsChanged, planChanged),
      effect: createNotificationSync(context),
    });
    onStop(services.screenTime.subscribeToThresholds(() => dispatch(handleMonitorSignal())));
    onStop(services.screenTime.subscribeToExpiry(() => dispatch(handleMonitorSignal())));
    // The user may be leaving for an app whose block began, with its callback lost, while this one was open.
    onStop(
      services.appActivity.subscribe(isActive => {
        if (!isActive) {
          dispatch(handleMonitorSignal());
        }
      }),
    );
    startPolling(context);

    const authTimeout = setTimeout(() => dispatch(confirmPermission()), AUTH_SETTLING_MS);
    onStop(() => clearTimeout(authTimeout));
  },
};
