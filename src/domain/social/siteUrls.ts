import type { Platform } from '../../types/filters';
import { PLATFORMS, SITES } from './sites';

/** The paths of a website that forward to the address in a query parameter. */
const OUTBOUND_PATHS: Partial<Record<Platform, RegExp>> = {
  youtube: /^\/redirect\/?$/,
  tiktok: /^\/link(\/v\d+)?\/?$/,
};
const DESTINATION_PARAMETERS = ['u', 'q', 'target'];

/** App hand-off hosts whose paths are those of the website. */
const MIRROR_HOSTS = ['applink.instagram.com', 'applink.reddit.com', 'm.x.com'];

/** Facebook is also Instagram's sign-in provider, on these paths only. */
const FACEBOOK_SIGN_IN_PATH =
  /^\/(v[\d.]+\/)?(login|dialog|oauth|oidc|checkpoint|recover|two_step_verification|privacy\/consent)(\.php|\/|$)/;

/** Google passes a new session through its country domains and account pages. */
const GOOGLE_SESSION_HOST = /^(accounts|gds|myaccount)\.google\.(com|(com?\.)?[a-z]{2})$/;

export function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

export function getHost(url: string): string {
  return parseUrl(url)?.hostname ?? '';
}

export function isWebUrl(url: URL): boolean {
  return url.protocol === 'https:' || url.protocol === 'http:';
}

/** The platform that runs `host`. Its sign-in hosts are not included, since platforms share them. */
export function findPlatform(host: string): Platform | undefined {
  return PLATFORMS.find(platform => {
    const { siteHosts, shortLinkHosts, outboundRedirectHosts, appHandOffHosts } = SITES[platform];
    return [siteHosts, shortLinkHosts, outboundRedirectHosts, appHandOffHosts].flat().includes(host);
  });
}

export function isSignInUrl(platform: Platform, url: URL, currentHost: string): boolean {
  const { loginHosts } = SITES[platform];
  if (findPlatform(url.hostname) === 'facebook') {
    return loginHosts.includes(url.hostname) && FACEBOOK_SIGN_IN_PATH.test(url.pathname);
  }
  return (
    loginHosts.includes(url.hostname) ||
    (isGoogleSignInHost(currentHost) && GOOGLE_SESSION_HOST.test(url.hostname))
  );
}

export function isGoogleSignInHost(host: string): boolean {
  return host === 'accounts.youtube.com' || GOOGLE_SESSION_HOST.test(host);
}

/** The destination that an outbound redirect names in its query, or null for any other URL. */
export function getRedirectDestination(url: URL): string | null {
  const platform = findPlatform(url.hostname);
  const isRedirect =
    platform &&
    (SITES[platform].outboundRedirectHosts.includes(url.hostname) ||
      OUTBOUND_PATHS[platform]?.test(url.pathname));
  const parameter = DESTINATION_PARAMETERS.find(name => url.searchParams.has(name));
  return isRedirect && parameter ? url.searchParams.get(parameter) : null;
}

/** The website's own address for an app hand-off link, or null when the link names no page. */
export function getMirroredUrl(platform: Platform, url: URL): URL | null {
  if (!MIRROR_HOSTS.includes(url.hostname)) {
    return null;
  }
  const mirroredUrl = new URL(`${new URL(SITES[platform].homeUrl).origin}${url.pathname}${url.search}`);
  mirroredUrl.searchParams.delete('launch_app_store');
  return mirroredUrl;
}

/** A redirect page such as t.co's is blank, so it goes back once its destination has opened elsewhere. */
export function buildLeaveRedirectScript(platform: Platform): string {
  const hosts = JSON.stringify(SITES[platform].outboundRedirectHosts);
  return `if(${hosts}.includes(location.hostname))history.back();true;`;
}
