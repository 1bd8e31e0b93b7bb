import type { LocalDate } from './time';

export type ScreenTimeAuthStatus = 'notDetermined' | 'approved' | 'denied';

/** Opaque Screen Time tokens, each a stably encoded string. */
export interface Selection {
  applicationTokens: string[];
  categoryTokens: string[];
}

/** The selection of a time block or of Focus, which may also cover every app that is not always available. */
export interface BlockSelection extends Selection {
  blocksEverythingElse: boolean;
}

export interface PolicyBlock {
  id: string;
  /** The weekdays on which the block starts; 0 is Sunday. */
  days: number[];
  startMinute: number;
  endMinute: number;
  selection: BlockSelection;
}

export interface PolicyLimit {
  id: string;
  minutes: number;
  /** Increases when `selection` changes, so that thresholds of an earlier selection stop matching. */
  selectionRevision: number;
  selection: Selection;
  /** The date whose breach the user dismissed. */
  dismissedDate: LocalDate | null;
}

/** What the monitor enforces. The iOS adapter stores it as `policy.json` in the App Group. */
export interface ProtectionPolicy {
  version: 1;
  /** Nothing is shielded from this instant on. Null in the empty policy. */
  enforcementEndsAt: number | null;
  alwaysAvailableTokens: string[];
  blocks: PolicyBlock[];
  limits: PolicyLimit[];
  focus: { endsAt: number; selection: BlockSelection } | null;
}

/** Borrow's one-app exception, stored in `grant.json`. */
export interface ActiveGrant {
  appToken: string;
  endsAt: number;
}

export interface ReachedThreshold {
  limitId: string;
  selectionRevision: number;
  localDate: LocalDate;
  thresholdMinutes: number;
}

/** What the `ManagedSettingsStore` holds. Token lists are sorted. */
export interface ShieldSet {
  applicationTokens: string[];
  categoryTokens: string[];
  shieldsAllCategories: boolean;
  /** Apps exempt from the category shields. */
  exceptionTokens: string[];
}

export type WindowSchedule =
  | { type: 'daily'; startMinute: number; endMinute: number }
  | { type: 'once'; startsAt: number; endsAt: number };

export interface WindowThreshold {
  limitId: string;
  selectionRevision: number;
  thresholdMinutes: number;
  selection: Selection;
}

/** One DeviceActivity registration. `name` changes whenever the schedule or a threshold does. */
export interface ActivityWindow {
  name: string;
  schedule: WindowSchedule;
  thresholds: WindowThreshold[];
}

/** An item of the monitor's event log. `limitMinutes` is the limit when the threshold was reached. */
export type MonitorEvent =
  | {
      id: string;
      type: 'thresholdReached';
      occurredAt: number;
      threshold: ReachedThreshold;
      limitMinutes: number;
    }
  | { id: string; type: 'thresholdIgnored'; occurredAt: number; threshold: ReachedThreshold };
