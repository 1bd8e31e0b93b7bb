import type { DateRange } from '../domain/insights/calendar';
import type { CalmDay } from '../types/insights';
import type { LocalDate } from '../types/time';
import type { SqlExecutor } from './SqlDriver';

type CalmDayRow = Omit<CalmDay, 'calm' | 'hadActiveRules'> & { calm: number; hadActiveRules: number };

/** Every date in the range has a row. */
export async function readRecordedRange(sql: SqlExecutor): Promise<DateRange | null> {
  // SQLite reads min or max from the end of an index only when it is the query's single aggregate.
  const [range] = await sql.queryRows<DateRange | { firstDate: null }>(
    `SELECT (SELECT min(local_date) FROM calm_days) AS firstDate,
       (SELECT max(local_date) FROM calm_days) AS lastDate`,
  );
  return range?.firstDate ? range : null;
}

/** The earliest date whose totals need recomputing. */
export async function readFirstStaleDate(sql: SqlExecutor): Promise<LocalDate | null> {
  const [row] = await sql.queryRows<{ date: LocalDate | null }>(
    'SELECT min(local_date) AS date FROM calm_days WHERE is_stale = 1',
  );
  return row?.date ?? null;
}

export async function listCalmDays(sql: SqlExecutor, { firstDate, lastDate }: DateRange): Promise<CalmDay[]> {
  const rows = await sql.queryRows<CalmDayRow>(
    `SELECT local_date AS date, calm, focus_minutes AS focusMinutes, borrow_count AS borrowCount,
       completed_focus_count AS completedFocusCount, limit_breaches AS limitBreaches,
       had_active_rules AS hadActiveRules
     FROM calm_days WHERE local_date BETWEEN ? AND ? ORDER BY local_date`,
    [firstDate, lastDate],
  );
  return rows.map(row => ({ ...row, calm: row.calm === 1, hadActiveRules: row.hadActiveRules === 1 }));
}

/** Up to two dates, newest first: `today` may be one, and ends the streak only after midnight. */
export async function listLatestNonCalmDates(sql: SqlExecutor, today: LocalDate): Promise<LocalDate[]> {
  const rows = await sql.queryRows<{ date: LocalDate }>(
    'SELECT local_date AS date FROM calm_days WHERE calm = 0 AND local_date <= ? ORDER BY 1 DESC LIMIT 2',
    [today],
  );
  return rows.map(row => row.date);
}

/** The longest streak that a non-calm date up to `today` has ended. */
export async function readLongestEndedStreak(sql: SqlExecutor, today: LocalDate): Promise<number> {
  // The unary plus keeps SQLite on calm_days_by_streak, where the first match is the result.
  const [row] = await sql.queryRows<{ dayCount: number }>(
    'SELECT preceding_streak AS dayCount FROM calm_days WHERE calm = 0 AND +local_date <= ? ORDER BY 1 DESC LIMIT 1',
    [today],
  );
  return row?.dayCount ?? 0;
}

/** Stores, on each non-calm row from `firstDate` on, the number of calm days directly before it. */
export function updatePrecedingStreaks(sql: SqlExecutor, firstDate: LocalDate): Promise<void> {
  return sql.execute(
    `UPDATE calm_days AS day SET preceding_streak = julianday(local_date) - coalesce(
       julianday((SELECT max(local_date) FROM calm_days WHERE calm = 0 AND local_date < day.local_date)) + 1,
       julianday((SELECT min(local_date) FROM calm_days))
     )
     WHERE calm = 0 AND local_date >= ?`,
    [firstDate],
  );
}

/** Sets `hadActiveRules`. A date without a row gets one, marked stale. */
export function upsertRuleActivity(
  sql: SqlExecutor,
  days: Pick<CalmDay, 'date' | 'hadActiveRules'>[],
): Promise<void> {
  // The WHERE clause resolves SQLite's ambiguity between a join's ON and the upsert's.
  return sql.execute(
    `INSERT INTO calm_days (local_date, had_active_rules)
     SELECT value ->> 'date', value ->> 'hadActiveRules' FROM json_each(?) WHERE TRUE
     ON CONFLICT (local_date) DO UPDATE SET had_active_rules = excluded.had_active_rules`,
    [JSON.stringify(days)],
  );
}

export function markRulesActive(sql: SqlExecutor, date: LocalDate): Promise<void> {
  return sql.execute(
    'UPDATE calm_days SET had_active_rules = 1 WHERE local_date = ? AND had_active_rules = 0',
    [date],
  );
}

/** Also clears the stale mark. A date without a row is skipped. */
export function updateDayTotals(sql: SqlExecutor, days: Omit<CalmDay, 'hadActiveRules'>[]): Promise<void> {
  return sql.execute(
    `UPDATE calm_days SET is_stale = 0, calm = value ->> 'calm', focus_minutes = value ->> 'focusMinutes',
       completed_focus_count = value ->> 'completedFocusCount', borrow_count = value ->> 'borrowCount',
       limit_breaches = value ->> 'limitBreaches'
     FROM json_each(?) WHERE local_date = value ->> 'date'`,
    [JSON.stringify(days)],
  );
}
