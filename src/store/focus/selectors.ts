import {
  getFocusMode,
  getFocusStatus,
  type FocusMode,
  type FocusStatus,
} from '../../domain/focus/focusStatus';
import { getRemainingSeconds } from '../../domain/focus/session';
import type { FocusSession, FocusSettings } from '../../types/focus';
import { selectProtectionState } from '../rules/selectors';
import type { RootState } from '../types';

const FIRST_SESSION_MINUTES = 25;

export const selectFocusSettings = (state: RootState): FocusSettings => state.focus.focusSettings;
export const selectLatestSession = (state: RootState): FocusSession | null => state.focus.latestSession;

export function selectDefaultFocusMinutes(state: RootState): number {
  return selectLatestSession(state)?.plannedMinutes ?? FIRST_SESSION_MINUTES;
}

export function selectFocusMode(state: RootState, now: number): FocusMode {
  return getFocusMode(selectProtectionState(state), now);
}

/** Does not change as the countdown runs. */
export function selectFocusStatus(state: RootState, now: number): FocusStatus {
  return getFocusStatus(selectProtectionState(state), now);
}

export function selectFocusRemainingSeconds(state: RootState, now: number): number {
  const session = selectLatestSession(state);
  return session ? getRemainingSeconds(session, now) : 0;
}
