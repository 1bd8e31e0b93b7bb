import type { FeatureLifecycle } from '../types';
import { loadOnboardingCompletion } from './onboarding';
import { appForegrounded, connectionChanged, navigationRequested } from './slice';

export const appLifecycle: FeatureLifecycle = {
  load: loadOnboardingCompletion,
  start({ dispatch, services, onStop }) {
    onStop(services.network.subscribe(isConnected => dispatch(connectionChanged(isConnected))));
    onStop(services.notifications.subscribeToPresses(route => dispatch(navigationRequested(route))));
    onStop(
      services.appActivity.subscribe(isActive => {
        if (isActive) {
          dispatch(appForegrounded());
        }
      }),
    );
  },
};
