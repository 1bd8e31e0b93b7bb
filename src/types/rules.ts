import type { Platform } from './filters';
import type { BlockSelection, PolicyBlock, PolicyLimit, ScreenTimeAuthStatus } from './screenTime';
import type { BootClockReading, LocalDate } from './time';

/** What a time block, a reached daily limit or a blocking Focus session restricts. */
export interface BlockScope<SelectionType = BlockSelection> {
  selection: SelectionType;
  /** The websites that the in-app browser closes. */
  blockedPlatforms: Platform[];
  /** The tokens were removed because iOS voided them, and the user has not chosen again. */
  isSelectionVoid: boolean;
}

export interface TimeBlock extends PolicyBlock, BlockScope {
  name: string;
  enabled: boolean;
}

export interface DailyLimit extends PolicyLimit, BlockScope<PolicyLimit['selection']> {
  name: string;
  enabled: boolean;
}

/** An editor's values. An `id` that no rule has creates a rule. */
export type TimeBlockDraft = Omit<TimeBlock, 'enabled' | 'isSelectionVoid'>;
export type DailyLimitDraft = Pick<DailyLimit, 'id' | 'name' | 'minutes' | 'selection' | 'blockedPlatforms'>;

export interface UnlockRequest {
  requestedAt: number;
  availableAt: number;
  /** The boot clock at `requestedAt`. */
  bootClock: BootClockReading;
}

export interface AuthLoss {
  reason: 'permissionRevoked' | 'newPhone';
  detectedAt: number;
}

export interface RulesSettings {
  masterEnabled: boolean;
  masterChangedAt: number | null;
  screenTimeAuth: ScreenTimeAuthStatus;
  /** Set from the loss of an approved permission until the next approval. */
  authLoss: AuthLoss | null;
  /** The installation on which permission was approved. */
  installationId: string | null;
  /** The time zone in which the activities were registered. Null requires registering them again. */
  registeredTimeZone: string | null;
  alwaysAvailableTokens: string[];
  isAlwaysAvailableVoid: boolean;
  /** 0 is no change delay. */
  unlockDelayMinutes: number;
  unlockRequest: UnlockRequest | null;
  /** The wall clock's first reading in this boot while a change delay is set. */
  clockAnchor: { wallTime: number; bootClock: BootClockReading } | null;
}

/** At most one per limit and date. It outlives its limit. */
export interface Breach {
  limitId: string;
  localDate: LocalDate;
  /** Null when the limit was deleted before the breach was imported. */
  limitName: string | null;
  limitMinutes: number;
  occurredAt: number;
  isDismissed: boolean;
}

/** The owner of a selection. */
export type SelectionTarget =
  { kind: 'alwaysAvailable' } | { kind: 'focus' } | { kind: 'timeBlock' | 'dailyLimit'; id: string };
