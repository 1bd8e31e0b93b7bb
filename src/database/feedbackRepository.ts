import type { Feedback } from '../types/feedback';
import type { SqlExecutor } from './SqlDriver';

export type FeedbackStatusChange = Pick<Feedback, 'id' | 'status' | 'sentAt'>;

/** Newest first, by insertion order, which a change of the clock does not affect. */
export async function listFeedback(sql: SqlExecutor): Promise<Feedback[]> {
  const rows = await sql.queryRows<Omit<Feedback, 'includeLogs'> & { includeLogs: number }>(
    `SELECT id, message, include_logs AS includeLogs, status, created_at AS createdAt, sent_at AS sentAt
     FROM feedback ORDER BY rowid DESC`,
  );
  return rows.map(row => ({ ...row, includeLogs: row.includeLogs === 1 }));
}

export async function readFeedbackLogs(sql: SqlExecutor, id: string): Promise<string | null> {
  const [row] = await sql.queryRows<{ logs: string | null }>('SELECT logs FROM feedback WHERE id = ?', [id]);
  return row?.logs ?? null;
}

export function insertFeedback(sql: SqlExecutor, feedback: Feedback, logs: string | null): Promise<void> {
  const { id, message, includeLogs, status, createdAt } = feedback;
  return sql.execute(
    'INSERT INTO feedback (id, message, include_logs, status, created_at, logs) VALUES (?, ?, ?, ?, ?, ?)',
    [id, message, Number(includeLogs), status, createdAt, logs],
  );
}

/** The status `sent` also drops the stored logs. */
export function updateFeedbackStatus(sql: SqlExecutor, change: FeedbackStatusChange): Promise<void> {
  return sql.execute(
    "UPDATE feedback SET status = ?1, sent_at = ?2, logs = iif(?1 = 'sent', NULL, logs) WHERE id = ?3",
    [change.status, change.sentAt, change.id],
  );
}
