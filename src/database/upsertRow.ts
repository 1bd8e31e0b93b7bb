import type { SqlExecutor, SqlValue } from './SqlDriver';

/** Inserts `row`, or updates the row with its `id`. An update keeps the rowid, and so the insertion order. */
export function upsertRow(sql: SqlExecutor, table: string, row: Record<string, SqlValue>): Promise<void> {
  const columns = Object.keys(row);
  return sql.execute(
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})
     ON CONFLICT (id) DO UPDATE SET ${columns.map(column => `${column} = excluded.${column}`).join(', ')}`,
    Object.values(row),
  );
}
