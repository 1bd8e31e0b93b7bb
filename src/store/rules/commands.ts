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

// Saving a rule unchanged is exempt, so that a double tap on a new rule does not ask for an unlock.
export const saveTimeBlock = defineGuardedCommand(
  'saveTimeBlock',
  async (context, draft: TimeBlockDraft) =>
    findInputRefusal(timeBlockSchema, draft) ??
    commitEdit(context, records => applyTimeBlock(records, draft)),
  {
    isExempt: (state, draft) =>
      !findRule(state.timeBlocks, draft.id) || isEqual(applyTimeBlock(state, draft), state),
  },
);

export const saveDailyLimit = defineGuardedCommand(
  'saveDailyLimit',
  async (context, draft: DailyLimitDraft) =>
    findInputRefusal(dailyLimitSchema, draft) ??
    commitEdit(context, records => applyDailyLimit(records, draft)),
  {
    isExempt: (state, draft) =>
      !findRule(state.dailyLimits, draft.id) || isEqual(applyDailyLimit(state, draft), state),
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
