import type { DailyLimit, TimeBlock } from '../types/rules';
import type { SqlExecutor } from './SqlDriver';
import { upsertRow } from './upsertRow';

type RuleRow = ReturnType<typeof encodeRule>;
type TimeBlockRow = RuleRow & { days_json: string; start_minute: number; end_minute: number };
type DailyLimitRow = RuleRow & { minutes: number; selection_revision: number; dismissed_date: string | null };

function encodeRule(rule: TimeBlock | DailyLimit) {
  return {
    id: rule.id,
    name: rule.name,
    selection_json: JSON.stringify(rule.selection),
    is_selection_void: Number(rule.isSelectionVoid),
    blocked_platforms_json: JSON.stringify(rule.blockedPlatforms),
    enabled: Number(rule.enabled),
  };
}

function decodeRule(row: RuleRow) {
  return {
    id: row.id,
    name: row.name,
    selection: JSON.parse(row.selection_json),
    isSelectionVoid: row.is_selection_void === 1,
    blockedPlatforms: JSON.parse(row.blocked_platforms_json),
    enabled: row.enabled === 1,
  };
}

export async function listTimeBlocks(sql: SqlExecutor): Promise<TimeBlock[]> {
  const rows = await sql.queryRows<TimeBlockRow>('SELECT * FROM time_blocks ORDER BY rowid');
  return rows.map(row => ({
    ...decodeRule(row),
    days: JSON.parse(row.days_json),
    startMinute: row.start_minute,
    endMinute: row.end_minute,
  }));
}

export async function listDailyLimits(sql: SqlExecutor): Promise<DailyLimit[]> {
  const rows = await sql.queryRows<DailyLimitRow>('SELECT * FROM daily_limits ORDER BY rowid');
  return rows.map(row => ({
    ...decodeRule(row),
    minutes: row.minutes,
    selectionRevision: row.selection_revision,
    dismissedDate: row.dismissed_date,
  }));
}

export function upsertTimeBlock(sql: SqlExecutor, block: TimeBlock): Promise<void> {
  return upsertRow(sql, 'time_blocks', {
    ...encodeRule(block),
    days_json: JSON.stringify(block.days),
    start_minute: block.startMinute,
    end_minute: block.endMinute,
  });
}

export function upsertDailyLimit(sql: SqlExecutor, limit: DailyLimit): Promise<void> {
  return upsertRow(sql, 'daily_limits', {
    ...encodeRule(limit),
    minutes: limit.minutes,
    selection_revision: limit.selectionRevision,
    dismissed_date: limit.dismissedDate,
  });
}

export async function deleteRuleRow(sql: SqlExecutor, id: string): Promise<void> {
  await sql.execute('DELETE FROM time_blocks WHERE id = ?', [id]);
  await sql.execute('DELETE FROM daily_limits WHERE id = ?', [id]);
}
