import fc from 'fast-check';
import { endBorrow, saveBorrowSettings, startBorrow } from '../../src/store/borrow/commands';
import { endFocus, pauseFocus, resumeFocus, startFocus } from '../../src/store/focus/commands';
import { defineAction } from './defineAction';
import { endGrant, listBorrowableApps, startGrant, startSession } from './modelCommands';

export const beginFocus = defineAction(
  'beginFocus',
  { minutes: fc.integer({ min: 5, max: 180 }) },
  (simulation, { minutes }) =>
    simulation.runCommand(startFocus({ minutes }), model => startSession(model, minutes)),
);

export const toggleFocusPause = defineAction('toggleFocusPause', {}, simulation => {
  const isPaused = !simulation.model.focus?.isPaused;
  return simulation.runCommand(isPaused ? pauseFocus() : resumeFocus(), model => ({
    ...model,
    focus: model.focus && { ...model.focus, isPaused },
  }));
});

export const stopFocus = defineAction('stopFocus', {}, simulation =>
  simulation.runCommand(endFocus(), model => ({ ...model, focus: null })),
);

export const beginBorrow = defineAction(
  'beginBorrow',
  { appIndex: fc.nat(5), minutes: fc.integer({ min: 1, max: 15 }) },
  (simulation, { appIndex, minutes }) => {
    const apps = listBorrowableApps(simulation.model);
    const appToken = apps[appIndex % (apps.length + 1)] ?? 'app:Instagram';
    return simulation.runCommand(startBorrow({ appToken, minutes }), model =>
      startGrant(model, appToken, minutes),
    );
  },
);

export const stopBorrow = defineAction('stopBorrow', {}, simulation =>
  simulation.runCommand(endBorrow(), endGrant),
);

export const editBorrowSettings = defineAction(
  'editBorrowSettings',
  { dailyCount: fc.nat(10), cooldownMinutes: fc.oneof(fc.constant(0), fc.nat(120)) },
  (simulation, borrowSettings) =>
    simulation.runCommand(
      saveBorrowSettings({ ...borrowSettings, minutes: 5, launchDelaySeconds: 0 }),
      model => ({
        ...model,
        borrowSettings,
      }),
    ),
);

export const advancePastTimer = defineAction(
  'advancePastTimer',
  { extraMinutes: fc.nat(2) },
  (simulation, values) => {
    const { grant, focus } = simulation.model;
    return simulation.advanceMinutes(((grant ?? focus)?.remainingMinutes ?? 1) + values.extraMinutes);
  },
);

export const advanceToCooldownEnd = defineAction(
  'advanceToCooldownEnd',
  { earlyMinutes: fc.nat(1) },
  (simulation, values) => {
    const { grant, borrowSettings } = simulation.model;
    return simulation.advanceMinutes(
      (grant?.remainingMinutes ?? 1) + borrowSettings.cooldownMinutes - values.earlyMinutes,
    );
  },
);
