import {
  activeProtection,
  eveningBlock,
  focusApps,
  hourCooldown,
  lateEvening,
  reachedVideoLimit,
  runningBorrow,
  runningFocus,
  workBlock,
} from '../../../dev/scenarios/protection';
import { createSelection } from '../../../test/protection/drafts';
import { parseTime, startTestApp, type TestApp } from '../../../test/protection/TestApp';
import type { BorrowSettings } from '../../types/borrow';
import { saveSelection, setMasterEnabled } from '../rules/commands';
import { endBorrow, pickBorrowApp, saveBorrowSettings, startBorrow } from './commands';
import { selectBorrowableApps, selectBorrowAvailability, selectBorrowSettings } from './selectors';

const BLOCKING_EVENING = [activeProtection, eveningBlock, lateEvening];

const borrowApp = (app: TestApp, name = 'Instagram', minutes = 2) =>
  app.dispatch(startBorrow({ appToken: `app:${name}`, minutes }));
const changeSettings = (app: TestApp, changes: Partial<BorrowSettings>) =>
  app.dispatch(saveBorrowSettings({ ...selectBorrowSettings(app.state), ...changes }));

describe('expiry', () => {
  test.each(['23:00', '23:59', '01-21 00:02'])(
    'Acceptance check 8: an app borrowed at %s is shielded after two minutes with the app closed throughout',
    async time => {
      const app = await startTestApp([activeProtection, eveningBlock]);
      app.advanceTo(time);
      await borrowApp(app);
      await app.close();

      app.advanceMinutes(1.9);
      expect([app.isShielded('Instagram'), app.isShielded('TikTok')]).toEqual([false, true]);
      app.advanceMinutes(0.1);
      expect(app.isShielded('Instagram')).toBe(true);
    },
  );

  test('a callback 0.9 seconds early still ends the grant', async () => {
    const app = await startTestApp(BLOCKING_EVENING);
    app.services.screenTime.setCallbackFault(({ windowName }) =>
      windowName.startsWith('borrow_') ? [-900] : [],
    );
    await borrowApp(app);

    app.services.clock.advance(120_000 - 900);
    await app.runTimers();

    expect(app.isShielded('Instagram')).toBe(true);
  });

  test('the backup window ends the grant when its callback is dropped', async () => {
    const app = await startTestApp([...BLOCKING_EVENING, runningBorrow]);
    await app.close();
    app.services.screenTime.setCallbackFault(({ windowName }) =>
      windowName.startsWith('borrow_') ? [] : [0],
    );

    app.advanceMinutes(6);

    expect(app.isShielded('Instagram')).toBe(true);
  });

  test.each([
    ['the next foreground', (app: TestApp) => app.open()],
    ['the open app', (app: TestApp) => app.runTimers()],
  ])('%s ends the grant when every callback is dropped', async (_name, runApp) => {
    const app = await startTestApp([...BLOCKING_EVENING, runningBorrow]);
    app.services.screenTime.setCallbackFault(() => []);
    app.advanceMinutes(5);

    await runApp(app);

    expect(app.isShielded('Instagram')).toBe(true);
    expect((await app.readHistory()).grants).toMatchObject([{ state: 'expired' }]);
  });

  test('a restart keeps the app open until the original end', async () => {
    const app = await startTestApp([...BLOCKING_EVENING, runningBorrow]);
    app.advanceMinutes(2);

    await app.restart();

    expect(app.services.screenTime.getGrant()).toEqual({
      appToken: 'app:Instagram',
      endsAt: parseTime('23:05'),
    });
  });

  test('turning the rules off and on revokes the grant', async () => {
    const app = await startTestApp([...BLOCKING_EVENING, runningBorrow]);

    await app.dispatch(setMasterEnabled(false));
    await app.dispatch(setMasterEnabled(true));

    expect(app.isShielded('Instagram')).toBe(true);
    expect((await app.readHistory()).grants).toMatchObject([{ state: 'revoked' }]);
  });

  test('setting the clock back revokes the grant instead of lengthening it', async () => {
    const app = await startTestApp([...BLOCKING_EVENING, runningBorrow]);

    app.services.clock.setTime(parseTime('22:10'));
    await app.open();

    expect(app.isShielded('Instagram')).toBe(true);
  });

  test('a grant made under a clock set ahead opens nothing once it is back, with the app closed', async () => {
    const app = await startTestApp([activeProtection, eveningBlock]);
    app.services.clock.setTime(parseTime('02-10 23:00'));
    await app.dispatch(startBorrow({ appToken: 'app:Instagram', minutes: 5 }));
    await app.close();

    app.services.clock.setTime(parseTime('12:05'));
    app.advanceTo('01-21 23:00');

    expect(app.isShielded('Instagram')).toBe(true);
  });

  test('setting the clock back does not revive an expired grant', async () => {
    const app = await startTestApp([...BLOCKING_EVENING, runningBorrow]);
    app.advanceMinutes(30);
    await app.open();

    app.services.clock.setTime(parseTime('23:01'));
    await app.open();

    expect(app.isShielded('Instagram')).toBe(true);
  });
});

describe('availability', () => {
  test('Acceptance check 9: a second request within a 60-minute cooldown is refused with its end', async () => {
    const app = await startTestApp([...BLOCKING_EVENING, hourCooldown]);
    await borrowApp(app);
    app.advanceMinutes(9);

    expect(await borrowApp(app)).toEqual({ status: 'cooldownActive', availableAt: parseTime('01-21 00:02') });
  });

  test('"End now" shields the app and starts the cooldown', async () => {
    const app = await startTestApp([...BLOCKING_EVENING, runningBorrow]);
    app.advanceMinutes(1);

    await app.dispatch(endBorrow());

    expect(app.isShielded('Instagram')).toBe(true);
    expect(await borrowApp(app)).toEqual({ status: 'cooldownActive', availableAt: parseTime('23:31') });
  });

  test('the daily count holds across a restart and resets at midnight', async () => {
    const app = await startTestApp(BLOCKING_EVENING);
    await changeSettings(app, { dailyCount: 1, cooldownMinutes: 0 });
    await borrowApp(app);
    app.advanceTo('23:59');
    await app.restart();

    expect(await borrowApp(app)).toEqual({ status: 'dailyCountReached' });
    app.advanceMinutes(1);
    expect(await borrowApp(app)).toEqual({ status: 'done' });
  });

  test('a daily count of 0 turns Borrow off', async () => {
    const app = await startTestApp(BLOCKING_EVENING);
    await changeSettings(app, { dailyCount: 0 });

    expect(await borrowApp(app)).toEqual({ status: 'turnedOff' });
  });

  test.each([
    ['protectionInactive', [eveningBlock, lateEvening]],
    ['nothingBlocked', [activeProtection, eveningBlock]],
    ['appNotBlocked', [activeProtection, reachedVideoLimit]],
    ['focusRunning', [...BLOCKING_EVENING, focusApps, runningFocus]],
    ['done', [...BLOCKING_EVENING, runningFocus]],
  ])('a request resolves %s', async (status, scenarios) => {
    const app = await startTestApp(scenarios);

    expect(await borrowApp(app)).toMatchObject({ status });
  });

  test('a double tap starts one grant', async () => {
    const app = await startTestApp(BLOCKING_EVENING);

    const results = await Promise.all([borrowApp(app), borrowApp(app)]);

    expect(results.map(result => result.status)).toEqual(['done', 'grantActive']);
    expect((await app.readHistory()).grants).toHaveLength(1);
  });

  test('a grant made under a clock that was far ahead causes no lasting cooldown', async () => {
    const app = await startTestApp(BLOCKING_EVENING);
    app.services.clock.setTime(parseTime('02-10 23:00'));
    await borrowApp(app);

    app.services.clock.setTime(parseTime('23:10'));

    expect(await borrowApp(app)).toEqual({ status: 'done' });
  });

  test.each([0, 16])('refuses a length of %d minutes', async minutes => {
    const app = await startTestApp(BLOCKING_EVENING);

    expect(await borrowApp(app, 'Instagram', minutes)).toMatchObject({ status: 'invalid' });
  });

  test.each([
    { dailyCount: 11 },
    { cooldownMinutes: 121 },
    { launchDelaySeconds: 2 },
    { launchDelaySeconds: 31 },
  ])('refuses the settings %j', async changes => {
    expect(await changeSettings(await startTestApp(), changes)).toMatchObject({ status: 'invalid' });
  });

  test('keeps the pause setting across a restart', async () => {
    const app = await startTestApp();
    await changeSettings(app, { launchDelaySeconds: 10 });

    await app.restart();

    expect(selectBorrowSettings(app.state).launchDelaySeconds).toBe(10);
  });
});

describe('borrowable apps', () => {
  test('lists each shielded app with its rule and end, without always-available apps', async () => {
    const app = await startTestApp([...BLOCKING_EVENING, reachedVideoLimit]);
    await app.dispatch(saveSelection({ kind: 'alwaysAvailable' }, createSelection('app:TikTok')));

    expect(app.select(selectBorrowableApps)).toEqual([
      { appToken: 'app:Instagram', source: 'timeBlock', name: 'Evening', endsAt: parseTime('01-21 06:00') },
      { appToken: 'app:YouTube', source: 'dailyLimit', name: 'Video', endsAt: parseTime('01-21 00:00') },
    ]);
  });

  test('offers another app only while a category is in force', async () => {
    const app = await startTestApp([activeProtection, workBlock, eveningBlock]);

    expect(app.select(selectBorrowAvailability)).toMatchObject({ canPickAnotherApp: true });
    app.advanceTo('23:00');
    expect(app.select(selectBorrowAvailability)).toMatchObject({ canPickAnotherApp: false });
  });

  test('remembers an app of a blocked category and borrows it', async () => {
    const app = await startTestApp([activeProtection, workBlock]);
    app.services.screenTime.setNextPickerResult(createSelection('app:Chess'));
    await app.dispatch(pickBorrowApp());
    await app.restart();
    const wasShielded = app.isShielded('Chess');

    await borrowApp(app, 'Chess');

    expect([wasShielded, app.isShielded('Chess')]).toEqual([true, false]);
  });

  test.each([
    ['notOneApp', createSelection('app:Chess', 'app:X')],
    ['notOneApp', { applicationTokens: [], categoryTokens: ['category:Games'] }],
    ['alwaysAvailable', createSelection('app:Maps')],
    ['cancelled', null],
  ])('the picker resolves %s for %j', async (status, pickerResult) => {
    const app = await startTestApp([activeProtection, workBlock]);
    await app.dispatch(saveSelection({ kind: 'alwaysAvailable' }, createSelection('app:Maps')));
    app.services.screenTime.setNextPickerResult(pickerResult);

    expect(await app.dispatch(pickBorrowApp())).toEqual({ status });
  });
});
