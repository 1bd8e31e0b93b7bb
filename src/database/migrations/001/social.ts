export const SOCIAL_TABLES = `
  CREATE TABLE social_settings (
    platform TEXT PRIMARY KEY
      CHECK (platform IN ('instagram', 'youtube', 'x', 'reddit', 'tiktok', 'facebook')),
    filters TEXT NOT NULL CHECK (json_valid(filters)),
    open_mode TEXT CHECK (open_mode IN ('inApp', 'native')),
    launch_delay_seconds INTEGER NOT NULL
      CHECK (launch_delay_seconds = 0 OR launch_delay_seconds BETWEEN 3 AND 30)
  ) STRICT;
`;
