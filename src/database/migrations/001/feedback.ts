export const FEEDBACK_TABLES = `
  CREATE TABLE feedback (
    id TEXT PRIMARY KEY,
    message TEXT NOT NULL,
    include_logs INTEGER NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('queued', 'sent', 'failed')),
    created_at INTEGER NOT NULL,
    sent_at INTEGER,
    logs TEXT
  ) STRICT;
`;
