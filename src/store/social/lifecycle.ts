import { listSocialSettings } from '../../database/socialSettingsRepository';
import type { FeatureLifecycle } from '../types';
import { socialSettingsLoaded } from './slice';

export const socialLifecycle: FeatureLifecycle = {
  async load({ database, dispatch }) {
    dispatch(socialSettingsLoaded(await database.runTransaction(listSocialSettings)));
  },
};
