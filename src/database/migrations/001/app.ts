export const APP_TABLES = `
  CREATE TABLE app_values (
    key TEXT PRIMARY KEY,
    json TEXT NOT NULL
  ) STRICT;

  CREATE TABLE pause_outcomes (
    id TEXT PRIMARY KEY,
    local_date TEXT NOT NULL,
    backed_out INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX pause_outcomes_by_date ON pause_outcomes (local_date);
`;
