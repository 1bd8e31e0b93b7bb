import {
  activeProtection,
  eveningBlock,
  focusApps,
  lateEvening,
  reachedVideoLimit,
  runningBorrow,
  runningFocus,
  videoLimit,
} from '../../../dev/scenarios/protection';
import { createBlockDraft, createBlockSelection, createLimitDraft } from '../../../test/protection/drafts';
import { startTestApp } from '../../../test/protection/TestApp';
import { toastDismissed } from '../app/slice';
import { startBorrow } from '../borrow/commands';
import { BORROW_ERROR_MESSAGE } from '../borrow/openGrant';
import { selectBorrowAvailability } from '../borrow/selectors';
import { SAVE_ERROR_MESSAGE } from '../defineCommand';
import { startFocus } from '../focus/commands';
import { selectFocusStatus } from '../focus/selectors';
import type { AppThunk } from '../types';
import { SYNC_ERROR_MESSAGE } from './applyProtection';
import { deleteRule, dismissBreach, saveDailyLimit, saveTimeBlock, setMasterEnabled } from './commands';
import { RETRY_INTERVAL_SECONDS } from './lifecycle';
import { selectIsSyncFailing, selectProtectionState, selectStatusLine } from './selectors';

const BLOCKING_EVENING = [activeProtection, eveningBlock, focusApps, lateEvening];
const ANY_WRITE = /INSERT|UPDATE|DELETE/;
const redditBlock = createBlockDraft({ endMinute: 420, selection: createBlockSelection('app:Reddit') });

describe.each([
  ['a full disk', ANY_WRITE],
  ['a failing commit', /COMMIT/],
])('with %s', (_fault, failingStatements) => {
  test.each<[string, AppThunk<Promise<{ status: string }>>]>([
    ['editing a block', saveTimeBlock(redditBlock)],
    ['deleting a rule', deleteRule('evening')],
    ['the master switch', setMasterEnabled(false)],
    ['dismissing a breach', dismissBreach({ limitId: 'video', localDate: '2027-01-20' })],
    ['starting Focus', startFocus({ minutes: 25 })],
    ['starting a Borrow', startBorrow({ appToken: 'app:Instagram', minutes: 5 })],
  ])('%s changes nothing and tells the user', async (_name, command) => {
    const app = await startTestApp([...BLOCKING_EVENING, reachedVideoLimit]);
    const readEverything = () => [selectProtectionState(app.state), app.services.screenTime.getShieldSet()];
    const previousValues = readEverything();
    app.services.sqlFile.failStatements(failingStatements);

    const result = await app.dispatch(command);

    expect([result.status, app.state.app.toastMessage]).toEqual(['failed', SAVE_ERROR_MESSAGE]);
    expect(readEverything()).toEqual(previousValues);
    app.services.sqlFile.failStatements(null);
    await app.restart();
    expect(readEverything()).toEqual(previousValues);
  });
});

test('with a full disk a foreground still ends an expired grant', async () => {
  const app = await startTestApp([...BLOCKING_EVENING, runningBorrow]);
  app.services.screenTime.setCallbackFault(() => []);
  app.services.sqlFile.failStatements(ANY_WRITE);
  app.advanceMinutes(6);

  await app.open();

  expect(app.isShielded('Instagram')).toBe(true);
});

test('a session that could not be logged shows as complete, and is logged by the retry', async () => {
  const app = await startTestApp([runningFocus]);
  app.services.sqlFile.failStatements(ANY_WRITE);
  app.advanceMinutes(25);
  await app.runTimers();
  const statusDuringFault = app.select(selectFocusStatus).status;

  app.services.sqlFile.failStatements(null);
  await app.runTimers(RETRY_INTERVAL_SECONDS);

  expect(statusDuringFault).toBe('completed');
  expect((await app.readHistory()).sessions).toMatchObject([{ state: 'completed' }]);
});

describe.each(['listWindows', 'schedule', 'savePolicy'] as const)('when %s rejects', methodName => {
  async function editDuringFault() {
    const app = await startTestApp(BLOCKING_EVENING);
    app.services.screenTime.rejectNextCall(methodName);
    await app.dispatch(saveTimeBlock(redditBlock));
    return app;
  }

  test('the previous shields stay and the user is told', async () => {
    const app = await editDuringFault();

    expect([app.isShielded('Instagram'), app.isShielded('Reddit')]).toEqual([true, false]);
    expect(app.state.app.toastMessage).toBe(SYNC_ERROR_MESSAGE);
    expect(app.select(selectStatusLine)).toEqual({ status: 'syncFailing' });
  });

  test('the previous shields still end on time with the app closed', async () => {
    const app = await editDuringFault();
    await app.close();

    app.advanceTo('01-21 06:01');

    expect(app.isShielded('Instagram')).toBe(false);
  });

  test('a retry applies the change', async () => {
    const app = await editDuringFault();

    await app.runTimers(RETRY_INTERVAL_SECONDS);

    expect([app.isShielded('Instagram'), app.isShielded('Reddit')]).toEqual([false, true]);
    expect(selectIsSyncFailing(app.state)).toBe(false);
  });
});

test('a lasting failure is shown once', async () => {
  const app = await startTestApp(BLOCKING_EVENING);
  jest.spyOn(app.services.screenTime, 'savePolicy').mockRejectedValue(new Error('disk full'));
  await app.dispatch(saveTimeBlock(redditBlock));
  app.store.dispatch(toastDismissed());

  await app.runTimers(3 * RETRY_INTERVAL_SECONDS);

  expect([app.state.app.toastMessage, selectIsSyncFailing(app.state)]).toEqual([null, true]);
});

test('the master switch removes the shields even when the activities cannot be listed', async () => {
  const app = await startTestApp(BLOCKING_EVENING);
  app.services.screenTime.rejectNextCall('listWindows');

  await app.dispatch(setMasterEnabled(false));

  expect(app.isShielded('Instagram')).toBe(false);
});

test('existing limits keep counting when a new one cannot be registered', async () => {
  const app = await startTestApp([activeProtection, videoLimit]);
  app.services.screenTime.rejectNextCall('schedule');

  await app.dispatch(saveDailyLimit(createLimitDraft({ id: 'other' })));

  expect(app.services.screenTime.emitThreshold('video')).toBe(true);
});

test.each(['getAuthStatus', 'getInstallationId', 'readEvents'] as const)(
  'a foreground reconciles the shields although %s rejects',
  async methodName => {
    const app = await startTestApp([activeProtection, eveningBlock]);
    app.services.screenTime.setCallbackFault(() => []);
    app.advanceTo('23:00');
    app.services.screenTime.rejectNextCall(methodName);

    await app.open();

    expect(app.isShielded('Instagram')).toBe(true);
  },
);

test.each(['listWindows', 'schedule', 'savePolicy', 'unshield'] as const)(
  'a Borrow whose %s rejects keeps the shield and costs nothing',
  async methodName => {
    const app = await startTestApp(BLOCKING_EVENING);
    app.services.screenTime.rejectNextCall(methodName);

    const result = await app.dispatch(startBorrow({ appToken: 'app:Instagram', minutes: 5 }));

    expect([result.status, app.state.app.toastMessage]).toEqual(['failed', BORROW_ERROR_MESSAGE]);
    await app.restart();
    expect(app.isShielded('Instagram')).toBe(true);
    expect(app.select(selectBorrowAvailability)).toMatchObject({ status: 'available', remainingCount: 3 });
  },
);

test('a Borrow that meets a revoked permission reports it and costs nothing', async () => {
  const app = await startTestApp(BLOCKING_EVENING);
  app.services.screenTime.revokeAuth({ isStatusStale: true });

  const result = await app.dispatch(startBorrow({ appToken: 'app:Instagram', minutes: 5 }));

  expect(result).toEqual({ status: 'protectionInactive', reason: 'permissionRevoked' });
  expect((await app.readHistory()).grants).toEqual([]);
});

test('a foreground rewrites a policy file that differs from the database', async () => {
  const app = await startTestApp(BLOCKING_EVENING);
  const { screenTime } = app.services;
  await screenTime.savePolicy({ ...screenTime.getPolicy()!, blocks: [] });

  await app.open();

  expect(app.isShielded('Instagram')).toBe(true);
});
