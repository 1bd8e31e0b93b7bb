import {
  activeProtection,
  approvedPermission,
  changeDelay,
  eveningBlock,
  focusApps,
  lateEvening,
  reachedVideoLimit,
  requestedUnlock,
  revokedPermission,
} from '../../../dev/scenarios/protection';
import { createBlockDraft, createLimitDraft, createSelection } from '../../../test/protection/drafts';
import { parseTime, startTestApp, type TestApp } from '../../../test/protection/TestApp';
import { DEFAULT_RECORDS } from '../../domain/rules/defaultRecords';
import { endBorrow, saveBorrowSettings, startBorrow } from '../borrow/commands';
import { endFocus, pauseFocus, resumeFocus, startFocus } from '../focus/commands';
import { requestDataReset } from '../reset/requestDataReset';
import type { AppThunk } from '../types';
import { cancelUnlock, requestUnlock, setUnlockDelay } from './changeDelay';
import {
  deleteRule,
  dismissBreach,
  saveDailyLimit,
  saveSelection,
  saveTimeBlock,
  setMasterEnabled,
  setRuleEnabled,
} from './commands';
import { requestPermission } from './permission';
import { selectMissingSelections, selectProtectionState, selectUnlockStatus } from './selectors';

type NamedCommand = [string, AppThunk<Promise<{ status: string }>>];

const LOCKED_RULES = [activeProtection, eveningBlock, focusApps, lateEvening, reachedVideoLimit, changeDelay];

const GUARDED_COMMANDS: NamedCommand[] = [
  ['turning the master switch off', setMasterEnabled(false)],
  ['turning a block off', setRuleEnabled('evening', false)],
  ['turning a limit off', setRuleEnabled('video', false)],
  ['editing a block', saveTimeBlock(createBlockDraft({ days: [0] }))],
  ['editing a limit', saveDailyLimit(createLimitDraft({ minutes: 720 }))],
  ['removing a blocked website', saveTimeBlock(createBlockDraft({ blockedPlatforms: [] }))],
  ["replacing a block's apps", saveSelection({ kind: 'timeBlock', id: 'evening' }, createSelection())],
  ["replacing a limit's apps", saveSelection({ kind: 'dailyLimit', id: 'video' }, createSelection())],
  ['deleting a block', deleteRule('evening')],
  ['deleting a limit', deleteRule('video')],
  [
    'changing the always-available apps',
    saveSelection({ kind: 'alwaysAvailable' }, createSelection('app:X')),
  ],
  ['changing the Borrow settings', saveBorrowSettings({ ...DEFAULT_RECORDS.borrowSettings, dailyCount: 10 })],
  ["dismissing today's breach", dismissBreach({ limitId: 'video', localDate: '2027-01-20' })],
  ['shortening the delay', setUnlockDelay(5)],
  ['turning the delay off', setUnlockDelay(0)],
  ['data reset', requestDataReset()],
];

function getUnlockStatus({ state, services: { clock } }: TestApp) {
  return selectUnlockStatus(state, clock.now(), clock.readBootClock());
}

test.each(GUARDED_COMMANDS)('refuses %s while locked', async (_name, command) => {
  const app = await startTestApp(LOCKED_RULES);
  const previousState = selectProtectionState(app.state);

  const result = await app.dispatch(command);
  await app.restart();

  expect(result).toEqual({ status: 'locked' });
  expect(selectProtectionState(app.state)).toEqual(previousState);
});

test.each(GUARDED_COMMANDS)('allows %s once the delay has passed', async (_name, command) => {
  const app = await startTestApp([...LOCKED_RULES, requestedUnlock]);
  app.advanceMinutes(60);

  expect(await app.dispatch(command)).toEqual({ status: 'done' });
});

test.each<NamedCommand>([
  ['adding a block', saveTimeBlock(createBlockDraft({ id: 'new' }))],
  ['adding a limit', saveDailyLimit(createLimitDraft({ id: 'new' }))],
  ['turning a rule on', setRuleEnabled('evening', true)],
  ['turning the master switch on', setMasterEnabled(true)],
  ['dismissing an earlier breach', dismissBreach({ limitId: 'video', localDate: '2027-01-19' })],
  ['lengthening the delay', setUnlockDelay(1440)],
  ['starting a Borrow', startBorrow({ appToken: 'app:Instagram', minutes: 5 })],
  ['ending a Borrow', endBorrow()],
  ['starting Focus', startFocus({ minutes: 25 })],
  ['pausing Focus', pauseFocus()],
  ['resuming Focus', resumeFocus()],
  ['ending Focus', endFocus()],
])('allows %s while locked, twice in a row', async (_name, command) => {
  const app = await startTestApp(LOCKED_RULES);

  expect(await app.dispatch(command)).toEqual({ status: 'done' });
  expect(await app.dispatch(command)).not.toEqual({ status: 'locked' });
});

test('allows choosing voided apps again while locked', async () => {
  const app = await startTestApp([activeProtection, eveningBlock, focusApps, reachedVideoLimit]);
  await app.dispatch(saveSelection({ kind: 'alwaysAvailable' }, createSelection('app:Maps')));
  await changeDelay(app.store, app.services);
  await revokedPermission(app.store, app.services);
  await app.dispatch(requestPermission());

  const statuses = [];
  for (const target of selectMissingSelections(app.state)) {
    statuses.push((await app.dispatch(saveSelection(target, createSelection('app:X')))).status);
  }

  expect(statuses).toEqual(['done', 'done', 'done', 'done']);
});

const VOID_RULES = [...LOCKED_RULES, revokedPermission, approvedPermission];
const BLOCK_WITH_APPS = createBlockDraft({ blockedPlatforms: ['instagram', 'tiktok'] });
const LIMIT_WITH_APPS = createLimitDraft({ blockedPlatforms: ['youtube'] });

test.each<NamedCommand>([
  ['block', saveTimeBlock(BLOCK_WITH_APPS)],
  ['limit', saveDailyLimit(LIMIT_WITH_APPS)],
])('allows saving a %s while locked when only its voided apps change', async (_name, command) => {
  const app = await startTestApp(VOID_RULES);

  expect(await app.dispatch(command)).toEqual({ status: 'done' });
});

test.each<NamedCommand>([
  ['block', saveTimeBlock({ ...BLOCK_WITH_APPS, days: [0] })],
  ['limit', saveDailyLimit({ ...LIMIT_WITH_APPS, minutes: 720 })],
])('refuses another edit of a %s that is saved with its voided apps', async (_name, command) => {
  const app = await startTestApp(VOID_RULES);

  expect(await app.dispatch(command)).toEqual({ status: 'locked' });
});

test.each([
  [59, 'locked'],
  [60, 'done'],
  [74, 'done'],
  [75, 'locked'],
])('%d minutes after a request, and a restart, a change is %s', async (minutes, status) => {
  const app = await startTestApp([...LOCKED_RULES, requestedUnlock]);
  app.advanceMinutes(minutes);
  await app.restart();

  expect(await app.dispatch(setMasterEnabled(false))).toEqual({ status });
});

test('a second request does not restart the wait', async () => {
  const app = await startTestApp([activeProtection, changeDelay, requestedUnlock]);
  app.advanceMinutes(20);

  await app.dispatch(requestUnlock());

  expect(getUnlockStatus(app)).toEqual({
    status: 'waiting',
    availableAt: parseTime('13:00'),
    remainingSeconds: 2400,
  });
});

test('a cancelled request never becomes usable', async () => {
  const app = await startTestApp([activeProtection, changeDelay, requestedUnlock]);

  await app.dispatch(cancelUnlock());
  app.advanceMinutes(60);

  expect(getUnlockStatus(app)).toEqual({ status: 'locked' });
});

test('moving the clock forward does not bring the request closer', async () => {
  const app = await startTestApp([activeProtection, changeDelay, requestedUnlock]);

  app.services.clock.setTime(parseTime('13:05'));
  await app.restart();

  expect(await app.dispatch(setMasterEnabled(false))).toEqual({ status: 'locked' });
  expect(getUnlockStatus(app)).toEqual({
    status: 'waiting',
    availableAt: parseTime('14:05'),
    remainingSeconds: 3600,
  });
});

test('moving the clock back does not revive an expired request', async () => {
  const app = await startTestApp([activeProtection, changeDelay, requestedUnlock]);
  app.advanceMinutes(120);

  app.services.clock.setTime(parseTime('13:05'));

  expect(getUnlockStatus(app)).toEqual({ status: 'locked' });
});

test("moving the clock past the plan's end does not end the delay", async () => {
  const app = await startTestApp([activeProtection, changeDelay]);
  app.services.clock.reboot();
  await app.restart();

  app.services.clock.setTime(parseTime('12-01 12:00'));
  await app.restart();

  expect(await app.dispatch(setMasterEnabled(false))).toEqual({ status: 'locked' });
});

test("opening the app with the clock past the plan's end leaves the rules in force once it is back", async () => {
  const app = await startTestApp([activeProtection, eveningBlock, changeDelay]);
  app.services.clock.setTime(parseTime('12-01 12:00'));
  await app.open();
  await app.close();

  app.services.clock.setTime(parseTime('12:05'));
  app.advanceTo('01-21 23:00');

  expect(app.isShielded('Instagram')).toBe(true);
});

test('an unreadable plan cache does not end the delay', async () => {
  const app = await startTestApp(LOCKED_RULES);
  await app.services.secureStorage.setItem('plan', '{"act');
  app.services.plan.setState('failing');

  await app.restart();

  expect(await app.dispatch(setMasterEnabled(false))).toEqual({ status: 'locked' });
});

test('a request survives a reboot', async () => {
  const app = await startTestApp([activeProtection, changeDelay, requestedUnlock]);
  app.advanceMinutes(40);

  app.services.clock.reboot();
  app.advanceMinutes(25);

  expect(getUnlockStatus(app)).toEqual({
    status: 'unlocked',
    expiresAt: parseTime('13:15'),
    remainingSeconds: 600,
  });
});

test('a longer delay drops a waiting request', async () => {
  const app = await startTestApp([activeProtection, changeDelay, requestedUnlock]);

  await app.dispatch(setUnlockDelay(1440));

  expect(getUnlockStatus(app)).toEqual({ status: 'locked' });
});

test.each([
  ['expires', (app: TestApp) => app.advanceTo('03-01 12:00')],
  ['is refunded', (app: TestApp) => app.services.plan.refund()],
])('the delay ends when the plan %s', async (_name, endPlan) => {
  const app = await startTestApp(LOCKED_RULES);

  endPlan(app);
  await app.open();

  expect(await app.dispatch(deleteRule('evening'))).toEqual({ status: 'done' });
});

test('data reset removes the delay', async () => {
  const app = await startTestApp([...LOCKED_RULES, requestedUnlock]);
  app.advanceMinutes(60);

  await app.dispatch(requestDataReset());
  await app.restart();

  expect(getUnlockStatus(app)).toEqual({ status: 'off' });
});

test('the delay needs the plan', async () => {
  const app = await startTestApp();

  expect(await app.dispatch(setUnlockDelay(5))).toEqual({ status: 'needsPlan' });
});
