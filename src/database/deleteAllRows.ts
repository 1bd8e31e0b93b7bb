import type { SqlExecutor } from './SqlDriver';

/** Empties every table in the schema, so that a new table needs no change here. Requires a transaction. */
export async function deleteAllRows(sql: SqlExecutor): Promise<void> {
  const tables = await sql.queryRows<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
  );
  // Deferring the checks makes the order of the tables irrelevant; secure_delete overwrites the freed pages.
  await sql.executeScript('PRAGMA defer_foreign_keys = ON; PRAGMA secure_delete = ON');
  for (const { name } of tables) {
    await sql.executeScript(`DELETE FROM "${name}"`);
  }
}
