import {
  MAX_ALWAYS_AVAILABLE_COUNT,
  MAX_BLOCK_WINDOW_COUNT,
  MAX_ENABLED_RULE_COUNT,
  MAX_TOKEN_COUNT,
} from '../../constants/protection';
import type { ProtectionRecords } from '../../types/protection';

export interface LimitViolation {
  kind: 'blockWindows' | 'apps' | 'categories' | 'alwaysAvailableApps' | 'timeBlocks' | 'dailyLimits';
  count: number;
  maxCount: number;
}

function countDistinct(values: string[]): number {
  return new Set(values).size;
}

/** The first iOS limit that `records` exceed. Above 50 tokens iOS shields nothing and reports no error. */
export function findLimitViolation(records: ProtectionRecords): LimitViolation | null {
  const blocks = records.timeBlocks.filter(block => block.enabled);
  const limits = records.dailyLimits.filter(limit => limit.enabled);
  const selections = [...blocks, ...limits, records.focusSettings].map(scope => scope.selection);
  const totals: LimitViolation[] = [
    {
      kind: 'apps',
      count: countDistinct(selections.flatMap(selection => selection.applicationTokens)),
      maxCount: MAX_TOKEN_COUNT,
    },
    {
      kind: 'categories',
      count: countDistinct(selections.flatMap(selection => selection.categoryTokens)),
      maxCount: MAX_TOKEN_COUNT,
    },
    {
      kind: 'alwaysAvailableApps',
      count: records.rulesSettings.alwaysAvailableTokens.length,
      maxCount: MAX_ALWAYS_AVAILABLE_COUNT,
    },
    {
      kind: 'blockWindows',
      count: countDistinct(blocks.map(block => `${block.startMinute}_${block.endMinute}`)),
      maxCount: MAX_BLOCK_WINDOW_COUNT,
    },
    { kind: 'timeBlocks', count: blocks.length, maxCount: MAX_ENABLED_RULE_COUNT },
    { kind: 'dailyLimits', count: limits.length, maxCount: MAX_ENABLED_RULE_COUNT },
  ];
  return totals.find(({ count, maxCount }) => count > maxCount) ?? null;
}
