import facebook from '../../assets/filterPacks/facebook.json';
import instagram from '../../assets/filterPacks/instagram.json';
import reddit from '../../assets/filterPacks/reddit.json';
import tiktok from '../../assets/filterPacks/tiktok.json';
import x from '../../assets/filterPacks/x.json';
import youtube from '../../assets/filterPacks/youtube.json';
import type { FilterKey, FilterPack, Platform } from '../../types/filters';

/** In the order of the filter sheet. */
export const FILTER_KEYS: readonly FilterKey[] = [
  'feed',
  'shortVideo',
  'recommendations',
  'comments',
  'likeCounts',
];

/** The filters that start on, wherever a platform offers them. */
export const DEFAULT_FILTER_KEYS: readonly FilterKey[] = ['feed', 'shortVideo', 'recommendations'];

// JSON imports widen unions to `string`; filterPacks.test.ts validates the values.
const PACKS = { instagram, youtube, x, reddit, tiktok, facebook } as Record<Platform, FilterPack[]>;

export function getFilterPacks(platform: Platform): FilterPack[] {
  return PACKS[platform];
}

/** The filters that `platform` offers. */
export function getFilterKeys(platform: Platform): FilterKey[] {
  return FILTER_KEYS.filter(filterKey => PACKS[platform].some(pack => pack.filterKey === filterKey));
}
