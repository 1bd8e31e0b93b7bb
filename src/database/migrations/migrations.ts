import { APP_TABLES } from './001/app';
import { FEEDBACK_TABLES } from './001/feedback';
import { INSIGHTS_TABLES } from './001/insights';
import { LAUNCHER_TABLES } from './001/launcher';
import { PROTECTION_TABLES } from './001/protection';
import { SOCIAL_TABLES } from './001/social';

/** The script at index `n` takes `user_version` from `n` to `n + 1`. Never edit a released script. */
export const MIGRATIONS: string[] = [
  APP_TABLES + LAUNCHER_TABLES + PROTECTION_TABLES + SOCIAL_TABLES + INSIGHTS_TABLES + FEEDBACK_TABLES,
];
