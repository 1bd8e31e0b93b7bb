import type { LauncherEntry } from '../types/launcher';
import type { SqlExecutor } from './SqlDriver';

export async function listEntries(sql: SqlExecutor): Promise<LauncherEntry[]> {
  const rows = await sql.queryRows<Omit<LauncherEntry, 'needsSetup'> & { needsSetup: number }>(
    `SELECT id, label, target_type AS targetType, target, position, needs_setup AS needsSetup,
       launch_delay_seconds AS launchDelaySeconds, created_at AS createdAt
     FROM launcher_entries ORDER BY position`,
  );
  return rows.map(row => ({ ...row, needsSetup: row.needsSetup === 1 }));
}

export function upsertEntry(sql: SqlExecutor, entry: LauncherEntry): Promise<void> {
  const { id, label, targetType, target, position, needsSetup, launchDelaySeconds, createdAt } = entry;
  return sql.execute(
    `INSERT INTO launcher_entries
       (id, label, target_type, target, position, needs_setup, launch_delay_seconds, created_at)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8)
     ON CONFLICT (id) DO UPDATE SET
       label = ?2, target_type = ?3, target = ?4, position = ?5, needs_setup = ?6, launch_delay_seconds = ?7`,
    [id, label, targetType, target, position, Number(needsSetup), launchDelaySeconds, createdAt],
  );
}

export function deleteEntriesExcept(sql: SqlExecutor, keptIds: string[]): Promise<void> {
  return sql.execute('DELETE FROM launcher_entries WHERE id NOT IN (SELECT value FROM json_each(?))', [
    JSON.stringify(keptIds),
  ]);
}
