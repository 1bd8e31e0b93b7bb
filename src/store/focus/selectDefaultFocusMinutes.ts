import type { RootState } from '../types';
import { selectLatestSession } from './selectors';

const FIRST_SESSION_MINUTES = 25;

export function selectDefaultFocusMinutes(state: RootState): number {
  return selectLatestSession(state)?.plannedMinutes ?? FIRST_SESSION_MINUTES;
}
