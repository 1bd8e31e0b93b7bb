import type { Breach } from '../types/rules';
import type { LocalDate } from '../types/time';
import type { SqlExecutor } from './SqlDriver';

export type BreachKey = Pick<Breach, 'limitId' | 'localDate'>;

/** Both dates are inclusive. Dismissed breaches are included. */
export async function listBreaches(
  sql: SqlExecutor,
  firstDate: LocalDate,
  lastDate: LocalDate,
): Promise<Breach[]> {
  const rows = await sql.queryRows<Omit<Breach, 'isDismissed'> & { isDismissed: number }>(
    `SELECT limit_id AS limitId, local_date AS localDate, limit_name AS limitName,
       limit_minutes AS limitMinutes, occurred_at AS occurredAt, is_dismissed AS isDismissed
     FROM breaches WHERE local_date BETWEEN ? AND ? ORDER BY occurred_at`,
    [firstDate, lastDate],
  );
  return rows.map(row => ({ ...row, isDismissed: row.isDismissed === 1 }));
}

/** Does nothing when the limit already has a breach on that date. */
export function insertBreach(sql: SqlExecutor, breach: Breach): Promise<void> {
  const { limitId, localDate, limitName, limitMinutes, occurredAt, isDismissed } = breach;
  return sql.execute(
    `INSERT INTO breaches (limit_id, local_date, limit_name, limit_minutes, occurred_at, is_dismissed)
     VALUES (?, ?, ?, ?, ?, ?) ON CONFLICT DO NOTHING`,
    [limitId, localDate, limitName, limitMinutes, occurredAt, Number(isDismissed)],
  );
}

export function markBreachDismissed(sql: SqlExecutor, { limitId, localDate }: BreachKey): Promise<void> {
  return sql.execute('UPDATE breaches SET is_dismissed = 1 WHERE limit_id = ? AND local_date = ?', [
    limitId,
    localDate,
  ]);
}
