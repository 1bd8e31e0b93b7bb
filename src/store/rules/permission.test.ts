import {
  activePlan,
  activeProtection,
  deniedPermission,
  eveningBlock,
  focusApps,
  lateEvening,
  revokedPermission,
  videoLimit,
} from '../../../dev/scenarios/protection';
import { createBlockDraft, createBlockSelection, createSelection } from '../../../test/protection/drafts';
import { parseTime, startTestApp, type TestApp } from '../../../test/protection/TestApp';
import { SECOND_MS } from '../../constants/time';
import type { SelectionTarget } from '../../types/rules';
import { saveSelection, saveTimeBlock, setRuleEnabled } from './commands';
import { AUTH_SETTLING_MS } from './lifecycle';
import { requestPermission } from './permission';
import { pickApps } from './pickApps';
import {
  selectMissingSelections,
  selectPermissionStatus,
  selectProtectionStatus,
  selectRuleStatus,
  selectTimeBlocks,
} from './selectors';

const BLOCKING_EVENING = [activeProtection, eveningBlock, lateEvening];

async function chooseApps(app: TestApp, target: SelectionTarget, ...tokens: string[]) {
  app.services.screenTime.setNextPickerResult(createSelection(...tokens));
  await app.dispatch(pickApps(createSelection(), 'Apps'));
  await app.dispatch(saveSelection(target, createSelection(...tokens)));
}

test('never asks for permission by itself on a fresh installation', async () => {
  const app = await startTestApp();
  const requestAuth = jest.spyOn(app.services.screenTime, 'requestAuth');

  await app.runTimers(60);

  expect(requestAuth).not.toHaveBeenCalled();
});

test('a cold start that reads notDetermined keeps its shields throughout', async () => {
  const app = await startTestApp(BLOCKING_EVENING);
  await app.close();
  const savePolicy = jest.spyOn(app.services.screenTime, 'savePolicy');

  await app.open();
  const statusAtLaunch = await app.services.screenTime.getAuthStatus();
  await app.runTimers(AUTH_SETTLING_MS / SECOND_MS);

  expect(statusAtLaunch).toBe('notDetermined');
  expect(new Set(savePolicy.mock.calls.map(([policy]) => policy.blocks.length))).toEqual(new Set([1]));
  expect([app.isShielded('Instagram'), selectPermissionStatus(app.state)]).toEqual([true, 'approved']);
});

test('an error while confirming permission voids nothing', async () => {
  const app = await startTestApp(BLOCKING_EVENING);
  await app.restart();
  app.services.screenTime.rejectNextCall('requestAuth');

  await app.runTimers(AUTH_SETTLING_MS / SECOND_MS);

  expect(await app.services.eventLog.read()).toContain('requestAuthFailed');
  expect(app.isShielded('Instagram')).toBe(true);
});

test('a refused confirmation lowers the stored status', async () => {
  const app = await startTestApp(BLOCKING_EVENING);
  await app.restart();
  jest.spyOn(app.services.screenTime, 'requestAuth').mockResolvedValue('denied');

  await app.runTimers(AUTH_SETTLING_MS / SECOND_MS);

  expect(selectPermissionStatus(app.state)).toBe('permissionRevoked');
});

test('a request can be repeated after a refusal', async () => {
  const app = await startTestApp([activePlan, deniedPermission, eveningBlock, lateEvening]);
  const previousStatus = app.select(selectProtectionStatus);
  app.services.screenTime.setAuthResponse('approved');

  await app.dispatch(requestPermission());

  expect(previousStatus).toMatchObject({ reason: 'permissionDenied' });
  expect(app.isShielded('Instagram')).toBe(true);
});

test('notices permission that was granted in Settings', async () => {
  const app = await startTestApp([activePlan, deniedPermission]);
  app.services.screenTime.approveAuth();

  await app.open();

  expect(app.select(selectProtectionStatus)).toEqual({ status: 'active' });
});

test('a double tap requests permission once', async () => {
  const app = await startTestApp();

  const results = await Promise.all([1, 2].map(() => app.dispatch(requestPermission())));

  expect(results).toEqual([{ status: 'approved' }, { status: 'busy' }]);
});

test.each([
  ['the status reads denied', false, false],
  ['the status is stale', true, false],
  ['the app was closed', true, true],
])('detects a revocation when %s', async (_name, isStatusStale, isClosed) => {
  const app = await startTestApp(BLOCKING_EVENING);
  if (isClosed) {
    await app.close();
  }
  app.services.screenTime.revokeAuth({ isStatusStale });

  await app.open();
  await app.open();

  expect(app.select(selectProtectionStatus)).toEqual({
    status: 'inactive',
    reason: 'permissionRevoked',
    since: parseTime('23:00'),
  });
});

test('after a restore to a new phone, rules are inactive and every selection is asked for again', async () => {
  const app = await startTestApp([...BLOCKING_EVENING, videoLimit, focusApps]);
  await chooseApps(app, { kind: 'alwaysAvailable' }, 'app:Maps');
  await app.close();
  app.services.screenTime.restoreToNewPhone();

  await app.open();

  expect(selectPermissionStatus(app.state)).toBe('newPhone');
  expect(app.select(selectRuleStatus, 'evening')).toEqual({ status: 'inactive' });
  expect(selectMissingSelections(app.state).map(({ kind, isVoid }) => [kind, isVoid])).toEqual([
    ['alwaysAvailable', true],
    ['timeBlock', true],
    ['dailyLimit', true],
    ['focus', true],
  ]);
});

test('blocking resumes after a new permission and a new selection', async () => {
  const app = await startTestApp([...BLOCKING_EVENING, revokedPermission]);

  await app.dispatch(requestPermission());
  await chooseApps(app, { kind: 'timeBlock', id: 'evening' }, 'app:Instagram');

  expect(app.isShielded('Instagram')).toBe(true);
  expect(selectMissingSelections(app.state)).toEqual([]);
});

test('a block whose apps are void says so, even while it still closes websites', async () => {
  const app = await startTestApp([...BLOCKING_EVENING, revokedPermission]);

  await app.dispatch(requestPermission());

  expect(app.select(selectRuleStatus, 'evening')).toEqual({ status: 'needsApps' });
});

test('"everything else" stays off until the always-available apps are chosen again', async () => {
  const app = await startTestApp([activeProtection, lateEvening]);
  await chooseApps(app, { kind: 'alwaysAvailable' }, 'app:Maps');
  const selection = { ...createBlockSelection(), blocksEverythingElse: true };
  await app.dispatch(saveTimeBlock(createBlockDraft({ selection })));
  await revokedPermission(app.store, app.services);

  await app.dispatch(requestPermission());
  const wasShielded = app.isShielded('Chess');
  await chooseApps(app, { kind: 'alwaysAvailable' }, 'app:Maps');

  expect([wasShielded, app.isShielded('Chess'), app.isShielded('Maps')]).toEqual([false, true, false]);
});

test('an editor that was open during a revocation cannot save void tokens', async () => {
  const app = await startTestApp([...BLOCKING_EVENING, revokedPermission]);

  await app.dispatch(saveTimeBlock(createBlockDraft()));

  expect(selectMissingSelections(app.state)).toMatchObject([{ id: 'evening', isVoid: true }]);
});

test('the picker needs permission', async () => {
  const app = await startTestApp();

  expect(await app.dispatch(pickApps(createSelection(), 'Apps'))).toEqual({ status: 'needsPermission' });
});

test('cancelling the picker keeps the earlier selection', async () => {
  const app = await startTestApp(BLOCKING_EVENING);
  const previousBlocks = selectTimeBlocks(app.state);
  app.services.screenTime.setNextPickerResult(null);

  const result = await app.dispatch(pickApps(createSelection('app:Instagram'), 'Apps'));

  expect(result).toEqual({ status: 'cancelled' });
  expect(selectTimeBlocks(app.state)).toBe(previousBlocks);
});

test('an unauthorized picker reveals a revocation', async () => {
  const app = await startTestApp(BLOCKING_EVENING);
  await app.dispatch(setRuleEnabled('evening', false));
  app.services.screenTime.revokeAuth({ isStatusStale: true });

  const result = await app.dispatch(pickApps(createSelection(), 'Apps'));

  expect([result.status, selectPermissionStatus(app.state)]).toEqual([
    'needsPermission',
    'permissionRevoked',
  ]);
});

test('a token that iOS has changed can be replaced by choosing the apps again', async () => {
  const app = await startTestApp(BLOCKING_EVENING);

  await chooseApps(app, { kind: 'timeBlock', id: 'evening' }, 'app:InstagramReissued');

  expect(app.services.screenTime.getShieldSet().applicationTokens).toEqual(['app:InstagramReissued']);
});
