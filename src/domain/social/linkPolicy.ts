import type { Platform } from '../../types/filters';
import type { NavigationRequest } from '../../types/social';
import { parseContactLink } from './parseContactLink';
import { SITES } from './sites';
import {
  findPlatform,
  getHost,
  getMirroredUrl,
  getRedirectDestination,
  isSignInUrl,
  isWebUrl,
  parseUrl,
} from './siteUrls';

const APP_STORE_HOSTS = ['apps.apple.com', 'itunes.apple.com', 'apps.apple.co', 'play.google.com'];
const DOCUMENT_PROTOCOLS = ['about:', 'blob:', 'data:'];

export interface LinkContext {
  platform: Platform;
  currentUrl: string;
  /** The URL that the app has asked the view to load and the view has not requested yet. */
  pendingUrl: string | null;
}

/** Every type but `allow` cancels the request. */
export type LinkDecision =
  | { type: 'allow' }
  | { type: 'ignore' }
  | { type: 'refuseAppLink' }
  | { type: 'loadHere'; url: string }
  | { type: 'openPlatform'; platform: Platform; url: string }
  | { type: 'offerExternal'; url: string };

function toSecureUrl(url: URL): string {
  return url.href.replace(/^http:/, 'https:');
}

/** Where `url` belongs, whatever caused the request. */
function resolveDestination(url: URL | null, context: LinkContext): LinkDecision {
  if (!url || DOCUMENT_PROTOCOLS.includes(url.protocol)) {
    return { type: 'ignore' };
  }
  if (parseContactLink(url.href)) {
    return { type: 'offerExternal', url: url.href };
  }
  if (!isWebUrl(url) || APP_STORE_HOSTS.includes(url.hostname)) {
    return { type: 'refuseAppLink' };
  }
  const redirectDestination = getRedirectDestination(url);
  if (redirectDestination !== null) {
    return resolveDestination(parseUrl(redirectDestination), context);
  }
  if (isSignInUrl(context.platform, url, getHost(context.currentUrl))) {
    return { type: 'loadHere', url: toSecureUrl(url) };
  }
  const platform = findPlatform(url.hostname);
  if (!platform) {
    return { type: 'offerExternal', url: url.href };
  }
  if (SITES[platform].appHandOffHosts.includes(url.hostname)) {
    const mirroredUrl = getMirroredUrl(platform, url);
    // A hand-off for the current page is an "Open app" button or an automatic redirect, which would loop.
    const isCurrentPage =
      platform === context.platform && url.pathname === parseUrl(context.currentUrl)?.pathname;
    return mirroredUrl && !isCurrentPage
      ? resolveDestination(mirroredUrl, context)
      : { type: 'refuseAppLink' };
  }
  return platform === context.platform
    ? { type: 'loadHere', url: toSecureUrl(url) }
    : { type: 'openPlatform', platform, url: toSecureUrl(url) };
}

/**
 * iOS opens a universal link in its native app when a page navigates to another host, but not when the app
 * loads the same URL. A form or a history entry cannot be loaded again without losing its body or position.
 */
function canProceed({ url, cause }: NavigationRequest, { currentUrl, pendingUrl }: LinkContext): boolean {
  if (cause === 'newWindow') {
    return false;
  }
  return cause === 'form' || cause === 'history' || getHost(url) === getHost(pendingUrl ?? currentUrl);
}

export function decideLink(request: NavigationRequest, context: LinkContext): LinkDecision {
  const url = parseUrl(request.url);
  if (!request.isTopFrame) {
    // Players, consent forms and CAPTCHAs are frames of other hosts. Only app schemes can leave from a frame.
    return { type: url && (isWebUrl(url) || DOCUMENT_PROTOCOLS.includes(url.protocol)) ? 'allow' : 'ignore' };
  }
  const decision = resolveDestination(url, context);
  const isUnchanged = decision.type === 'loadHere' && decision.url === url?.href;
  return isUnchanged && canProceed(request, context) ? { type: 'allow' } : decision;
}
