import { AppState } from 'react-native';
import type { AppActivity } from '../AppActivity';

export const appActivity: AppActivity = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => listener(state === 'active'));
    return () => subscription.remove();
  },
};
