import type { Platform } from '../../types/filters';

const PASSWORD_LIMIT = 'Sign in with a password, as Google’s button may not work here.';
const NOTIFICATION_LIMIT = 'The website sends no notifications.';

/** What each website itself restricts in an in-app browser, in the user's words. */
export const SITE_LIMITS: Record<Platform, string[]> = {
  instagram: ['Sign in with your Instagram password.', NOTIFICATION_LIMIT],
  youtube: ['Google may refuse sign-in here, but videos play without it.', NOTIFICATION_LIMIT],
  x: [PASSWORD_LIMIT, NOTIFICATION_LIMIT],
  reddit: [PASSWORD_LIMIT, 'Signed out, Reddit may ask for its app.', NOTIFICATION_LIMIT],
  tiktok: [PASSWORD_LIMIT, 'Search needs an account.', NOTIFICATION_LIMIT],
  facebook: [
    'Facebook often refuses chats outside Messenger.',
    'Sign in with your password.',
    NOTIFICATION_LIMIT,
  ],
};
