import type { FocusSession } from '../types/focus';
import type { LocalDate } from '../types/time';
import type { SqlExecutor, SqlValue } from './SqlDriver';
import { upsertRow } from './upsertRow';

async function querySessions(sql: SqlExecutor, clause: string, values?: SqlValue[]): Promise<FocusSession[]> {
  const rows = await sql.queryRows<Omit<FocusSession, 'blocking'> & { blocking: number }>(
    `SELECT id, label, planned_minutes AS plannedMinutes, state, blocking, started_at AS startedAt,
       local_date AS localDate, ends_at AS endsAt, paused_at AS pausedAt, ended_at AS endedAt,
       focused_minutes AS focusedMinutes
     FROM focus_sessions ${clause}`,
    values,
  );
  return rows.map(row => ({ ...row, blocking: row.blocking === 1 }));
}

/** By insertion order, which a change of the clock does not affect. */
export async function readLatestFocusSession(sql: SqlExecutor): Promise<FocusSession | null> {
  const [session] = await querySessions(sql, 'ORDER BY rowid DESC LIMIT 1');
  return session ?? null;
}

/** Both dates are inclusive. An open session is included. */
export function listFocusSessions(
  sql: SqlExecutor,
  firstDate: LocalDate,
  lastDate: LocalDate,
): Promise<FocusSession[]> {
  return querySessions(sql, 'WHERE local_date BETWEEN ? AND ? ORDER BY started_at', [firstDate, lastDate]);
}

export function upsertFocusSession(sql: SqlExecutor, session: FocusSession): Promise<void> {
  return upsertRow(sql, 'focus_sessions', {
    id: session.id,
    label: session.label,
    planned_minutes: session.plannedMinutes,
    state: session.state,
    blocking: Number(session.blocking),
    started_at: session.startedAt,
    local_date: session.localDate,
    ends_at: session.endsAt,
    paused_at: session.pausedAt,
    ended_at: session.endedAt,
    focused_minutes: session.focusedMinutes,
  });
}
