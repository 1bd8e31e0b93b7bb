import type { DateRange } from '../domain/insights/calendar';
import type { DayRecords } from '../types/insights';
import { listBorrowGrants } from './borrowGrantsRepository';
import { listBreaches } from './breachesRepository';
import { listFocusSessions } from './focusSessionsRepository';
import type { SqlExecutor } from './SqlDriver';

export async function readDayRecords(
  sql: SqlExecutor,
  { firstDate, lastDate }: DateRange,
): Promise<DayRecords> {
  return {
    sessions: await listFocusSessions(sql, firstDate, lastDate),
    grants: await listBorrowGrants(sql, firstDate, lastDate),
    breaches: await listBreaches(sql, firstDate, lastDate),
  };
}
