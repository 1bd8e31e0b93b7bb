export const INSIGHTS_TABLES = `
  CREATE TABLE calm_days (
    local_date TEXT PRIMARY KEY,
    calm INTEGER NOT NULL DEFAULT 1,
    focus_minutes INTEGER NOT NULL DEFAULT 0,
    completed_focus_count INTEGER NOT NULL DEFAULT 0,
    borrow_count INTEGER NOT NULL DEFAULT 0,
    limit_breaches INTEGER NOT NULL DEFAULT 0,
    had_active_rules INTEGER NOT NULL,
    is_stale INTEGER NOT NULL DEFAULT 1
  ) STRICT;
  CREATE INDEX calm_days_non_calm ON calm_days (local_date) WHERE calm = 0;
  CREATE INDEX calm_days_stale ON calm_days (local_date) WHERE is_stale = 1;

  CREATE TABLE check_ins (
    id TEXT PRIMARY KEY,
    week_start TEXT NOT NULL UNIQUE CHECK (strftime('%w', week_start) IS '1'),
    mood INTEGER NOT NULL CHECK (mood BETWEEN 1 AND 5),
    note TEXT NOT NULL,
    changes TEXT NOT NULL,
    created_at INTEGER NOT NULL
  ) STRICT;
`;
