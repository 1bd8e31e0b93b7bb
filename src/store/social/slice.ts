import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { PLATFORMS } from '../../domain/social/sites';
import { createDefaultSettings } from '../../domain/social/socialSettings';
import type { FilterKey, Platform } from '../../types/filters';
import type { SocialSettings } from '../../types/social';

interface SocialState {
  settings: Record<Platform, SocialSettings>;
  /** The latest report of each filter since launch; false shows "May not work right now". */
  filterHealth: Record<Platform, Partial<Record<FilterKey, boolean>>>;
}

interface FilterHealthReport {
  platform: Platform;
  filterKey: FilterKey;
  isWorking: boolean;
}

function mapPlatforms<Value>(createValue: (platform: Platform) => Value): Record<Platform, Value> {
  const entries = PLATFORMS.map(platform => [platform, createValue(platform)]);
  return Object.fromEntries(entries);
}

const initialState: SocialState = {
  settings: mapPlatforms(createDefaultSettings),
  filterHealth: mapPlatforms(() => ({})),
};

export const socialSlice = createSlice({
  name: 'social',
  initialState,
  reducers: {
    socialSettingsLoaded(state, action: PayloadAction<SocialSettings[]>) {
      for (const settings of action.payload) {
        state.settings[settings.platform] = settings;
      }
    },
    socialSettingsSaved(state, action: PayloadAction<SocialSettings>) {
      state.settings[action.payload.platform] = action.payload;
    },
    filterHealthReported(state, action: PayloadAction<FilterHealthReport>) {
      const { platform, filterKey, isWorking } = action.payload;
      state.filterHealth[platform][filterKey] = isWorking;
    },
  },
});

export const { socialSettingsLoaded, socialSettingsSaved, filterHealthReported } = socialSlice.actions;
