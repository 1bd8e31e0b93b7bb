export const LAUNCHER_TABLES = `
  CREATE TABLE launcher_entries (
    id TEXT PRIMARY KEY,
    label TEXT NOT NULL CHECK (label <> ''),
    target_type TEXT NOT NULL CHECK (target_type IN ('catalogApp', 'customScheme', 'shortcut')),
    target TEXT NOT NULL CHECK (target <> ''),
    position INTEGER NOT NULL,
    needs_setup INTEGER NOT NULL CHECK (needs_setup IN (0, 1)),
    launch_delay_seconds INTEGER NOT NULL
      CHECK (launch_delay_seconds = 0 OR launch_delay_seconds BETWEEN 3 AND 30),
    created_at INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE designs (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    font_name TEXT NOT NULL,
    font_size INTEGER NOT NULL CHECK (font_size BETWEEN 12 AND 32),
    spacing INTEGER NOT NULL CHECK (spacing BETWEEN 0 AND 24),
    alignment TEXT NOT NULL CHECK (alignment IN ('left', 'center', 'right')),
    text_color TEXT NOT NULL CHECK (text_color GLOB '#??????'),
    background_color TEXT NOT NULL CHECK (background_color GLOB '#??????'),
    shows_date INTEGER NOT NULL CHECK (shows_date IN (0, 1)),
    updated_at INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE design_entries (
    design_id TEXT NOT NULL REFERENCES designs (id) ON DELETE CASCADE,
    entry_id TEXT NOT NULL REFERENCES launcher_entries (id) ON DELETE CASCADE,
    PRIMARY KEY (design_id, entry_id)
  ) STRICT;
`;
