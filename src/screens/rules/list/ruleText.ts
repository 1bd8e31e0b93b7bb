import { formatTokenCounts } from '../../../components/rules/selectionText';
import { TONES } from '../../../constants/theme';
import type { ProtectionStatus } from '../../../domain/rules/protectionStatus';
import type { RuleStatus } from '../../../domain/rules/ruleStatus';
import { blockNeedsApps, limitNeedsApps } from '../../../domain/rules/selections';
import type { DailyLimit, TimeBlock } from '../../../types/rules';
import { formatCount } from '../../../utils/formatCount';
import { formatMinuteOfDay, formatMinutes } from '../../../utils/formatTime';
import { formatDays } from '../weekdays';

export type Rule = TimeBlock | DailyLimit;

export function describeRules(rules: Rule[], protection: ProtectionStatus, hasActiveRule: boolean): string {
  if (protection.status === 'inactive' && protection.reason === 'masterOff') {
    return 'Off. Nothing is blocked.';
  }
  if (rules.length === 0) {
    return 'Decide once, and let your iPhone keep to it.';
  }
  const enabledCount = rules.filter(rule => rule.enabled).length;
  if (enabledCount === 0) {
    return 'Every rule is off.';
  }
  return hasActiveRule ? `${formatCount(enabledCount, 'rule')} on.` : 'Saved, but not blocking yet.';
}

/** ["Mon–Fri", "09:00–17:00"] or ["45 min a day", "3 apps"]. */
export function getSummaryParts(rule: Rule, uses24HourClock: boolean): string[] {
  if (!('days' in rule)) {
    return [`${formatMinutes(rule.minutes)} a day`, formatTokenCounts(rule.selection)].filter(Boolean);
  }
  const times = [rule.startMinute, rule.endMinute].map(minute => formatMinuteOfDay(minute, uses24HourClock));
  return [formatDays(rule.days), times.join('–')];
}

/** Null when the summary and the switch already say everything. */
export function describeRuleStatus(
  rule: Rule,
  status: RuleStatus,
  formatTime: (instant: number) => string,
): { text: string; color: string } | null {
  switch (status.status) {
    case 'needsApps':
      return { text: 'No apps yet', color: TONES.warning.text };
    case 'blocking':
      return { text: `Blocking until ${formatTime(status.endsAt)}`, color: TONES.success.text };
    case 'reached':
      return { text: 'Reached. Blocked until midnight', color: TONES.success.text };
    case 'dismissed':
      return { text: 'Lifted until midnight', color: TONES.neutral.text };
    case 'counting':
      return status.usedMinutes > 0
        ? { text: `At least ${formatMinutes(status.usedMinutes)} used today`, color: TONES.neutral.text }
        : null;
    default:
      return ('days' in rule ? blockNeedsApps(rule) : limitNeedsApps(rule))
        ? { text: 'No apps yet', color: TONES.neutral.text }
        : null;
  }
}
