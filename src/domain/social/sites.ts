import type { Platform } from '../../types/filters';

/** Every `…Hosts` entry is an exact, lower-case host name. */
interface Site {
  name: string;
  homeUrl: string;
  messagesUrl?: string;
  /** The website itself. Filters run on these hosts only. */
  siteHosts: readonly string[];
  /** Sign-in, consent and account pages, including those of other companies. */
  loginHosts: readonly string[];
  /** Hosts that redirect to a page of the website. */
  shortLinkHosts: readonly string[];
  /** Hosts that redirect to another website. */
  outboundRedirectHosts: readonly string[];
  /** Hosts that try to open the native app or the App Store. */
  appHandOffHosts: readonly string[];
  /** Registrable domains whose website data Sign out removes. */
  dataDomains: readonly string[];
}

/** In the order of the hub. */
export const PLATFORMS: readonly Platform[] = ['instagram', 'youtube', 'x', 'reddit', 'tiktok', 'facebook'];

const GOOGLE_LOGIN_HOSTS = ['accounts.google.com', 'accounts.youtube.com'];
const GOOGLE_AND_APPLE_LOGIN_HOSTS = [...GOOGLE_LOGIN_HOSTS, 'appleid.apple.com'];
const FACEBOOK_HOSTS = ['m.facebook.com', 'www.facebook.com', 'facebook.com'];

export const SITES: Record<Platform, Site> = {
  instagram: {
    name: 'Instagram',
    homeUrl: 'https://www.instagram.com/',
    messagesUrl: 'https://www.instagram.com/direct/inbox/',
    siteHosts: ['www.instagram.com', 'instagram.com'],
    loginHosts: ['accountscenter.instagram.com', ...FACEBOOK_HOSTS],
    shortLinkHosts: ['instagr.am', 'www.instagr.am'],
    outboundRedirectHosts: ['l.instagram.com'],
    appHandOffHosts: ['applink.instagram.com'],
    dataDomains: ['instagram.com', 'cdninstagram.com'],
  },
  youtube: {
    name: 'YouTube',
    homeUrl: 'https://m.youtube.com/',
    siteHosts: ['m.youtube.com', 'www.youtube.com', 'youtube.com'],
    loginHosts: [...GOOGLE_LOGIN_HOSTS, 'consent.youtube.com', 'consent.google.com'],
    shortLinkHosts: ['youtu.be'],
    outboundRedirectHosts: [],
    appHandOffHosts: [],
    // The Google session would sign YouTube in again.
    dataDomains: ['youtube.com', 'google.com'],
  },
  x: {
    name: 'X',
    homeUrl: 'https://x.com/home',
    messagesUrl: 'https://x.com/i/chat',
    siteHosts: ['x.com', 'www.x.com', 'mobile.x.com', 'twitter.com', 'www.twitter.com', 'mobile.twitter.com'],
    loginHosts: GOOGLE_AND_APPLE_LOGIN_HOSTS,
    shortLinkHosts: [],
    outboundRedirectHosts: ['t.co'],
    appHandOffHosts: ['m.x.com'],
    dataDomains: ['x.com', 'twitter.com'],
  },
  reddit: {
    name: 'Reddit',
    homeUrl: 'https://www.reddit.com/',
    messagesUrl: 'https://www.reddit.com/chat',
    siteHosts: [
      'www.reddit.com',
      'reddit.com',
      'm.reddit.com',
      'i.reddit.com',
      'old.reddit.com',
      'chat.reddit.com',
    ],
    loginHosts: GOOGLE_AND_APPLE_LOGIN_HOSTS,
    shortLinkHosts: ['redd.it'],
    outboundRedirectHosts: [],
    appHandOffHosts: ['applink.reddit.com', 'reddit.onelink.me'],
    dataDomains: ['reddit.com'],
  },
  tiktok: {
    name: 'TikTok',
    homeUrl: 'https://www.tiktok.com/',
    messagesUrl: 'https://www.tiktok.com/inbox',
    siteHosts: ['www.tiktok.com', 'tiktok.com', 'm.tiktok.com'],
    loginHosts: GOOGLE_AND_APPLE_LOGIN_HOSTS,
    shortLinkHosts: ['vm.tiktok.com', 'vt.tiktok.com'],
    outboundRedirectHosts: [],
    appHandOffHosts: ['www.tiktokv.com'],
    dataDomains: ['tiktok.com', 'tiktokv.com'],
  },
  facebook: {
    name: 'Facebook',
    homeUrl: 'https://m.facebook.com/',
    messagesUrl: 'https://m.facebook.com/messages/',
    siteHosts: [...FACEBOOK_HOSTS, 'web.facebook.com', 'touch.facebook.com'],
    loginHosts: ['accountscenter.facebook.com'],
    shortLinkHosts: ['fb.watch', 'fb.me'],
    outboundRedirectHosts: ['l.facebook.com', 'lm.facebook.com'],
    appHandOffHosts: ['m.me', 'messenger.com', 'www.messenger.com'],
    dataDomains: ['facebook.com', 'messenger.com'],
  },
};
