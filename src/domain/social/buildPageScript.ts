import type { FilterKey, FilterPack, PagePack, PageScriptConfig, Platform } from '../../types/filters';
import { getFilterPacks } from './filterPacks';
import { PAGE_SCRIPT_SOURCE } from './pageScript.generated';
import { SITES } from './sites';

const OMITTED_FIELDS: string[] = ['version', 'platform', 'description'] satisfies Exclude<
  keyof FilterPack,
  keyof PagePack
>[];

/** `PAGE_SCRIPT_SOURCE` is a function body that calls `installFilters(config)`. */
export function serializePageScript(config: PageScriptConfig): string {
  const json = JSON.stringify(config, (key, value) => (OMITTED_FIELDS.includes(key) ? undefined : value));
  // WKWebView reports an error for a script whose last value it cannot serialize.
  return `(function(config){"use strict";${PAGE_SCRIPT_SOURCE}})(${json});true;`;
}

/**
 * Returns the script that applies `filterKeys` on the platform's website, ignoring keys that it does not offer.
 * Each injection replaces the previous one, so an empty list restores the page.
 */
export function buildPageScript(platform: Platform, filterKeys: readonly FilterKey[]): string {
  return serializePageScript({
    hosts: SITES[platform].siteHosts,
    packs: getFilterPacks(platform).filter(pack => filterKeys.includes(pack.filterKey)),
  });
}
