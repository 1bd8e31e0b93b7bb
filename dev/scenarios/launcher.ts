import { completeOnboarding } from '../../src/store/app/onboarding';
import type { Scenario } from '../Scenario';

export const onboarded: Scenario = async store => {
  await store.dispatch(completeOnboarding());
};
