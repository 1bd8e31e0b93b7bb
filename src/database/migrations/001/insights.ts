/**
 * Marks a record's date stale in the transaction that changes the record, so that a crash before the
 * recomputation loses nothing. A date without a row needs no mark: new rows start stale.
 */
function buildStaleTriggers(table: string): string {
  const buildTrigger = (event: string, dates: string) => `
    CREATE TRIGGER ${table}_after_${event} AFTER ${event} ON ${table} BEGIN
      UPDATE calm_days SET is_stale = 1 WHERE local_date IN (${dates});
    END;`;
  return (
    buildTrigger('insert', 'NEW.local_date') +
    buildTrigger('update', 'OLD.local_date, NEW.local_date') +
    buildTrigger('delete', 'OLD.local_date')
  );
}

export const INSIGHTS_TABLES = `
  CREATE TABLE calm_days (
    local_date TEXT PRIMARY KEY,
    calm INTEGER NOT NULL DEFAULT 1,
    focus_minutes INTEGER NOT NULL DEFAULT 0,
    completed_focus_count INTEGER NOT NULL DEFAULT 0,
    borrow_count INTEGER NOT NULL DEFAULT 0,
    limit_breaches INTEGER NOT NULL DEFAULT 0,
    preceding_streak INTEGER NOT NULL DEFAULT 0,
    had_active_rules INTEGER NOT NULL,
    is_stale INTEGER NOT NULL DEFAULT 1
  ) STRICT;
  CREATE INDEX calm_days_non_calm ON calm_days (local_date) WHERE calm = 0;
  CREATE INDEX calm_days_by_streak ON calm_days (preceding_streak) WHERE calm = 0;
  CREATE INDEX calm_days_stale ON calm_days (local_date) WHERE is_stale = 1;
  ${['focus_sessions', 'borrow_grants', 'breaches'].map(buildStaleTriggers).join('')}

  CREATE TABLE check_ins (
    id TEXT PRIMARY KEY,
    week_start TEXT NOT NULL UNIQUE CHECK (strftime('%w', week_start) IS '1'),
    mood INTEGER NOT NULL CHECK (mood BETWEEN 1 AND 5),
    note TEXT NOT NULL,
    changes TEXT NOT NULL,
    created_at INTEGER NOT NULL
  ) STRICT;
`;
