import {
  activeProtection,
  eveningBlock,
  focusApps,
  lateEvening,
  runningBorrow,
  runningFocus,
} from '../../../dev/scenarios/protection';
import { parseTime, startTestApp } from '../../../test/protection/TestApp';
import { setMasterEnabled } from '../rules/commands';
import { acknowledgeFocus, endFocus, pauseFocus, resumeFocus, startFocus } from './commands';
import { selectFocusMode, selectFocusRemainingSeconds, selectFocusStatus } from './selectors';

const BLOCKING_FOCUS = [activeProtection, focusApps, runningFocus];

test('Acceptance check 7: without a plan, five minutes of Focus are logged as a completed timer', async () => {
  const app = await startTestApp([focusApps]);

  await app.dispatch(startFocus({ minutes: 5 }));
  expect(app.select(selectFocusStatus)).toMatchObject({ status: 'running', isBlocking: false });
  app.advanceMinutes(5);
  await app.runTimers();

  expect((await app.readHistory()).sessions).toMatchObject([
    { state: 'completed', blocking: false, focusedMinutes: 5 },
  ]);
});

test('a session at 23:30 shields past midnight and ends with the app closed', async () => {
  const app = await startTestApp([activeProtection, focusApps]);
  app.advanceTo('23:30');
  await app.dispatch(startFocus({ minutes: 120 }));
  await app.close();

  const shieldStates = ['01-21 01:29', '01-21 01:30'].map(time => {
    app.advanceTo(time);
    return app.isShielded('YouTube');
  });

  expect(shieldStates).toEqual([true, false]);
});

test('logs a session that ended while the app was closed at its true end', async () => {
  const app = await startTestApp([runningFocus]);
  await app.close();
  app.advanceTo('01-25 09:00');

  await app.open();

  expect((await app.readHistory()).sessions).toMatchObject([
    { state: 'completed', endedAt: parseTime('12:25'), localDate: '2027-01-20' },
  ]);
});

test('a running session survives a restart', async () => {
  const app = await startTestApp([runningFocus]);
  app.advanceMinutes(10);

  await app.restart();

  expect(app.select(selectFocusRemainingSeconds)).toBe(15 * 60);
});

test('a paused session keeps its remaining time across days and a restart', async () => {
  const app = await startTestApp([runningFocus]);
  app.advanceMinutes(10);
  await app.dispatch(pauseFocus());
  app.advanceTo('01-23 12:00');

  await app.restart();

  expect([app.select(selectFocusStatus).status, app.select(selectFocusRemainingSeconds)]).toEqual([
    'paused',
    900,
  ]);
});

test('a pause lifts the shields, and resuming restores them until the moved end', async () => {
  const app = await startTestApp(BLOCKING_FOCUS);

  await app.dispatch(pauseFocus());
  const isShieldedInPause = app.isShielded('YouTube');
  app.advanceMinutes(60);
  await app.dispatch(resumeFocus());
  const laterStates = ['13:24', '13:25'].map(time => {
    app.advanceTo(time);
    return app.isShielded('YouTube');
  });

  expect([isShieldedInPause, ...laterStates]).toEqual([false, true, false]);
});

test('End lifts the shields and logs the focused minutes without the pause', async () => {
  const app = await startTestApp(BLOCKING_FOCUS);
  app.advanceMinutes(7);
  await app.dispatch(pauseFocus());
  app.advanceMinutes(30);
  await app.dispatch(resumeFocus());
  app.advanceMinutes(3.5);

  await app.dispatch(endFocus());

  expect((await app.readHistory()).sessions).toMatchObject([{ state: 'cancelled', focusedMinutes: 10 }]);
  expect(app.isShielded('YouTube')).toBe(false);
});

test.each([
  ['End', endFocus()],
  ['Pause', pauseFocus()],
])('%s after the countdown has run out leaves the session completed', async (_name, command) => {
  const app = await startTestApp([runningFocus]);
  app.advanceMinutes(25);

  await app.dispatch(command);

  expect((await app.readHistory()).sessions).toMatchObject([{ state: 'completed' }]);
});

test('a new session first logs one that has run out', async () => {
  const app = await startTestApp([runningFocus]);
  app.advanceMinutes(30);

  await app.dispatch(startFocus({ minutes: 5 }));

  expect((await app.readHistory()).sessions.map(session => session.state)).toEqual(['completed', 'running']);
});

test('a double tap starts one session', async () => {
  const app = await startTestApp();

  const results = await Promise.all([1, 2].map(() => app.dispatch(startFocus({ minutes: 25 }))));

  expect(results).toEqual([{ status: 'done' }, { status: 'alreadyStarted' }]);
  expect((await app.readHistory()).sessions).toHaveLength(1);
});

test('a session that started as a timer stays one after a purchase', async () => {
  const app = await startTestApp([focusApps, runningFocus, activeProtection]);

  expect(app.select(selectFocusStatus)).toMatchObject({ status: 'running', isBlocking: false });
  expect(app.isShielded('YouTube')).toBe(false);
});

test('a blocking session reports that it is only a timer once rules are turned off', async () => {
  const app = await startTestApp(BLOCKING_FOCUS);

  await app.dispatch(setMasterEnabled(false));

  expect(app.select(selectFocusStatus)).toMatchObject({ status: 'running', isBlocking: false });
});

test('the first blocking session needs apps', async () => {
  const app = await startTestApp([activeProtection]);

  expect(app.select(selectFocusMode)).toBe('needsApps');
});

test('starting a blocking session revokes the active grant', async () => {
  const app = await startTestApp([activeProtection, focusApps, eveningBlock, lateEvening, runningBorrow]);

  await app.dispatch(startFocus({ minutes: 25 }));
  await app.dispatch(endFocus());

  expect((await app.readHistory()).grants).toMatchObject([{ state: 'revoked' }]);
  expect(app.isShielded('Instagram')).toBe(true);
});

test('resuming revokes a grant that started during the pause', async () => {
  const app = await startTestApp([eveningBlock, lateEvening, ...BLOCKING_FOCUS]);
  await app.dispatch(pauseFocus());
  await runningBorrow(app.store, app.services);

  await app.dispatch(resumeFocus());

  expect((await app.readHistory()).grants).toMatchObject([{ state: 'revoked' }]);
});

test('the completion state lasts across a restart until it is acknowledged', async () => {
  const app = await startTestApp([runningFocus]);
  app.advanceMinutes(25);
  await app.restart();
  const previousStatus = app.select(selectFocusStatus).status;

  await app.dispatch(acknowledgeFocus());
  await app.restart();

  expect([previousStatus, app.select(selectFocusStatus).status]).toEqual(['completed', 'idle']);
});

test('after the clock is set back, a session lasts no longer than planned', async () => {
  const app = await startTestApp(BLOCKING_FOCUS);
  app.services.clock.setTime(parseTime('01-10 12:00'));

  await app.open();
  app.advanceMinutes(25);

  expect([app.select(selectFocusStatus).status, app.isShielded('YouTube')]).toEqual(['completed', false]);
});

test('after the clock is set forward and back, a completed session stays completed', async () => {
  const app = await startTestApp(BLOCKING_FOCUS);
  app.services.clock.setTime(parseTime('15:00'));
  await app.open();

  app.services.clock.setTime(parseTime('12:10'));
  await app.open();

  expect([app.select(selectFocusStatus).status, app.isShielded('YouTube')]).toEqual(['completed', false]);
});

test.each([{ minutes: 4 }, { minutes: 181 }, { minutes: 25, label: 'x'.repeat(41) }])(
  'refuses %j',
  async request => {
    const app = await startTestApp();

    expect(await app.dispatch(startFocus(request))).toMatchObject({ status: 'invalid' });
  },
);
