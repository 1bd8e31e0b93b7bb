import type { LocalDate } from '../types/time';
import type { SqlExecutor } from './SqlDriver';

interface PauseOutcome {
  id: string;
  localDate: LocalDate;
  backedOut: boolean;
}

export interface PauseCounts {
  pauseCount: number;
  backOutCount: number;
}

export function insertPauseOutcome(sql: SqlExecutor, outcome: PauseOutcome): Promise<void> {
  return sql.execute('INSERT OR IGNORE INTO pause_outcomes (id, local_date, backed_out) VALUES (?, ?, ?)', [
    outcome.id,
    outcome.localDate,
    Number(outcome.backedOut),
  ]);
}

/** Both dates are inclusive. */
export async function countPauses(
  sql: SqlExecutor,
  firstDate: LocalDate,
  lastDate: LocalDate,
): Promise<PauseCounts> {
  const [counts] = await sql.queryRows<PauseCounts>(
    `SELECT count(*) AS pauseCount, coalesce(sum(backed_out), 0) AS backOutCount
     FROM pause_outcomes WHERE local_date BETWEEN ? AND ?`,
    [firstDate, lastDate],
  );
  return counts ?? { pauseCount: 0, backOutCount: 0 };
}
