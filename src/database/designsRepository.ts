import type { Design } from '../types/launcher';
import type { SqlExecutor } from './SqlDriver';

type DesignRow = Omit<Design, 'showsDate' | 'entryIds'> & { showsDate: number; entryIds: string };

/** Oldest first. */
export async function listDesigns(sql: SqlExecutor): Promise<Design[]> {
  const rows = await sql.queryRows<DesignRow>(
    `SELECT id, name, font_name AS fontName, font_size AS fontSize, spacing, alignment, text_color AS textColor,
       background_color AS backgroundColor, shows_date AS showsDate, updated_at AS updatedAt,
       (SELECT json_group_array(entry_id) FROM design_entries WHERE design_id = designs.id) AS entryIds
     FROM designs ORDER BY rowid`,
  );
  return rows.map(row => ({ ...row, showsDate: row.showsDate === 1, entryIds: JSON.parse(row.entryIds) }));
}

export async function upsertDesign(sql: SqlExecutor, design: Design): Promise<void> {
  const { id, name, fontName, fontSize, spacing, alignment, textColor, backgroundColor, updatedAt } = design;
  const showsDate = Number(design.showsDate);
  await sql.execute(
    `INSERT INTO designs
       (id, name, font_name, font_size, spacing, alignment, text_color, background_color, shows_date, updated_at)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10)
     ON CONFLICT (id) DO UPDATE SET
       name = ?2, font_name = ?3, font_size = ?4, spacing = ?5, alignment = ?6, text_color = ?7,
       background_color = ?8, shows_date = ?9, updated_at = ?10`,
    [id, name, fontName, fontSize, spacing, alignment, textColor, backgroundColor, showsDate, updatedAt],
  );
  await sql.execute('DELETE FROM design_entries WHERE design_id = ?', [id]);
  await sql.execute('INSERT INTO design_entries (design_id, entry_id) SELECT ?, value FROM json_each(?)', [
    id,
    JSON.stringify(design.entryIds),
  ]);
}

export function deleteDesignsExcept(sql: SqlExecutor, keptIds: string[]): Promise<void> {
  return sql.execute('DELETE FROM designs WHERE id NOT IN (SELECT value FROM json_each(?))', [
    JSON.stringify(keptIds),
  ]);
}
