import type { BlockScope } from './rules';
import type { LocalDate } from './time';

export interface FocusSession {
  id: string;
  label: string | null;
  plannedMinutes: number;
  state: 'running' | 'paused' | 'completed' | 'cancelled';
  blocking: boolean;
  startedAt: number;
  /** The date of `startedAt`, in the time zone of that moment. */
  localDate: LocalDate;
  /** When the countdown reaches zero. Resuming moves it by the length of the pause. */
  endsAt: number;
  pausedAt: number | null;
  endedAt: number | null;
  /** Whole minutes without pauses. 0 until the session ends. */
  focusedMinutes: number;
}

export interface FocusSettings extends BlockScope {
  /** The completed session whose completion state the user has closed. */
  acknowledgedSessionId: string | null;
}
