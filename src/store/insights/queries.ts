import { listCalmDays } from '../../database/calmDaysRepository';
import { listCheckIns, readCheckIn } from '../../database/checkInsRepository';
import { readDayRecords } from '../../database/dayRecords';
import { countPauses, type PauseCounts } from '../../database/pauseOutcomesRepository';
import type { SqlExecutor } from '../../database/SqlDriver';
import { getMonthRange, getWeekRange } from '../../domain/insights/calendar';
import type { CalmDay, DayRecords } from '../../types/insights';
import type { LocalDate } from '../../types/time';
import type { AppThunk } from '../types';

export type Query<Argument, Result> = (argument: Argument) => AppThunk<Promise<Result>>;

export interface DayDetails {
  date: LocalDate;
  records: DayRecords;
  hadActiveRules: boolean;
}

interface WeekRecords extends PauseCounts {
  weekStart: LocalDate;
  days: CalmDay[];
}

function defineQuery<Argument, Result>(
  read: (sql: SqlExecutor, argument: Argument) => Promise<Result>,
): Query<Argument, Result> {
  return argument =>
    (_dispatch, _getState, { database }) =>
      database.runTransaction(sql => read(sql, argument));
}

export const queryMonth = defineQuery((sql, monthStart: LocalDate) =>
  listCalmDays(sql, getMonthRange(monthStart)),
);

export const queryWeek = defineQuery(async (sql, weekStart: LocalDate): Promise<WeekRecords> => {
  const range = getWeekRange(weekStart);
  return {
    weekStart,
    days: await listCalmDays(sql, range),
    ...(await countPauses(sql, range.firstDate, range.lastDate)),
  };
});

export const queryDay = defineQuery(async (sql, date: LocalDate): Promise<DayDetails> => {
  const range = { firstDate: date, lastDate: date };
  const [day] = await listCalmDays(sql, range);
  return { date, records: await readDayRecords(sql, range), hadActiveRules: day?.hadActiveRules ?? false };
});

export const queryCheckIn = defineQuery(readCheckIn);
export const queryCheckIns = defineQuery(listCheckIns);
