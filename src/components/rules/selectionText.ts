import type { LimitViolation } from '../../domain/rules/limitViolations';
import type { BlockSelection, Selection } from '../../types/screenTime';
import { formatCount } from '../../utils/formatCount';

/** "4 apps, 1 category". Empty for a selection without tokens. */
export function formatTokenCounts({ applicationTokens, categoryTokens }: Selection): string {
  return [
    applicationTokens.length > 0 && formatCount(applicationTokens.length, 'app'),
    categoryTokens.length > 0 && formatCount(categoryTokens.length, 'category', 'categories'),
  ]
    .filter(Boolean)
    .join(', ');
}

/** "4 apps, 1 category", "All apps" or "No apps yet". */
export function formatSelection(selection: Selection & Partial<BlockSelection>): string {
  return selection.blocksEverythingElse ? 'All apps' : formatTokenCounts(selection) || 'No apps yet';
}

export function formatViolation({ kind, count, maxCount }: LimitViolation): string {
  switch (kind) {
    case 'apps':
      return `iOS can block ${maxCount} single apps across your rules and Focus, and this makes ${count}. Choose fewer, or a whole category.`;
    case 'categories':
      return `iOS can block ${maxCount} categories across your rules and Focus, and this makes ${count}. Choose fewer.`;
    case 'alwaysAvailableApps':
      return `iOS can keep ${maxCount} apps available, and you chose ${count}. Choose fewer.`;
    case 'blockWindows':
      return `iOS can follow ${maxCount} different time ranges at once. Use the same times as another block, or turn one off.`;
    case 'timeBlocks':
      return `Up to ${maxCount} time blocks can be on at once. Turn another one off first.`;
    case 'dailyLimits':
      return `Up to ${maxCount} daily limits can be on at once. Turn another one off first.`;
  }
}
