import { activeProtection, reachedVideoLimit, videoLimit } from '../../../dev/scenarios/protection';
import { createLimitDraft, createSelection } from '../../../test/protection/drafts';
import { parseTime, startTestApp } from '../../../test/protection/TestApp';
import { deleteRule, dismissBreach, saveDailyLimit, setRuleEnabled } from './commands';
import { selectDailyLimits, selectRuleStatus } from './selectors';

test('shields from the threshold until local midnight with the app closed', async () => {
  const app = await startTestApp([activeProtection, videoLimit]);
  await app.close();

  app.services.screenTime.emitThreshold('video');
  const shieldStates = ['23:59', '01-21 00:00'].map(time => {
    app.advanceTo(time);
    return app.isShielded('YouTube');
  });

  expect(shieldStates).toEqual([true, false]);
});

test('reports a reached limit while the app is open', async () => {
  const app = await startTestApp([activeProtection, videoLimit]);

  app.services.screenTime.emitThreshold('video');
  await app.runTimers(0);

  expect(app.select(selectRuleStatus, 'video')).toEqual({
    status: 'reached',
    endsAt: parseTime('01-21 00:00'),
  });
});

test('a partial threshold is usage, not a breach', async () => {
  const app = await startTestApp([activeProtection, videoLimit]);

  app.services.screenTime.emitThreshold('video', 36);
  app.services.screenTime.emitThreshold('video', 23);
  await app.open();

  expect(app.select(selectRuleStatus, 'video')).toEqual({ status: 'counting', usedMinutes: 36 });
  expect((await app.readHistory()).breaches).toEqual([]);
});

test('usage starts from zero on the next day', async () => {
  const app = await startTestApp([activeProtection, reachedVideoLimit]);

  app.advanceTo('01-21 00:00');

  expect(app.select(selectRuleStatus, 'video')).toEqual({ status: 'counting', usedMinutes: 0 });
});

test.each([
  ['raising the limit', false, { minutes: 60 }],
  ['changing the apps', false, { selection: createSelection('app:YouTube', 'app:Netflix') }],
  ['lowering the limit', true, { minutes: 30 }],
  ['renaming', true, { name: 'Films' }],
])('after %s a reached limit shields: %s', async (_name, isShielded, values) => {
  const app = await startTestApp([activeProtection, reachedVideoLimit]);

  await app.dispatch(saveDailyLimit(createLimitDraft(values)));

  expect(app.isShielded('YouTube')).toBe(isShielded);
});

test('picking the same apps in another order keeps a reached limit', async () => {
  const app = await startTestApp([activeProtection]);
  await app.dispatch(saveDailyLimit(createLimitDraft({ selection: createSelection('app:X', 'app:Reddit') })));
  app.services.screenTime.emitThreshold('video');

  await app.dispatch(saveDailyLimit(createLimitDraft({ selection: createSelection('app:Reddit', 'app:X') })));

  expect(app.isShielded('X')).toBe(true);
});

test('turning a reached limit off and on does not reset it', async () => {
  const app = await startTestApp([activeProtection, reachedVideoLimit]);

  await app.dispatch(setRuleEnabled('video', false));
  await app.dispatch(setRuleEnabled('video', true));

  expect(app.isShielded('YouTube')).toBe(true);
});

test('counts one breach per limit and day, through duplicates and a raised limit', async () => {
  const app = await startTestApp([activeProtection, reachedVideoLimit]);

  app.services.screenTime.emitThreshold('video');
  await app.dispatch(saveDailyLimit(createLimitDraft({ minutes: 60 })));
  app.services.screenTime.emitThreshold('video');
  await app.open();

  expect((await app.readHistory()).breaches).toMatchObject([{ limitName: 'Video', limitMinutes: 45 }]);
});

test('an ignored threshold at 00:05 is no breach, and is registered again only at the next foreground', async () => {
  const app = await startTestApp([activeProtection, videoLimit]);
  app.advanceTo('01-21 00:05');
  const schedule = jest.spyOn(app.services.screenTime, 'schedule');
  const countRegistrations = () =>
    schedule.mock.calls.filter(([window]) => window.thresholds.length > 0).length;

  app.services.screenTime.emitIgnoredThreshold('video');
  await app.runTimers();
  const countAfterSignal = countRegistrations();
  await app.open();
  await app.open();

  expect([countAfterSignal, countRegistrations()]).toEqual([0, 1]);
  expect((await app.readHistory()).breaches).toEqual([]);
});

test('imports each breach once after three weeks away', async () => {
  const app = await startTestApp([activeProtection, videoLimit]);
  await app.close();
  for (let dayIndex = 0; dayIndex < 21; dayIndex += 1) {
    [23, 36, 45, 45].forEach(minutes => app.services.screenTime.emitThreshold('video', minutes));
    app.advanceMinutes(24 * 60);
  }

  await app.open();
  await app.restart();

  const dates = (await app.readHistory()).breaches.map(breach => breach.localDate);
  expect([dates.length, dates[0], dates.at(-1)]).toEqual([21, '2027-01-20', '2027-02-09']);
});

test("dismissing today's breach lifts the shield for today only", async () => {
  const app = await startTestApp([activeProtection, reachedVideoLimit]);

  await app.dispatch(dismissBreach({ limitId: 'video', localDate: '2027-01-20' }));
  await app.restart();
  const isShieldedToday = app.isShielded('YouTube');
  app.advanceTo('01-21 12:00');
  app.services.screenTime.emitThreshold('video');
  await app.open();

  expect([isShieldedToday, app.isShielded('YouTube')]).toEqual([false, true]);
  expect((await app.readHistory()).breaches.map(breach => breach.isDismissed)).toEqual([true, false]);
});

test("dismissing an earlier breach keeps today's shield", async () => {
  const app = await startTestApp([activeProtection, reachedVideoLimit]);
  app.advanceTo('01-21 12:00');
  app.services.screenTime.emitThreshold('video');

  await app.dispatch(dismissBreach({ limitId: 'video', localDate: '2027-01-20' }));

  expect(app.isShielded('YouTube')).toBe(true);
});

test('a breach outlives its limit', async () => {
  const app = await startTestApp([activeProtection, reachedVideoLimit]);

  await app.dispatch(deleteRule('video'));

  expect((await app.readHistory()).breaches).toMatchObject([{ limitName: 'Video' }]);
});

test('a limit without apps monitors nothing', async () => {
  const app = await startTestApp([activeProtection]);

  await app.dispatch(saveDailyLimit(createLimitDraft({ selection: createSelection() })));

  expect(app.select(selectRuleStatus, 'video')).toEqual({ status: 'needsApps' });
  expect(app.services.screenTime.getWindows()).toEqual([]);
});

test('names a limit whose name is blank', async () => {
  const app = await startTestApp();

  await app.dispatch(saveDailyLimit(createLimitDraft({ name: ' ' })));

  expect(selectDailyLimits(app.state)).toMatchObject([{ name: 'Daily limit' }]);
});

test.each([0, 721, 1.5, NaN])('refuses a limit of %d minutes', async minutes => {
  const app = await startTestApp();

  expect(await app.dispatch(saveDailyLimit(createLimitDraft({ minutes })))).toMatchObject({
    status: 'invalid',
  });
});
