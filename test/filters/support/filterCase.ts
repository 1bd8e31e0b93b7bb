import { expect } from '@playwright/test';
import { buildPageScript } from '../../../src/domain/social/buildPageScript';
import type { FilterKey, Platform } from '../../../src/types/filters';
import { getVisibility } from './inspectPage';
import type { SitePage } from './SitePage';

export interface FilterCase {
  platform: Platform;
  url: string;
  html: string;
  filterKeys: readonly FilterKey[];
  /** No match may be visible with the filters on. */
  hidden: string[];
  /** Every match that is visible without the filters must stay so. */
  visible: string[];
}

export async function expectCaseToPass(site: SitePage, filterCase: FilterCase): Promise<void> {
  const { platform, url, html, filterKeys, hidden, visible } = filterCase;
  const selectors = [...hidden, ...visible];
  await site.open({ url, html, script: '' });
  const unfiltered = await getVisibility(site, selectors);

  await site.open({ url, html, script: buildPageScript(platform, filterKeys) });
  const filtered = await getVisibility(site, selectors);

  for (const selector of selectors) {
    expect(unfiltered[selector], `${selector} is visible on the unfiltered page`).toContain(true);
  }
  for (const selector of hidden) {
    expect(filtered[selector], `${selector} is hidden`).not.toContain(true);
  }
  for (const selector of visible) {
    expect(filtered[selector], `${selector} stays visible`).toEqual(unfiltered[selector]);
  }
}
