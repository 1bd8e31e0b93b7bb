import type { SqlExecutor } from './SqlDriver';

/** Reads a single record that needs no table of its own. */
export async function readAppValue<Value>(sql: SqlExecutor, key: string): Promise<Value | null> {
  const [row] = await sql.queryRows<{ json: string }>('SELECT json FROM app_values WHERE key = ?', [key]);
  return row ? JSON.parse(row.json) : null;
}

export function writeAppValue(sql: SqlExecutor, key: string, value: unknown): Promise<void> {
  return sql.execute('INSERT OR REPLACE INTO app_values (key, json) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}

export function deleteAppValue(sql: SqlExecutor, key: string): Promise<void> {
  return sql.execute('DELETE FROM app_values WHERE key = ?', [key]);
}
