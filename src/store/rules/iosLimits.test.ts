import { activeProtection, focusApps, lateEvening, videoLimit } from '../../../dev/scenarios/protection';
import {
  createBlockDraft,
  createBlockSelection,
  createLimitDraft,
  createSelection,
} from '../../../test/protection/drafts';
import { startTestApp, type TestApp } from '../../../test/protection/TestApp';
import { startBorrow } from '../borrow/commands';
import { saveFocusSettings, startFocus } from '../focus/commands';
import { saveDailyLimit, saveSelection, saveTimeBlock, setRuleEnabled } from './commands';
import { selectIsSyncFailing } from './selectors';

const createTokens = (count: number, prefix = 'app:Extra') =>
  Array.from({ length: count }, (_, index) => `${prefix}${index}`);
const createBlockOf = (tokens: string[], id = 'evening') =>
  createBlockDraft({ id, selection: createBlockSelection(...tokens) });
const createRefusal = (kind: string, maxCount: number) => ({
  status: 'limitExceeded',
  violation: { kind, count: maxCount + 1, maxCount },
});

async function saveDistinctWindows(app: TestApp, count: number) {
  for (let index = 0; index < count; index += 1) {
    await app.dispatch(saveTimeBlock(createBlockDraft({ id: `block${index}`, endMinute: 360 + index })));
  }
}

test('shields 50 apps', async () => {
  const app = await startTestApp([activeProtection, lateEvening]);

  await app.dispatch(saveTimeBlock(createBlockOf(createTokens(50))));

  expect(app.isShielded('Extra49')).toBe(true);
});

test('refuses 51 apps in one rule', async () => {
  const app = await startTestApp([activeProtection]);

  expect(await app.dispatch(saveTimeBlock(createBlockOf(createTokens(51))))).toEqual(
    createRefusal('apps', 50),
  );
});

test.each([
  ['a block', saveTimeBlock(createBlockOf(['app:Maps'], 'other'))],
  ['a limit', saveDailyLimit(createLimitDraft())],
  ['Focus', saveFocusSettings({ selection: createBlockSelection('app:Maps'), blockedPlatforms: [] })],
])('refuses a 51st app in %s and keeps the 50 shielded', async (_name, command) => {
  const app = await startTestApp([activeProtection, lateEvening]);
  await app.dispatch(saveTimeBlock(createBlockOf(createTokens(50))));

  expect(await app.dispatch<unknown>(command)).toEqual(createRefusal('apps', 50));
  expect(app.isShielded('Extra0')).toBe(true);
});

test('counts an app in two rules once', async () => {
  const app = await startTestApp([activeProtection]);
  await app.dispatch(saveTimeBlock(createBlockOf(createTokens(50))));

  expect(await app.dispatch(saveTimeBlock(createBlockOf(createTokens(50), 'other')))).toEqual({
    status: 'done',
  });
});

test('refuses to turn on a rule that would exceed the limit', async () => {
  const app = await startTestApp([activeProtection, videoLimit]);
  await app.dispatch(setRuleEnabled('video', false));
  await app.dispatch(saveTimeBlock(createBlockOf(createTokens(50))));

  expect(await app.dispatch(setRuleEnabled('video', true))).toEqual(createRefusal('apps', 50));
});

test('refuses 51 categories', async () => {
  const app = await startTestApp([activeProtection]);
  const selection = { applicationTokens: [], categoryTokens: createTokens(51, 'category:') };

  expect(await app.dispatch(saveDailyLimit(createLimitDraft({ selection })))).toEqual(
    createRefusal('categories', 50),
  );
});

test('refuses 50 always-available apps', async () => {
  const app = await startTestApp([activeProtection]);

  const result = await app.dispatch(
    saveSelection({ kind: 'alwaysAvailable' }, createSelection(...createTokens(50))),
  );

  expect(result).toEqual(createRefusal('alwaysAvailableApps', 49));
});

test.each([
  ['timeBlocks', (id: string) => saveTimeBlock(createBlockDraft({ id }))],
  ['dailyLimits', (id: string) => saveDailyLimit(createLimitDraft({ id }))],
])('refuses the 21st enabled rule of %s', async (kind, createCommand) => {
  const app = await startTestApp();
  for (const id of createTokens(20, 'rule')) {
    await app.dispatch(createCommand(id));
  }

  expect(await app.dispatch(createCommand('last'))).toEqual(createRefusal(kind, 20));
});

test('refuses a 15th block window, and Borrow still works', async () => {
  const app = await startTestApp([activeProtection, videoLimit, lateEvening]);
  await saveDistinctWindows(app, 14);

  const result = await app.dispatch(saveTimeBlock(createBlockDraft({ endMinute: 500 })));
  await app.dispatch(startBorrow({ appToken: 'app:Instagram', minutes: 5 }));

  expect(result).toEqual(createRefusal('blockWindows', 14));
  expect(app.isShielded('Instagram')).toBe(false);
});

test('replaces a window while all 20 activities are in use', async () => {
  const app = await startTestApp([activeProtection, focusApps, lateEvening]);
  await saveDistinctWindows(app, 14);
  await app.dispatch(startBorrow({ appToken: 'app:Instagram', minutes: 5 }));
  app.services.screenTime.rejectNextCall('cancelWindow');
  await app.dispatch(startFocus({ minutes: 25 }));
  const previousWindowCount = app.services.screenTime.getWindows().length;

  await app.dispatch(saveTimeBlock(createBlockDraft({ id: 'block0', endMinute: 500 })));

  expect(previousWindowCount).toBe(20);
  expect(selectIsSyncFailing(app.state)).toBe(false);
  expect(app.services.screenTime.getWindows().map(window => window.name)).toContain('block_1320_500');
});
