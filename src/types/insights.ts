import type { BorrowGrant } from './borrow';
import type { FocusSession } from './focus';
import type { Breach } from './rules';
import type { LocalDate } from './time';

export interface DayRecords {
  sessions: FocusSession[];
  grants: BorrowGrant[];
  breaches: Breach[];
}

export interface DayTotals {
  /** Includes sessions that were ended early. */
  focusMinutes: number;
  completedFocusCount: number;
  borrowCount: number;
  /** Excludes dismissed breaches. */
  limitBreaches: number;
}

export interface CalmDay extends DayTotals {
  date: LocalDate;
  calm: boolean;
  /** True when protection was on, with at least one enabled rule, at some time of the day. */
  hadActiveRules: boolean;
}

export type Mood = 1 | 2 | 3 | 4 | 5;

export type CheckInChange =
  'launcher' | 'homeScreen' | 'timeBlock' | 'dailyLimit' | 'focus' | 'borrow' | 'filters';

export interface CheckIn {
  id: string;
  /** The Monday of the week in which the check-in was made. */
  weekStart: LocalDate;
  mood: Mood;
  note: string;
  changes: CheckInChange[];
  createdAt: number;
}

export type CheckInDraft = Pick<CheckIn, 'mood' | 'note' | 'changes'>;

export type InsightsRouteParams = {
  /** Without `weekStart`, the check-in of the current week. */
  CheckIn: { weekStart?: LocalDate } | undefined;
  CheckInList: undefined;
};
