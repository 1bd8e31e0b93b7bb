import {
  activeProtection,
  approvedPermission,
  eveningBlock,
  lateEvening,
} from '../../../dev/scenarios/protection';
import { createBlockDraft, createBlockSelection, createSelection } from '../../../test/protection/drafts';
import { parseTime, startTestApp } from '../../../test/protection/TestApp';
import { deleteRule, saveSelection, saveTimeBlock, setMasterEnabled, setRuleEnabled } from './commands';
import { selectRuleStatus, selectTimeBlocks } from './selectors';

test('Acceptance check 5: without a plan a block is inactive and shields nothing', async () => {
  const app = await startTestApp([approvedPermission, eveningBlock, lateEvening]);

  expect(app.select(selectRuleStatus, 'evening')).toEqual({ status: 'inactive' });
  expect(app.isShielded('Instagram')).toBe(false);
});

test('Acceptance check 6: a block from 22:00 to 06:00 starts and stops with the app closed throughout', async () => {
  const app = await startTestApp([activeProtection]);
  await app.dispatch(saveTimeBlock(createBlockDraft({ days: [3] })));
  await app.close();

  const shieldStates = ['21:59', '23:00', '01-21 05:59', '01-21 06:01', '01-21 23:00'].map(time => {
    app.advanceTo(time);
    return app.isShielded('Instagram');
  });

  expect(shieldStates).toEqual([false, true, true, false, false]);
});

test('shields at once when a block is saved during its window', async () => {
  const app = await startTestApp([activeProtection, lateEvening, eveningBlock]);

  expect(app.isShielded('Instagram')).toBe(true);
});

test('keeps an app shielded until the last overlapping block ends', async () => {
  const app = await startTestApp([activeProtection, eveningBlock]);
  const selection = createBlockSelection('app:Instagram');
  await app.dispatch(
    saveTimeBlock(createBlockDraft({ id: 'morning', startMinute: 300, endMinute: 480, selection })),
  );

  app.advanceTo('01-21 07:00');

  expect([app.isShielded('Instagram'), app.isShielded('TikTok')]).toEqual([true, false]);
});

test.each([
  ['the end', { block_540_600: 0, block_600_660: 5000 }],
  ['the start', { block_540_600: 5000, block_600_660: 0 }],
])(
  'shields through adjacent blocks when %s calls back first',
  async (_edge, delays: Record<string, number>) => {
    const app = await startTestApp([activeProtection]);
    await app.dispatch(saveTimeBlock(createBlockDraft({ id: 'first', startMinute: 540, endMinute: 600 })));
    await app.dispatch(saveTimeBlock(createBlockDraft({ id: 'second', startMinute: 600, endMinute: 660 })));
    await app.close();
    app.services.screenTime.setCallbackFault(({ windowName }) => [delays[windowName] ?? 0]);
    app.advanceTo('01-21 09:30');
    const shieldStates: boolean[] = [];
    app.services.screenTime.subscribeToCallbacks(() => shieldStates.push(app.isShielded('Instagram')));

    app.advanceTo('01-21 10:30');

    expect(shieldStates).toEqual([true, true]);
  },
);

test('an overnight block recovers by itself from a dropped end callback', async () => {
  const app = await startTestApp([activeProtection]);
  await app.dispatch(saveTimeBlock(createBlockDraft({ startMinute: 21 * 60, endMinute: 9 * 60 })));
  await app.close();
  app.services.screenTime.setCallbackFault(({ boundaryAt }) =>
    boundaryAt === parseTime('01-21 09:00') ? [] : [0],
  );

  const shieldStates = ['01-21 22:00', '01-22 10:00', '01-22 22:00', '01-23 10:00'].map(time => {
    app.advanceTo(time);
    return app.isShielded('Instagram');
  });

  expect(shieldStates).toEqual([true, false, true, false]);
});

test.each([
  ['entering', true],
  ['leaving', false],
])('%s the app starts a block whose callback was dropped', async (_name, isActive) => {
  const app = await startTestApp([activeProtection, eveningBlock]);
  app.services.screenTime.setCallbackFault(() => []);
  app.advanceTo('23:00');

  app.services.appActivity.setIsActive(isActive);
  await app.runTimers(0);

  expect(app.isShielded('Instagram')).toBe(true);
});

test.each([
  ['the master switch', setMasterEnabled(false)],
  ['turning the rule off', setRuleEnabled('evening', false)],
  ['deleting the rule', deleteRule('evening')],
])('%s removes every shield and activity', async (_name, command) => {
  const app = await startTestApp([activeProtection, eveningBlock, lateEvening]);

  await app.dispatch(command);

  expect(app.isShielded('Instagram')).toBe(false);
  expect(app.services.screenTime.getWindows()).toEqual([]);
});

test('turning the master switch back on restores the shields', async () => {
  const app = await startTestApp([activeProtection, eveningBlock, lateEvening]);
  await app.dispatch(setMasterEnabled(false));

  await app.dispatch(setMasterEnabled(true));

  expect(app.isShielded('Instagram')).toBe(true);
});

test('"everything else" spares the always-available apps, even one that the block names', async () => {
  const app = await startTestApp([activeProtection, lateEvening]);
  await app.dispatch(saveSelection({ kind: 'alwaysAvailable' }, createSelection('app:Maps', 'app:TikTok')));
  const selection = { ...createBlockSelection('app:TikTok'), blocksEverythingElse: true };

  await app.dispatch(saveTimeBlock(createBlockDraft({ selection })));

  expect(['Chess', 'Maps', 'TikTok'].map(name => app.isShielded(name))).toEqual([true, false, false]);
});

test('registers no window again when an edit leaves the times unchanged', async () => {
  const app = await startTestApp([activeProtection, eveningBlock]);
  const schedule = jest.spyOn(app.services.screenTime, 'schedule');

  await app.dispatch(saveTimeBlock(createBlockDraft({ name: 'Night', days: [1] })));

  expect(schedule).not.toHaveBeenCalled();
});

test('registers every window once more after a change of time zone', async () => {
  const app = await startTestApp([activeProtection, eveningBlock]);
  const schedule = jest.spyOn(app.services.screenTime, 'schedule');
  app.services.clock.setTimeZone('Asia/Tokyo');

  await app.open();
  await app.open();

  expect(schedule.mock.calls.map(([window]) => window.name)).toEqual(
    app.services.screenTime.getWindows().map(window => window.name),
  );
});

test('a change of time zone while the plan is unknown is registered once the plan is known', async () => {
  const app = await startTestApp([activeProtection, eveningBlock]);
  await app.services.secureStorage.setItem('plan', '{"act');
  app.services.plan.setOptions({ isFailing: true });
  app.services.clock.setTimeZone('Asia/Tokyo');
  await app.restart();
  const schedule = jest.spyOn(app.services.screenTime, 'schedule');

  app.services.plan.setOptions({ isFailing: false });
  await app.open();
  await app.open();

  expect(schedule).toHaveBeenCalledWith(expect.objectContaining({ name: 'block_1320_360' }));
});

test('a double tap on Save creates one block', async () => {
  const app = await startTestApp([activeProtection]);

  await Promise.all([1, 2].map(() => app.dispatch(saveTimeBlock(createBlockDraft()))));

  expect(selectTimeBlocks(app.state)).toHaveLength(1);
});

test('keeps blocks, their text and their order across an edit and a restart', async () => {
  const app = await startTestApp([eveningBlock]);
  await app.dispatch(saveTimeBlock(createBlockDraft({ id: 'a', name: `  Café'); -- 🌙 ` })));
  await app.dispatch(setRuleEnabled('evening', false));
  const previousBlocks = selectTimeBlocks(app.state);

  await app.restart();

  expect(selectTimeBlocks(app.state)).toEqual(previousBlocks);
  expect(previousBlocks.map(block => block.name)).toEqual(['Evening', `Café'); -- 🌙`]);
});

test.each([
  ['name', { name: '   ' }, 'Give this block a name.'],
  ['name', { name: 'x'.repeat(31) }, 'Use 30 characters or fewer.'],
  ['days', { days: [] }, 'Choose at least one day.'],
  ['days', { days: [7] }, 'Choose at least one day.'],
  ['startMinute', { startMinute: 1440 }, 'Choose a whole number from 0 to 1439.'],
  ['endMinute', { startMinute: 1435, endMinute: 9 }, 'iOS needs a block to last at least 15 minutes.'],
])('refuses an invalid %s: %j', async (field, values, message) => {
  const app = await startTestApp();

  const result = await app.dispatch(saveTimeBlock(createBlockDraft(values)));

  expect(result).toEqual({ status: 'invalid', errors: { [field]: message } });
  expect(selectTimeBlocks(app.state)).toEqual([]);
});

test.each([
  ['15 minutes across midnight', { startMinute: 1435, endMinute: 10 }],
  ['24 hours', { startMinute: 600, endMinute: 600 }],
])('accepts a block of %s', async (_name, values) => {
  const app = await startTestApp([activeProtection]);
  await app.dispatch(saveTimeBlock(createBlockDraft(values)));

  app.advanceTo('01-21 00:05');

  expect(app.isShielded('Instagram')).toBe(true);
});
