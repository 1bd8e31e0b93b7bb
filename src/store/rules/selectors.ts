import { createSelector } from '@reduxjs/toolkit';
import { getProtectionStatus, type ProtectionStatus } from '../../domain/rules/protectionStatus';
import { findRestriction, type RestrictionSummary } from '../../domain/rules/restrictions';
import { getRuleStatus, hasActiveRule, type RuleStatus } from '../../domain/rules/ruleStatus';
import { getMissingSelections } from '../../domain/rules/selections';
import { getStatusLine, type StatusLine } from '../../domain/rules/statusLine';
import { getUnlockStatus, type UnlockStatus } from '../../domain/rules/unlockStatus';
import type { Platform } from '../../types/filters';
import type { ProtectionState } from '../../types/protection';
import type { AuthLoss, DailyLimit, RulesSettings, TimeBlock } from '../../types/rules';
import type { ScreenTimeAuthStatus } from '../../types/screenTime';
import type { BootClockReading } from '../../types/time';
import type { RootState } from '../types';

export type PermissionStatus = ScreenTimeAuthStatus | AuthLoss['reason'] | 'checking';

export const selectRulesSettings = (state: RootState): RulesSettings => state.rules.rulesSettings;
export const selectTimeBlocks = (state: RootState): TimeBlock[] => state.rules.timeBlocks;
export const selectDailyLimits = (state: RootState): DailyLimit[] => state.rules.dailyLimits;
export const selectIsSyncFailing = (state: RootState): boolean => state.rules.isSyncFailing;

/** The input of the domain functions. */
export const selectProtectionState = createSelector(
  [
    selectRulesSettings,
    selectTimeBlocks,
    selectDailyLimits,
    (state: RootState) => state.rules.reachedThresholds,
    (state: RootState) => state.focus,
    (state: RootState) => state.borrow,
    (state: RootState) => state.plan.plan,
    (state: RootState) => state.plan.isUnknown,
  ],
  (
    rulesSettings,
    timeBlocks,
    dailyLimits,
    reachedThresholds,
    focus,
    borrow,
    plan,
    isPlanUnknown,
  ): ProtectionState => ({
    rulesSettings,
    timeBlocks,
    dailyLimits,
    reachedThresholds,
    ...focus,
    ...borrow,
    plan,
    isPlanUnknown,
  }),
);

export const selectMissingSelections = createSelector([selectProtectionState], getMissingSelections);

export function selectPermissionStatus({ rules }: RootState): PermissionStatus {
  const { authLoss, screenTimeAuth } = rules.rulesSettings;
  return rules.isRequestingAuth ? 'checking' : (authLoss?.reason ?? screenTimeAuth);
}

export function selectProtectionStatus(state: RootState, now: number): ProtectionStatus {
  return getProtectionStatus(selectProtectionState(state), now);
}

export function selectHasActiveRule(state: RootState, now: number): boolean {
  return hasActiveRule(selectProtectionState(state), now);
}

export function selectRuleStatus(
  state: RootState,
  now: number,
  timeZone: string,
  ruleId: string,
): RuleStatus {
  return getRuleStatus(selectProtectionState(state), ruleId, now, timeZone);
}

export function selectStatusLine(state: RootState, now: number, timeZone: string): StatusLine {
  return selectIsSyncFailing(state)
    ? { status: 'syncFailing' }
    : getStatusLine(selectProtectionState(state), now, timeZone);
}

/** What closes `platform` in the in-app browser, and until when. Null while it is open. */
export function selectPlatformClosure(
  state: RootState,
  now: number,
  timeZone: string,
  platform: Platform,
): RestrictionSummary | null {
  return findRestriction(selectProtectionState(state), now, timeZone, ({ blockedPlatforms }) =>
    blockedPlatforms.includes(platform),
  );
}

export function selectUnlockStatus(state: RootState, now: number, bootClock: BootClockReading): UnlockStatus {
  return getUnlockStatus(selectProtectionState(state), now, bootClock);
}
