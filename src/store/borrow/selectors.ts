import {
  getBorrowableApps,
  getBorrowAvailability,
  getRemainingBorrowCount,
  type BorrowableApp,
  type BorrowAvailability,
} from '../../domain/borrow/borrowAvailability';
import type { BorrowSettings } from '../../types/borrow';
import { selectProtectionState } from '../rules/selectors';
import type { RootState } from '../types';

export const selectBorrowSettings = (state: RootState): BorrowSettings => state.borrow.borrowSettings;

export function selectBorrowAvailability(
  state: RootState,
  now: number,
  timeZone: string,
): BorrowAvailability {
  return getBorrowAvailability(selectProtectionState(state), now, timeZone);
}

/** The items are new objects on every call, so compare results deeply. */
export function selectBorrowableApps(state: RootState, now: number, timeZone: string): BorrowableApp[] {
  return getBorrowableApps(selectProtectionState(state), now, timeZone);
}

export function selectRemainingBorrowCount(state: RootState, now: number, timeZone: string): number {
  return getRemainingBorrowCount(selectProtectionState(state), now, timeZone);
}
