import type { FilterKey, Platform } from '../../types/filters';
import type { SocialSettings } from '../../types/social';
import type { RootState } from '../types';

export function selectSocialSettings(state: RootState): Record<Platform, SocialSettings> {
  return state.social.settings;
}

export function selectPlatformSettings(state: RootState, platform: Platform): SocialSettings {
  return state.social.settings[platform];
}

export function selectIsFilterFailing(state: RootState, platform: Platform, filterKey: FilterKey): boolean {
  return state.social.filterHealth[platform][filterKey] === false;
}
