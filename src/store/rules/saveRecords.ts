import isEqual from 'fast-deep-equal';
import { writeProtectionRecords } from '../../database/protectionRecords';
import type { SqlExecutor } from '../../database/SqlDriver';
import { settleTimers } from '../../domain/rules/settleTimers';
import type { ProtectionRecords, ProtectionState } from '../../types/protection';
import type { LocalDate } from '../../types/time';
import { findChangedItems } from '../../utils/findChangedItems';
import type { StoreContext } from '../types';
import { protectionHistoryChanged, protectionRecordsChanged } from './events';
import { selectProtectionState } from './selectors';

export type RecordsUpdate = (state: ProtectionState, now: number) => Partial<ProtectionRecords>;

/** A write to history rows that are not in memory. */
export interface HistoryWrite {
  dates: LocalDate[];
  execute(sql: SqlExecutor): Promise<void>;
}

/** A value that is equal to the current one keeps its identity, so that its subscribers do not render. */
function mergeChanges(state: ProtectionState, changes: Partial<ProtectionRecords>): ProtectionState {
  const changedEntries = Object.entries(changes).filter(
    ([key, value]) => !isEqual(state[key as keyof ProtectionRecords], value),
  );
  return changedEntries.length > 0 ? { ...state, ...Object.fromEntries(changedEntries) } : state;
}

function getChangedDates(previous: ProtectionRecords, next: ProtectionRecords): LocalDate[] {
  const listHistory = (records: ProtectionRecords) => [records.latestSession, ...records.recentGrants];
  return findChangedItems(listHistory(previous), listHistory(next)).flatMap(item => item?.localDate ?? []);
}

/**
 * Saves `update` in one transaction and then updates the slices. Timers are settled before it, so that it
 * never sees a finished session as running, and after it, so that it revokes any grant that it overrides.
 */
export async function saveRecords(
  { database, dispatch, getState, services }: StoreContext,
  update: RecordsUpdate,
  historyWrite?: HistoryWrite,
): Promise<void> {
  const now = services.clock.now();
  const previous = selectProtectionState(getState());
  const settled = settleTimers(previous, now);
  const next = settleTimers(mergeChanges(settled, update(settled, now)), now);

  await database.runTransaction(async sql => {
    await writeProtectionRecords(sql, previous, settled);
    await writeProtectionRecords(sql, settled, next);
    await historyWrite?.execute(sql);
  });

  if (next !== previous) {
    dispatch(protectionRecordsChanged(next));
  }
  const dates = new Set([
    ...getChangedDates(previous, settled),
    ...getChangedDates(settled, next),
    ...(historyWrite?.dates ?? []),
  ]);
  if (dates.size > 0) {
    dispatch(protectionHistoryChanged([...dates]));
  }
}
