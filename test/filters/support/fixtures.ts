import { readFileSync } from 'node:fs';
import path from 'node:path';
import { buildPageScript } from '../../../src/domain/social/buildPageScript';
import { SITES } from '../../../src/domain/social/sites';
import type { FilterHealthMessage, FilterKey, Platform } from '../../../src/types/filters';
import type { PageRequest, SitePage } from './SitePage';

declare global {
  interface Window {
    postedMessages: string[];
  }
}

export const BRIDGE_SCRIPT = `window.postedMessages = [];
window.ReactNativeWebView = { postMessage: message => postedMessages.push(message) };`;

export function readFixture(fixture: string): string {
  return readFileSync(path.join(__dirname, '../fixtures', `${fixture}.html`), 'utf8');
}

/** A fixture's name starts with its platform. */
export function getPlatform(fixture: string): Platform {
  return fixture.split('-')[0] as Platform;
}

export function createRequest(fixture: string, route: string, filterKeys: readonly FilterKey[]): PageRequest {
  const platform = getPlatform(fixture);
  return {
    url: new URL(route, SITES[platform].homeUrl).href,
    html: readFixture(fixture),
    script: BRIDGE_SCRIPT + buildPageScript(platform, filterKeys),
  };
}

export async function getHealthMessages(site: SitePage): Promise<FilterHealthMessage[]> {
  const messages = await site.evaluate(() => window.postedMessages);
  return messages.map(message => JSON.parse(message));
}
