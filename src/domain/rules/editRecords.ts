import isEqual from 'fast-deep-equal';
import type { ProtectionRecords } from '../../types/protection';
import type {
  BlockScope,
  DailyLimitDraft,
  RulesSettings,
  SelectionTarget,
  TimeBlockDraft,
} from '../../types/rules';
import type { Selection } from '../../types/screenTime';
import { toStorableText } from '../../utils/toStorableText';
import { hasTokens } from './selections';

const DEFAULT_LIMIT_NAME = 'Daily limit';

export type FocusScopeDraft = Omit<BlockScope, 'isSelectionVoid'>;

export function findRule<Rule extends { id: string }>(rules: Rule[], id: string): Rule | undefined {
  return rules.find(rule => rule.id === id);
}

function upsertRule<Rule extends { id: string }>(rules: Rule[], rule: Rule): Rule[] {
  return findRule(rules, rule.id) ? updateRule(rules, rule.id, () => rule) : [...rules, rule];
}

export function updateRule<Rule extends { id: string }>(
  rules: Rule[],
  id: string,
  update: (rule: Rule) => Rule,
): Rule[] {
  return rules.map(rule => (rule.id === id ? update(rule) : rule));
}

/** The picker returns sets, so tokens are sorted to make equal selections compare equal. */
function normalizeTokens(records: ProtectionRecords, selection: Selection): Selection {
  // An editor that was open when permission was lost still holds void tokens.
  const normalize = (tokens: string[]) => (records.rulesSettings.authLoss ? [] : [...new Set(tokens)].sort());
  return {
    applicationTokens: normalize(selection.applicationTokens),
    categoryTokens: normalize(selection.categoryTokens),
  };
}

function buildScope(records: ProtectionRecords, draft: FocusScopeDraft, previous?: BlockScope): BlockScope {
  const tokens = normalizeTokens(records, draft.selection);
  return {
    selection: { ...tokens, blocksEverythingElse: draft.selection.blocksEverythingElse },
    blockedPlatforms: draft.blockedPlatforms,
    isSelectionVoid: Boolean(previous?.isSelectionVoid) && !hasTokens(tokens),
  };
}

export function applyTimeBlock(records: ProtectionRecords, draft: TimeBlockDraft): ProtectionRecords {
  const previous = findRule(records.timeBlocks, draft.id);
  const timeBlocks = upsertRule(records.timeBlocks, {
    id: draft.id,
    name: toStorableText(draft.name),
    days: [...draft.days].sort(),
    startMinute: draft.startMinute,
    endMinute: draft.endMinute,
    enabled: previous?.enabled ?? true,
    ...buildScope(records, draft, previous),
  });
  return { ...records, timeBlocks };
}

export function applyDailyLimit(records: ProtectionRecords, draft: DailyLimitDraft): ProtectionRecords {
  const previous = findRule(records.dailyLimits, draft.id);
  const selection = normalizeTokens(records, draft.selection);
  const dailyLimits = upsertRule(records.dailyLimits, {
    id: draft.id,
    name: toStorableText(draft.name) || DEFAULT_LIMIT_NAME,
    minutes: draft.minutes,
    selection,
    selectionRevision: (previous?.selectionRevision ?? 0) + Number(!isEqual(selection, previous?.selection)),
    isSelectionVoid: Boolean(previous?.isSelectionVoid) && !hasTokens(selection),
    blockedPlatforms: draft.blockedPlatforms,
    dismissedDate: previous?.dismissedDate ?? null,
    enabled: previous?.enabled ?? true,
  });
  return { ...records, dailyLimits };
}

export function applyFocusScope(records: ProtectionRecords, draft: FocusScopeDraft): ProtectionRecords {
  const { focusSettings } = records;
  return { ...records, focusSettings: { ...focusSettings, ...buildScope(records, draft, focusSettings) } };
}

export function applySettings(
  records: ProtectionRecords,
  changes: Partial<RulesSettings>,
): ProtectionRecords {
  return { ...records, rulesSettings: { ...records.rulesSettings, ...changes } };
}

export function applyRuleEnabled(
  records: ProtectionRecords,
  id: string,
  enabled: boolean,
): ProtectionRecords {
  return {
    ...records,
    timeBlocks: updateRule(records.timeBlocks, id, block => ({ ...block, enabled })),
    dailyLimits: updateRule(records.dailyLimits, id, limit => ({ ...limit, enabled })),
  };
}

/** Replaces the tokens of `target`. An empty selection also counts as chosen, so it ends the void state. */
export function applySelection(
  records: ProtectionRecords,
  target: SelectionTarget,
  selection: Selection,
): ProtectionRecords {
  const tokens = normalizeTokens(records, selection);
  const replaceTokens = <Scope extends BlockScope>(scope: Scope): Scope => ({
    ...scope,
    selection: { ...scope.selection, ...tokens },
    isSelectionVoid: false,
  });
  switch (target.kind) {
    case 'alwaysAvailable':
      return applySettings(records, {
        alwaysAvailableTokens: tokens.applicationTokens,
        isAlwaysAvailableVoid: false,
      });
    case 'focus':
      return { ...records, focusSettings: replaceTokens(records.focusSettings) };
    case 'timeBlock':
      return { ...records, timeBlocks: updateRule(records.timeBlocks, target.id, replaceTokens) };
    case 'dailyLimit': {
      const limit = findRule(records.dailyLimits, target.id);
      return limit ? applyDailyLimit(records, { ...limit, selection }) : records;
    }
  }
}
