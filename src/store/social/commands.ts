import { saveSocialSettings } from '../../database/socialSettingsRepository';
import { SITES } from '../../domain/social/sites';
import type { FilterKey, Platform } from '../../types/filters';
import type { OpenMode, SocialSettings } from '../../types/social';
import { toastRequested } from '../app/slice';
import { defineCommand, DONE } from '../defineCommand';
import type { StoreContext } from '../types';
import { selectPlatformSettings } from './selectors';
import { socialSettingsSaved } from './slice';

async function updateSettings(
  { database, dispatch, getState }: StoreContext,
  platform: Platform,
  change: Partial<SocialSettings>,
): Promise<typeof DONE> {
  const settings = { ...selectPlatformSettings(getState(), platform), ...change };
  await database.runTransaction(sql => saveSocialSettings(sql, settings));
  dispatch(socialSettingsSaved(settings));
  return DONE;
}

export const setFilter = defineCommand(
  'setFilter',
  (context, platform: Platform, filterKey: FilterKey, isOn: boolean) => {
    const { filters } = selectPlatformSettings(context.getState(), platform);
    return updateSettings(context, platform, { filters: { ...filters, [filterKey]: isOn } });
  },
);

/** A null `openMode` asks the first-open question again. */
export const setOpenMode = defineCommand(
  'setOpenMode',
  (context, platform: Platform, openMode: OpenMode | null) => updateSettings(context, platform, { openMode }),
);

export const setPlatformLaunchDelay = defineCommand(
  'setPlatformLaunchDelay',
  (context, platform: Platform, launchDelaySeconds: number) =>
    updateSettings(context, platform, { launchDelaySeconds }),
);

export const signOutOfPlatform = defineCommand(
  'signOutOfPlatform',
  async ({ dispatch, services }, platform: Platform) => {
    await services.websiteData.removeForDomains([...SITES[platform].dataDomains]);
    dispatch(toastRequested(`Signed out of ${SITES[platform].name}.`));
    return DONE;
  },
  { errorMessage: 'Signing out didn’t work. Please try again.' },
);
