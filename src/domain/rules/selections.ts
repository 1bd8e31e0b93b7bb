import { EMPTY_SELECTION } from '../../constants/protection';
import type { ProtectionRecords } from '../../types/protection';
import type { BlockScope, DailyLimit, RulesSettings, SelectionTarget } from '../../types/rules';
import type { BlockSelection, Selection } from '../../types/screenTime';

/** `name` is the rule's name, and null for Focus and the always-available list. */
export type MissingSelection = SelectionTarget & { name: string | null; isVoid: boolean };

export function hasTokens({ applicationTokens, categoryTokens }: Selection): boolean {
  return applicationTokens.length + categoryTokens.length > 0;
}

export function shieldsApps(selection: BlockSelection): boolean {
  return selection.blocksEverythingElse || hasTokens(selection);
}

export function coversUnlistedApps(selection: Selection & Partial<BlockSelection>): boolean {
  return selection.blocksEverythingElse || selection.categoryTokens.length > 0;
}

export function blocksAnything({
  selection,
  blockedPlatforms,
}: Omit<BlockScope, 'isSelectionVoid'>): boolean {
  return shieldsApps(selection) || blockedPlatforms.length > 0;
}

/** "Everything else" is suspended while a selection is void, because it would also shield the exempt apps. */
export function getEffectiveSelection(scope: BlockScope, settings: RulesSettings): BlockSelection {
  const isSuspended = scope.isSelectionVoid || settings.isAlwaysAvailableVoid;
  return isSuspended ? { ...scope.selection, blocksEverythingElse: false } : scope.selection;
}

export function blockNeedsApps(scope: BlockScope): boolean {
  return scope.isSelectionVoid || !blocksAnything(scope);
}

/** A limit counts the usage of its tokens, so platforms alone are not enough. */
export function limitNeedsApps(limit: DailyLimit): boolean {
  return !hasTokens(limit.selection);
}

/** The always-available list comes first, so that a category chosen next does not shield those apps. */
export function getMissingSelections(records: ProtectionRecords): MissingSelection[] {
  const { rulesSettings, timeBlocks, dailyLimits, focusSettings } = records;
  const describeRule =
    (kind: 'timeBlock' | 'dailyLimit') =>
    (rule: { id: string; name: string; isSelectionVoid: boolean }): MissingSelection => ({
      kind,
      id: rule.id,
      name: rule.name,
      isVoid: rule.isSelectionVoid,
    });
  const describeList = (kind: 'alwaysAvailable' | 'focus', isVoid: boolean): MissingSelection[] =>
    isVoid ? [{ kind, name: null, isVoid }] : [];
  return [
    ...describeList('alwaysAvailable', rulesSettings.isAlwaysAvailableVoid),
    ...timeBlocks.filter(blockNeedsApps).map(describeRule('timeBlock')),
    ...dailyLimits.filter(limitNeedsApps).map(describeRule('dailyLimit')),
    ...describeList('focus', focusSettings.isSelectionVoid),
  ];
}

export function isSelectionMissing(records: ProtectionRecords, target: SelectionTarget): boolean {
  const getKey = (item: SelectionTarget) => ('id' in item ? item.id : item.kind);
  return getMissingSelections(records).some(item => getKey(item) === getKey(target));
}

/** A category or "everything else" can shield Quietline and Shortcuts, through which launcher entries open. */
export function needsAlwaysAvailableApps(
  selection: Selection & Partial<BlockSelection>,
  alwaysAvailableTokens: string[],
): boolean {
  return coversUnlistedApps(selection) && alwaysAvailableTokens.length === 0;
}

function voidScope<Scope extends BlockScope<Selection>>(scope: Scope): Scope {
  return hasTokens(scope.selection)
    ? { ...scope, selection: { ...scope.selection, ...EMPTY_SELECTION }, isSelectionVoid: true }
    : scope;
}

/** Removes every token, and marks the selections that had any. */
export function voidSelections(records: ProtectionRecords): ProtectionRecords {
  const { rulesSettings } = records;
  return {
    ...records,
    rulesSettings: {
      ...rulesSettings,
      alwaysAvailableTokens: [],
      isAlwaysAvailableVoid:
        rulesSettings.isAlwaysAvailableVoid || rulesSettings.alwaysAvailableTokens.length > 0,
    },
    timeBlocks: records.timeBlocks.map(voidScope),
    dailyLimits: records.dailyLimits.map(voidScope),
    focusSettings: voidScope(records.focusSettings),
    rememberedTokens: [],
  };
}
