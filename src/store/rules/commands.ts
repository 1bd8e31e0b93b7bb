import isEqual from 'fast-deep-equal';
import { markBreachDismissed, type BreachKey } from '../../database/breachesRepository';
import {
  applyDailyLimit,
  applyRuleEnabled,
  applySelection,
  applySettings,
  applyTimeBlock,
  findRule,
  updateRule,
} from '../../domain/rules/editRecords';
import { dailyLimitSchema, timeBlockSchema } from '../../domain/rules/schemas';
import { isSelectionMissing } from '../../domain/rules/selections';
import type { ProtectionRecords } from '../../types/protection';
import type { DailyLimitDraft, SelectionTarget, TimeBlockDraft } from '../../types/rules';
import type { Selection } from '../../types/screenTime';
import { getLocalDate } from '../../utils/localTime';
import { DONE } from '../defineCommand';
import { commitChange } from './applyProtection';
import { commitEdit, findInputRefusal } from './commitEdit';
import { defineGuardedCommand } from './defineGuardedCommand';

export const setMasterEnabled = defineGuardedCommand(
  'setMasterEnabled',
  async (context, masterEnabled: boolean) => {
    await commitChange(context, (state, now) =>
      masterEnabled === state.rulesSettings.masterEnabled
        ? state
        : applySettings(state, { masterEnabled, masterChangedAt: now }),
    );
    return DONE;
  },
  { isExempt: (_state, masterEnabled) => masterEnabled },
);

/**
 * Whether a save changes nothing, as in the second tap of a double tap on a new rule, or only chooses the apps
 * that `target` is missing.
 */
function isSaveExempt(
  records: ProtectionRecords,
  savedRecords: ProtectionRecords,
  target: SelectionTarget,
  selection: Selection,
): boolean {
  return (
    isEqual(savedRecords, records) ||
    (isSelectionMissing(records, target) && isEqual(savedRecords, applySelection(records, target, selection)))
  );
}

export const saveTimeBlock = defineGuardedCommand(
  'saveTimeBlock',
  async (context, draft: TimeBlockDraft) =>
    findInputRefusal(timeBlockSchema, draft) ??
    commitEdit(context, records => applyTimeBlock(records, draft)),
  {
    isExempt: (state, draft) =>
      !findRule(state.timeBlocks, draft.id) ||
      isSaveExempt(state, applyTimeBlock(state, draft), { kind: 'timeBlock', id: draft.id }, draft.selection),
  },
);

export const saveDailyLimit = defineGuardedCommand(
  'saveDailyLimit',
  async (context, draft: DailyLimitDraft) =>
    findInputRefusal(dailyLimitSchema, draft) ??
    commitEdit(context, records => applyDailyLimit(records, draft)),
  {
    isExempt: (state, draft) =>
      !findRule(state.dailyLimits, draft.id) ||
      isSaveExempt(
        state,
        applyDailyLimit(state, draft),
        { kind: 'dailyLimit', id: draft.id },
        draft.selection,
      ),
  },
);

export const setRuleEnabled = defineGuardedCommand(
  'setRuleEnabled',
  (context, ruleId: string, enabled: boolean) =>
    commitEdit(context, records => applyRuleEnabled(records, ruleId, enabled)),
  { isExempt: (_state, _ruleId, enabled) => enabled },
);

export const deleteRule = defineGuardedCommand('deleteRule', async (context, ruleId: string) => {
  await commitChange(context, ({ timeBlocks, dailyLimits }) => ({
    timeBlocks: timeBlocks.filter(block => block.id !== ruleId),
    dailyLimits: dailyLimits.filter(limit => limit.id !== ruleId),
  }));
  return DONE;
});

/** Replaces the apps of a rule, of Focus or of the always-available list, which ignores categories. */
export const saveSelection = defineGuardedCommand(
  'saveSelection',
  (context, target: SelectionTarget, selection: Selection) =>
    commitEdit(context, records => applySelection(records, target, selection)),
  { isExempt: (state, target) => target.kind === 'focus' || isSelectionMissing(state, target) },
);

/** Dismissing today's breach also lifts that limit's shield until midnight. */
export const dismissBreach = defineGuardedCommand(
  'dismissBreach',
  async (context, breach: BreachKey) => {
    const { clock } = context.services;
    const { limitId, localDate } = breach;
    const isToday = localDate === getLocalDate(clock.now(), clock.getTimeZone());
    await commitChange(
      context,
      ({ dailyLimits }) =>
        isToday
          ? {
              dailyLimits: updateRule(dailyLimits, limitId, limit => ({
                ...limit,
                dismissedDate: localDate,
              })),
            }
          : {},
      { dates: [localDate], execute: sql => markBreachDismissed(sql, breach) },
    );
    return DONE;
  },
  { isExempt: ({ today }, breach) => breach.localDate !== today },
);
