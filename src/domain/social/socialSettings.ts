import type { FilterKey, Platform } from '../../types/filters';
import type { SocialSettings } from '../../types/social';
import { DEFAULT_FILTER_KEYS, getFilterKeys } from './filterPacks';

export function createDefaultSettings(platform: Platform): SocialSettings {
  return { platform, filters: {}, openMode: null, launchDelaySeconds: 0 };
}

/** `filters` holds only the user's own choices, so a filter added by an update starts at its default. */
export function getEnabledFilterKeys({ platform, filters }: SocialSettings): FilterKey[] {
  return getFilterKeys(platform).filter(
    filterKey => filters[filterKey] ?? DEFAULT_FILTER_KEYS.includes(filterKey),
  );
}
