import type { ProtectionState } from '../../types/protection';
import type { DailyLimit, TimeBlock } from '../../types/rules';
import type { ReachedThreshold } from '../../types/screenTime';
import type { LocalDate } from '../../types/time';
import { getLocalDate } from '../../utils/localTime';
import { getCurrentOccurrence, getNextOccurrence } from './blockWindow';
import { isLimitReached } from './computeShieldSet';
import { findRule } from './editRecords';
import { isProtectionActive } from './protectionStatus';
import { getNextMidnight } from './restrictions';
import { blockNeedsApps, getEffectiveSelection, limitNeedsApps } from './selections';

export type RuleStatus =
  | { status: 'off' }
  /** Enabled, but protection is not active. */
  | { status: 'inactive' }
  | { status: 'needsApps' }
  | { status: 'blocking'; endsAt: number }
  | { status: 'scheduled'; startsAt: number }
  /** `usedMinutes` is a lower bound: the highest threshold reported today. */
  | { status: 'counting'; usedMinutes: number }
  | { status: 'reached'; endsAt: number }
  /** Today's breach was dismissed, so the limit shields nothing until tomorrow. */
  | { status: 'dismissed' };

function getUsedMinutes(limit: DailyLimit, thresholds: ReachedThreshold[], today: LocalDate): number {
  const todaysMinutes = thresholds
    .filter(({ limitId, localDate }) => limitId === limit.id && localDate === today)
    .filter(({ selectionRevision }) => selectionRevision === limit.selectionRevision)
    .map(threshold => threshold.thresholdMinutes);
  return Math.max(0, ...todaysMinutes);
}

function getBlockStatus(block: TimeBlock, state: ProtectionState, now: number, timeZone: string): RuleStatus {
  const selection = getEffectiveSelection(block, state.rulesSettings);
  if (blockNeedsApps({ ...block, selection })) {
    return { status: 'needsApps' };
  }
  const occurrence = getCurrentOccurrence(block, now, timeZone);
  if (occurrence) {
    return { status: 'blocking', endsAt: occurrence.endsAt };
  }
  const nextOccurrence = getNextOccurrence(block, now, timeZone);
  return nextOccurrence ? { status: 'scheduled', startsAt: nextOccurrence.startsAt } : { status: 'off' };
}

function getLimitStatus(
  limit: DailyLimit,
  state: ProtectionState,
  now: number,
  timeZone: string,
): RuleStatus {
  const today = getLocalDate(now, timeZone);
  if (limitNeedsApps(limit)) {
    return { status: 'needsApps' };
  }
  if (limit.dismissedDate === today) {
    return { status: 'dismissed' };
  }
  return isLimitReached(limit, state.reachedThresholds, today)
    ? { status: 'reached', endsAt: getNextMidnight(now, timeZone) }
    : { status: 'counting', usedMinutes: getUsedMinutes(limit, state.reachedThresholds, today) };
}

/** An unknown `ruleId` is `off`, so that a row can render while its rule is being deleted. */
export function getRuleStatus(
  state: ProtectionState,
  ruleId: string,
  now: number,
  timeZone: string,
): RuleStatus {
  const rule = findRule(state.timeBlocks, ruleId) ?? findRule(state.dailyLimits, ruleId);
  if (!rule?.enabled) {
    return { status: 'off' };
  }
  if (!isProtectionActive(state, now)) {
    return { status: 'inactive' };
  }
  return 'days' in rule
    ? getBlockStatus(rule, state, now, timeZone)
    : getLimitStatus(rule, state, now, timeZone);
}

/** Whether protection is active and at least one enabled rule has something to block. */
export function hasActiveRule(state: ProtectionState, now: number): boolean {
  return (
    isProtectionActive(state, now) &&
    (state.timeBlocks.some(block => block.enabled && !blockNeedsApps(block)) ||
      state.dailyLimits.some(limit => limit.enabled && !limitNeedsApps(limit)))
  );
}
