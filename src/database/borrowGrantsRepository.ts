import type { BorrowGrant } from '../types/borrow';
import type { LocalDate } from '../types/time';
import type { SqlExecutor } from './SqlDriver';
import { upsertRow } from './upsertRow';

const SELECT_GRANTS = `SELECT id, app_token AS appToken, started_at AS startedAt, local_date AS localDate,
  ends_at AS endsAt, state FROM borrow_grants`;

/** Newest first, by insertion order, which a change of the clock does not affect. */
export function listRecentBorrowGrants(sql: SqlExecutor, maxCount: number): Promise<BorrowGrant[]> {
  return sql.queryRows(`${SELECT_GRANTS} ORDER BY rowid DESC LIMIT ?`, [maxCount]);
}

/** Both dates are inclusive. */
export function listBorrowGrants(
  sql: SqlExecutor,
  firstDate: LocalDate,
  lastDate: LocalDate,
): Promise<BorrowGrant[]> {
  return sql.queryRows(`${SELECT_GRANTS} WHERE local_date BETWEEN ? AND ? ORDER BY started_at`, [
    firstDate,
    lastDate,
  ]);
}

export function upsertBorrowGrant(sql: SqlExecutor, grant: BorrowGrant): Promise<void> {
  return upsertRow(sql, 'borrow_grants', {
    id: grant.id,
    app_token: grant.appToken,
    started_at: grant.startedAt,
    local_date: grant.localDate,
    ends_at: grant.endsAt,
    state: grant.state,
  });
}

export function deleteBorrowGrant(sql: SqlExecutor, id: string): Promise<void> {
  return sql.execute('DELETE FROM borrow_grants WHERE id = ?', [id]);
}
