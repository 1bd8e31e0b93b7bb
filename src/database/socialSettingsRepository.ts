import type { SocialSettings } from '../types/social';
import type { SqlExecutor } from './SqlDriver';

/** A platform has a row only once the user has changed one of its settings. */
export async function listSocialSettings(sql: SqlExecutor): Promise<SocialSettings[]> {
  const rows = await sql.queryRows<Omit<SocialSettings, 'filters'> & { filters: string }>(
    `SELECT platform, filters, open_mode AS openMode, launch_delay_seconds AS launchDelaySeconds
     FROM social_settings`,
  );
  return rows.map(row => ({ ...row, filters: JSON.parse(row.filters) }));
}

export function saveSocialSettings(sql: SqlExecutor, settings: SocialSettings): Promise<void> {
  return sql.execute(
    `INSERT OR REPLACE INTO social_settings (platform, filters, open_mode, launch_delay_seconds)
     VALUES (?, ?, ?, ?)`,
    [settings.platform, JSON.stringify(settings.filters), settings.openMode, settings.launchDelaySeconds],
  );
}
