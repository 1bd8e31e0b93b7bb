import fc from 'fast-check';
import { DAY_MS } from '../../src/constants/time';
import { saveFocusSettings } from '../../src/store/focus/commands';
import {
  deleteRule,
  dismissBreach,
  saveDailyLimit,
  saveSelection,
  saveTimeBlock,
  setMasterEnabled,
  setRuleEnabled,
} from '../../src/store/rules/commands';
import { pickApps } from '../../src/store/rules/pickApps';
import { CATEGORY_TOKENS_BY_APP } from '../fakes/screenTime/fakeTokens';
import { createBlockDraft, createLimitDraft } from '../protection/drafts';
import { defineAction } from './defineAction';
import { EMPTY_SCOPE, getLocalDay, listWeekMinutes, type ModelScope } from './model';
import { EXTRA_APPS, type Simulation } from './Simulation';

const BLOCK_IDS = Array.from({ length: 18 }, (_, index) => `block${index}`);
const LIMIT_IDS = ['limit0', 'limit1', 'limit2'];
const ruleIds = fc.constantFrom(...BLOCK_IDS, ...LIMIT_IDS);
export const limitIds = fc.constantFrom(...LIMIT_IDS);

function createBiasedBoolean(truePercentage: number): fc.Arbitrary<boolean> {
  return fc.noBias(fc.nat(99)).map(value => value < truePercentage);
}

const apps = fc.oneof(
  { weight: 12, arbitrary: fc.subarray(Object.keys(CATEGORY_TOKENS_BY_APP), { minLength: 1, maxLength: 3 }) },
  { weight: 1, arbitrary: fc.integer({ min: 36, max: 51 }).map(count => EXTRA_APPS.slice(0, count)) },
);
const scopes = fc.record({
  apps,
  categories: createBiasedBoolean(15).map(hasCategory => (hasCategory ? ['category:Social'] : [])),
  blocksEverythingElse: createBiasedBoolean(5),
  isVoid: fc.constant(false),
});

/** Opens the picker, as an editor does. Resolves null without permission. */
async function pickScope(simulation: Simulation, scope: ModelScope) {
  await simulation.ensureForeground();
  const selection = { applicationTokens: scope.apps, categoryTokens: scope.categories };
  simulation.services.screenTime.setNextPickerResult(selection);
  const { status } = await simulation.driver.dispatch(pickApps(selection, ''));
  return status === 'picked' ? { ...selection, blocksEverythingElse: scope.blocksEverythingElse } : null;
}

export const editBlock = defineAction(
  'editBlock',
  {
    id: fc.noBias(fc.constantFrom(...BLOCK_IDS)),
    days: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    startMinute: fc.oneof(fc.nat(1439), fc.constantFrom(0, 60, 90, 540, 600, 1320, 1439)),
    duration: fc.oneof(fc.integer({ min: 15, max: 1440 }), fc.constantFrom(15, 60, 480, 1440)),
    scope: scopes,
  },
  async (simulation, { id, days, startMinute, duration, scope }) => {
    const selection = await pickScope(simulation, scope);
    const endMinute = (startMinute + duration) % 1440;
    if (selection) {
      await simulation.runCommand(
        saveTimeBlock(createBlockDraft({ id, days, startMinute, endMinute, selection })),
        model => {
          const block = {
            ...scope,
            enabled: model.blocks[id]?.enabled ?? true,
            windowKey: `${startMinute}-${endMinute}`,
            weekMinutes: listWeekMinutes(days, startMinute, endMinute),
          };
          return { ...model, blocks: { ...model.blocks, [id]: block } };
        },
      );
    }
  },
);

export const editLimit = defineAction(
  'editLimit',
  { id: limitIds, minutes: fc.integer({ min: 1, max: 720 }), newScope: scopes, keepsApps: fc.boolean() },
  async (simulation, { id, minutes, newScope, keepsApps }) => {
    const previous = simulation.model.limits[id];
    const source = keepsApps && previous && !previous.isVoid ? previous : newScope;
    const scope = { ...EMPTY_SCOPE, apps: source.apps, categories: source.categories };
    const hasSameApps = `${previous?.apps} ${previous?.categories}` === `${scope.apps} ${scope.categories}`;
    const limit = {
      ...scope,
      minutes,
      enabled: previous?.enabled ?? true,
      dismissedDay: previous?.dismissedDay ?? null,
      usageReports: previous && hasSameApps ? previous.usageReports : [],
    };
    const selection = await pickScope(simulation, scope);
    if (selection) {
      await simulation.runCommand(saveDailyLimit(createLimitDraft({ id, minutes, selection })), model => ({
        ...model,
        limits: { ...model.limits, [id]: limit },
      }));
    }
  },
);

export const editFocusApps = defineAction(
  'editFocusApps',
  { scope: scopes },
  async (simulation, { scope }) => {
    const selection = await pickScope(simulation, scope);
    if (selection) {
      await simulation.runCommand(saveFocusSettings({ selection, blockedPlatforms: [] }), model => ({
        ...model,
        focusScope: scope,
      }));
    }
  },
);

export const editAlwaysAvailable = defineAction(
  'editAlwaysAvailable',
  { apps },
  async (simulation, values) => {
    const alwaysAvailable = { ...EMPTY_SCOPE, ...values };
    const selection = await pickScope(simulation, alwaysAvailable);
    if (selection) {
      await simulation.runCommand(saveSelection({ kind: 'alwaysAvailable' }, selection), model => ({
        ...model,
        alwaysAvailable,
      }));
    }
  },
);

export const toggleRule = defineAction(
  'toggleRule',
  { id: ruleIds, enabled: fc.boolean() },
  (simulation, { id, enabled }) => {
    const toggle = <Rule>(rules: Record<string, Rule>) =>
      rules[id] ? { ...rules, [id]: { ...rules[id], enabled } } : rules;
    return simulation.runCommand(setRuleEnabled(id, enabled), model => ({
      ...model,
      blocks: toggle(model.blocks),
      limits: toggle(model.limits),
    }));
  },
);

// Limits are not deleted, because the simulation reuses ids and the app never does.
export const deleteBlock = defineAction(
  'deleteBlock',
  { id: fc.constantFrom(...BLOCK_IDS) },
  (simulation, { id }) =>
    simulation.runCommand(deleteRule(id), model => ({
      ...model,
      blocks: Object.fromEntries(Object.entries(model.blocks).filter(([blockId]) => blockId !== id)),
    })),
);

export const toggleMaster = defineAction(
  'toggleMaster',
  { masterEnabled: createBiasedBoolean(85) },
  (simulation, { masterEnabled }) =>
    simulation.runCommand(setMasterEnabled(masterEnabled), model => ({ ...model, masterEnabled })),
);

export const dismissTodaysBreach = defineAction(
  'dismissTodaysBreach',
  { id: limitIds },
  (simulation, { id }) => {
    const dismissedDay = getLocalDay(simulation.model);
    const localDate = new Date(dismissedDay * DAY_MS).toISOString().slice(0, 10);
    return simulation.runCommand(dismissBreach({ limitId: id, localDate }), model =>
      model.limits[id]
        ? { ...model, limits: { ...model.limits, [id]: { ...model.limits[id], dismissedDay } } }
        : model,
    );
  },
);
