import {
  activeProtection,
  changeDelay,
  eveningBlock,
  focusApps,
  lateEvening,
  reachedVideoLimit,
  runningBorrow,
  runningFocus,
} from '../../../dev/scenarios/protection';
import { createBlockDraft, createLimitDraft } from '../../../test/protection/drafts';
import { startTestApp, type TestApp } from '../../../test/protection/TestApp';
import { startFocus } from '../focus/commands';
import { selectIsPlanActive } from '../plan/selectors';
import { saveDailyLimit, saveTimeBlock, setRuleEnabled } from './commands';
import { selectProtectionState, selectTimeBlocks } from './selectors';

const BUSY_EVENING = [
  activeProtection,
  eveningBlock,
  focusApps,
  lateEvening,
  reachedVideoLimit,
  runningBorrow,
];

const listSlices = ({ state }: TestApp) => [state.rules, state.focus, state.borrow, state.plan];

test('a foreground and idle time that change nothing keep the identity of every slice', async () => {
  const app = await startTestApp([...BUSY_EVENING, changeDelay]);
  await app.restart();
  const previousSlices = listSlices(app);

  await app.open();
  await app.runTimers(60);

  listSlices(app).forEach((slice, index) => expect(slice).toBe(previousSlices[index]));
});

test('a foreground that changes nothing writes nothing to SQLite or secure storage', async () => {
  const app = await startTestApp(BUSY_EVENING);
  const setItem = jest.spyOn(app.services.secureStorage, 'setItem');
  app.services.sqlFile.failStatements(/INSERT|UPDATE|DELETE/);

  await app.open();

  expect(await app.services.eventLog.read()).not.toContain('protectionSyncFailed');
  expect(setItem).not.toHaveBeenCalled();
});

test('a change to a limit keeps the identity of the blocks', async () => {
  const app = await startTestApp(BUSY_EVENING);
  const previousBlocks = selectTimeBlocks(app.state);

  await app.dispatch(setRuleEnabled('video', false));

  expect(selectTimeBlocks(app.state)).toBe(previousBlocks);
});

test('a restart loads the same state', async () => {
  const app = await startTestApp([...BUSY_EVENING, runningFocus, changeDelay]);
  const previousState = selectProtectionState(app.state);

  await app.restart();

  expect(selectProtectionState(app.state)).toEqual(previousState);
});

test('a launch waits for neither the App Store nor Screen Time', async () => {
  const app = await startTestApp(BUSY_EVENING);
  await app.close();
  jest.spyOn(app.services.plan, 'currentEntitlement').mockReturnValue(new Promise(() => {}));
  jest.spyOn(app.services.screenTime, 'getAuthStatus').mockReturnValue(new Promise(() => {}));

  await app.open();

  expect([selectIsPlanActive(app.state), selectTimeBlocks(app.state).length]).toEqual([true, 1]);
});

test('names and labels with a NUL character survive a restart', async () => {
  const app = await startTestApp();
  await app.dispatch(saveTimeBlock(createBlockDraft({ name: 'A\0B' })));
  await app.dispatch(saveDailyLimit(createLimitDraft({ name: 'A\0B' })));
  await app.dispatch(startFocus({ minutes: 5, label: 'A\0B' }));

  await app.restart();

  const { rules, focus } = app.state;
  const storedTexts = [rules.timeBlocks[0].name, rules.dailyLimits[0].name, focus.latestSession.label];
  expect(storedTexts).toEqual(Array(3).fill('A\uFFFDB'));
});
