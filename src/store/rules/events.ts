import { createAction } from '@reduxjs/toolkit';
import type { ProtectionRecords } from '../../types/protection';
import type { LocalDate } from '../../types/time';

/** One event for the rules, focus and borrow slices, so that a transaction reaches them all at once. */
export const protectionRecordsChanged = createAction<ProtectionRecords>('protection/recordsChanged');

/** Follows every committed write to a Focus session, a grant or a breach, with the `localDate` of each. */
export const protectionHistoryChanged = createAction<LocalDate[]>('protection/historyChanged');
