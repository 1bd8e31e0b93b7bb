import type { Selection, ShieldSet } from '../../../src/types/screenTime';

const MAX_TOKEN_COUNT = 50;

export const CATEGORY_TOKENS_BY_APP: Record<string, string> = {
  'app:Instagram': 'category:Social',
  'app:TikTok': 'category:Social',
  'app:Reddit': 'category:Social',
  'app:X': 'category:Social',
  'app:Facebook': 'category:Social',
  'app:Messages': 'category:Social',
  'app:YouTube': 'category:Entertainment',
  'app:Netflix': 'category:Entertainment',
  'app:Chess': 'category:Games',
  'app:Maps': 'category:Travel',
  'app:Shortcuts': 'category:Productivity',
  'app:Quietline': 'category:Productivity',
};

export const DEFAULT_PICKER_SELECTION: Selection = {
  applicationTokens: ['app:Instagram', 'app:TikTok', 'app:YouTube'],
  categoryTokens: [],
};

/** "Instagram" for `app:Instagram`. */
export function getTokenName(token: string): string {
  return token.slice(token.indexOf(':') + 1);
}

/** Interprets `shieldSet` as iOS does: a setting with more than 50 tokens shields nothing. */
export function isAppShielded(shieldSet: ShieldSet, appToken: string, voidTokens: string[]): boolean {
  const { applicationTokens, categoryTokens, exceptionTokens, shieldsAllCategories } = shieldSet;
  const containsToken = (tokens: string[], token = '') =>
    tokens.includes(token) && !voidTokens.includes(token);
  const isShieldedSingly =
    applicationTokens.length <= MAX_TOKEN_COUNT && containsToken(applicationTokens, appToken);
  const isShieldedByCategory =
    Math.max(categoryTokens.length, exceptionTokens.length) <= MAX_TOKEN_COUNT &&
    (shieldsAllCategories || containsToken(categoryTokens, CATEGORY_TOKENS_BY_APP[appToken])) &&
    !containsToken(exceptionTokens, appToken);
  return isShieldedSingly || isShieldedByCategory;
}
