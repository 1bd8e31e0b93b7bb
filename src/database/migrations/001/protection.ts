export const PROTECTION_TABLES = `
  CREATE TABLE time_blocks (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    days_json TEXT NOT NULL,
    start_minute INTEGER NOT NULL CHECK (start_minute BETWEEN 0 AND 1439),
    end_minute INTEGER NOT NULL CHECK (end_minute BETWEEN 0 AND 1439),
    selection_json TEXT NOT NULL,
    is_selection_void INTEGER NOT NULL,
    blocked_platforms_json TEXT NOT NULL,
    enabled INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE daily_limits (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    minutes INTEGER NOT NULL CHECK (minutes BETWEEN 1 AND 720),
    selection_json TEXT NOT NULL,
    selection_revision INTEGER NOT NULL,
    is_selection_void INTEGER NOT NULL,
    blocked_platforms_json TEXT NOT NULL,
    dismissed_date TEXT,
    enabled INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE breaches (
    local_date TEXT NOT NULL,
    limit_id TEXT NOT NULL,
    limit_name TEXT,
    limit_minutes INTEGER NOT NULL,
    occurred_at INTEGER NOT NULL,
    is_dismissed INTEGER NOT NULL,
    PRIMARY KEY (local_date, limit_id)
  ) STRICT;

  CREATE TABLE focus_sessions (
    id TEXT PRIMARY KEY,
    label TEXT,
    planned_minutes INTEGER NOT NULL CHECK (planned_minutes BETWEEN 5 AND 180),
    state TEXT NOT NULL CHECK (state IN ('running', 'paused', 'completed', 'cancelled')),
    blocking INTEGER NOT NULL,
    started_at INTEGER NOT NULL,
    local_date TEXT NOT NULL,
    ends_at INTEGER NOT NULL,
    paused_at INTEGER,
    ended_at INTEGER,
    focused_minutes INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX focus_sessions_by_date ON focus_sessions (local_date);
  CREATE UNIQUE INDEX one_open_focus_session ON focus_sessions (ended_at IS NULL) WHERE ended_at IS NULL;

  CREATE TABLE borrow_grants (
    id TEXT PRIMARY KEY,
    app_token TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    local_date TEXT NOT NULL,
    ends_at INTEGER NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('active', 'expired', 'revoked'))
  ) STRICT;
  CREATE INDEX borrow_grants_by_date ON borrow_grants (local_date);
  CREATE UNIQUE INDEX one_active_borrow_grant ON borrow_grants (state) WHERE state = 'active';
`;
