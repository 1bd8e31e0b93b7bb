import { SECOND_MS } from '../../constants/time';
import { appForegrounded } from '../app/slice';
import type { FeatureLifecycle } from '../types';
import { loadCachedPlan } from './planCache';
import { refreshPlan } from './thunks';

export const planLifecycle: FeatureLifecycle = {
  load: loadCachedPlan,
  start({ dispatch, getState, services, startListening, onStop }) {
    const refresh = () => dispatch(refreshPlan());
    startListening({ actionCreator: appForegrounded, effect: refresh });
    onStop(services.plan.subscribeToTransactions(refresh));

    // StoreKit emits no transaction when a plan expires.
    let previousTime = services.clock.now();
    const interval = setInterval(() => {
      const now = services.clock.now();
      const expiresAt = getState().plan.plan.expiresAt ?? Infinity;
      if (previousTime < expiresAt && expiresAt <= now) {
        refresh();
      }
      previousTime = now;
    }, SECOND_MS);
    onStop(() => clearInterval(interval));
  },
};
