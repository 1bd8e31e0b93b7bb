import { setPlatformLaunchDelay } from '../../src/store/social/commands';
import type { Scenario } from '../Scenario';

/** Ten seconds before Instagram opens. */
export const instagramPause: Scenario = async store => {
  await store.dispatch(setPlatformLaunchDelay('instagram', 10));
};
