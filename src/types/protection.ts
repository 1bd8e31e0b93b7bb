import type { BorrowGrant, BorrowSettings } from './borrow';
import type { FocusSession, FocusSettings } from './focus';
import type { DailyLimit, RulesSettings, TimeBlock } from './rules';
import type { ReachedThreshold } from './screenTime';

/** The last known entitlement. Read it through `isPlanActive`, which also considers the time. */
export interface Plan {
  active: boolean;
  /** Null when the user has never had a plan. */
  expiresAt: number | null;
  willRenew: boolean;
}

/** What protection keeps in memory from SQLite. Its size does not depend on the length of the history. */
export interface ProtectionRecords {
  rulesSettings: RulesSettings;
  timeBlocks: TimeBlock[];
  dailyLimits: DailyLimit[];
  reachedThresholds: ReachedThreshold[];
  focusSettings: FocusSettings;
  latestSession: FocusSession | null;
  borrowSettings: BorrowSettings;
  /** Apps chosen through "Another app", most recent first. */
  rememberedTokens: string[];
  /** Newest first. */
  recentGrants: BorrowGrant[];
}

export interface ProtectionState extends ProtectionRecords {
  plan: Plan;
  /** The cache could not be read and the store has not responded, so `plan` is only the default. */
  isPlanUnknown: boolean;
}
