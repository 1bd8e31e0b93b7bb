import type { CheckIn } from '../types/insights';
import type { LocalDate } from '../types/time';
import type { SqlExecutor, SqlValue } from './SqlDriver';

async function queryCheckIns(sql: SqlExecutor, clauses: string, parameters: SqlValue[]): Promise<CheckIn[]> {
  const rows = await sql.queryRows<Omit<CheckIn, 'changes'> & { changes: string }>(
    `SELECT id, week_start AS weekStart, mood, note, changes, created_at AS createdAt
     FROM check_ins ${clauses}`,
    parameters,
  );
  return rows.map(row => ({ ...row, changes: JSON.parse(row.changes) }));
}

/** Newest first. */
export function listCheckIns(sql: SqlExecutor, maxCount: number): Promise<CheckIn[]> {
  return queryCheckIns(sql, 'ORDER BY week_start DESC LIMIT ?', [maxCount]);
}

export async function readCheckIn(sql: SqlExecutor, weekStart: LocalDate): Promise<CheckIn | null> {
  const [checkIn] = await queryCheckIns(sql, 'WHERE week_start = ?', [weekStart]);
  return checkIn ?? null;
}

/** A second check-in for one `weekStart` edits the first, which keeps its `id` and `createdAt`. */
export function upsertCheckIn(sql: SqlExecutor, checkIn: CheckIn): Promise<void> {
  const { id, weekStart, mood, note, changes, createdAt } = checkIn;
  return sql.execute(
    `INSERT INTO check_ins (id, week_start, mood, note, changes, created_at) VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (week_start) DO UPDATE
     SET mood = excluded.mood, note = excluded.note, changes = excluded.changes`,
    [id, weekStart, mood, note, JSON.stringify(changes), createdAt],
  );
}

export function deleteCheckIn(sql: SqlExecutor, weekStart: LocalDate): Promise<void> {
  return sql.execute('DELETE FROM check_ins WHERE week_start = ?', [weekStart]);
}
