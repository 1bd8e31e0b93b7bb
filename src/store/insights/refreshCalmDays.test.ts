import type { Scenario } from '../../../dev/Scenario';
import { onboarded } from '../../../dev/scenarios/launcher';
import {
  activeProtection,
  approvedPermission,
  videoLimit,
  workBlock,
} from '../../../dev/scenarios/protection';
import { createFakeServices, type FakeServices } from '../../../test/fakes/createFakeServices';
import { flushTasks } from '../../../test/flushTasks';
import { DAY_MS, MINUTE_MS } from '../../constants/time';
import { startBorrow } from '../borrow/commands';
import { endFocus, startFocus } from '../focus/commands';
import { refreshPlan } from '../plan/thunks';
import { dismissBreach, setMasterEnabled } from '../rules/commands';
import { startApp, type RunningApp } from '../startApp';
import { queryDay, queryWeek } from './queries';
import { selectBestStreak, selectCurrentStreak } from './selectors';

let services: FakeServices;
let app: RunningApp;

async function startStore() {
  app = await startApp(services, () => undefined);
  await flushTasks();
}

async function runScenario(scenario: Scenario) {
  await scenario(app.store, services);
  await flushTasks();
}

async function setUpApp(startTime: string, scenarios: Scenario[] = []) {
  services = createFakeServices({ startTime });
  await startStore();
  for (const scenario of [onboarded, ...scenarios]) {
    await runScenario(scenario);
  }
}

async function relaunchAfter(change: () => void) {
  await app.stop();
  services.screenTime.restartProcess();
  change();
  await startStore();
}

const relaunchAfterDays = (dayCount: number) =>
  relaunchAfter(() => services.clock.advance(dayCount * DAY_MS));
const relaunchAt = (time: string) => relaunchAfter(() => services.clock.setTime(Date.parse(time)));

async function completeFocus(minutes: number) {
  await app.store.dispatch(startFocus({ minutes, label: '' }));
  await relaunchAfter(() => services.clock.advance(minutes * MINUTE_MS));
}

async function borrowTwice() {
  for (let borrowIndex = 0; borrowIndex < 2; borrowIndex++) {
    await app.store.dispatch(startBorrow({ appToken: 'app:Reddit', minutes: 5 }));
    await relaunchAfter(() => services.clock.advance(70 * MINUTE_MS));
  }
}

function readColumn(column: string) {
  const rows = services.sqlFile.connection.all(
    `SELECT ${column} AS value FROM calm_days ORDER BY local_date`,
  );
  return rows.map(row => row.value);
}

const getStreak = (selectStreak = selectCurrentStreak) =>
  selectStreak(app.store.getState(), services.clock.now(), services.clock.getTimeZone());

afterEach(() => app.stop());

describe('with the app closed', () => {
  test('every date since onboarding gets a calm row', async () => {
    await setUpApp('2027-01-20T12:00Z');

    await relaunchAfterDays(2);

    expect(readColumn('local_date')).toEqual(['2027-01-20', '2027-01-21', '2027-01-22']);
    expect(getStreak()).toBe(2);
  });

  test('a breach counts on the date on which it happened', async () => {
    await setUpApp('2027-01-20T12:00Z', [activeProtection, videoLimit]);

    await relaunchAfter(() => {
      services.clock.advance(3 * DAY_MS);
      services.screenTime.emitThreshold('video');
      services.clock.advance(2 * DAY_MS);
    });

    expect(readColumn('calm')).toEqual([1, 1, 1, 0, 1, 1]);
    expect(getStreak()).toBe(1);
    expect(getStreak(selectBestStreak)).toBe(3);
  });

  test('rules count as active until the plan ends', async () => {
    await setUpApp('2027-01-20T12:00Z', [
      async (_store, { plan }) =>
        plan.setSubscription({ expiresAt: Date.parse('2027-01-22T12:00Z'), willRenew: false }),
      async store => {
        await store.dispatch(refreshPlan());
      },
      approvedPermission,
      videoLimit,
    ]);

    await relaunchAfterDays(4);

    expect(readColumn('had_active_rules')).toEqual([1, 1, 1, 0, 0]);
  });

  test('rules that were turned off count for that day only', async () => {
    await setUpApp('2027-01-20T12:00Z', [activeProtection, videoLimit]);
    await app.store.dispatch(setMasterEnabled(false));

    await relaunchAfterDays(2);

    expect(readColumn('had_active_rules')).toEqual([1, 0, 0]);
  });
});

describe('the formula', () => {
  beforeEach(() => setUpApp('2027-01-20T10:00Z', [activeProtection, workBlock]));

  test('two grants without Focus are not calm, and end the streak only after midnight', async () => {
    await relaunchAfterDays(1);
    await borrowTwice();
    expect(getStreak()).toBe(1);

    services.clock.advance(DAY_MS);

    expect(getStreak()).toBe(0);
  });

  test('a completed session makes a day with two grants calm', async () => {
    await borrowTwice();
    expect(readColumn('calm')).toEqual([0]);

    await completeFocus(25);

    expect(readColumn('calm')).toEqual([1]);
  });

  test('a cancelled session adds its minutes but does not make the day calm', async () => {
    await borrowTwice();
    await app.store.dispatch(startFocus({ minutes: 25, label: '' }));
    services.clock.advance(10 * MINUTE_MS);

    await app.store.dispatch(endFocus());
    await flushTasks();

    expect([readColumn('focus_minutes'), readColumn('calm')]).toEqual([[10], [0]]);
  });
});

test('dismissing an old breach joins the ended streaks around it', async () => {
  await setUpApp('2027-01-01T12:00Z', [activeProtection, videoLimit]);
  for (const dayCount of [2, 10]) {
    await relaunchAfterDays(dayCount);
    services.screenTime.emitThreshold('video');
    await flushTasks();
  }
  await relaunchAfterDays(1);
  expect(getStreak(selectBestStreak)).toBe(9);

  await app.store.dispatch(dismissBreach({ limitId: 'video', localDate: '2027-01-03' }));
  await flushTasks();

  expect(getStreak(selectBestStreak)).toBe(12);
});

describe('dates', () => {
  test('a session across midnight counts on the date of its start', async () => {
    await setUpApp('2027-01-20T23:45Z');

    await completeFocus(30);

    expect(readColumn('focus_minutes')).toEqual([30, 0]);
  });

  test.each([
    ['23', '2027-03-27T23:30Z', '2027-03-28T23:10Z', ['2027-03-27', '2027-03-28', '2027-03-29']],
    ['25', '2027-10-30T23:10Z', '2027-10-31T23:30Z', ['2027-10-31']],
  ])('a daylight-saving day of %s hours has one row', async (_hours, startTime, endTime, expectedDates) => {
    await setUpApp(startTime);

    await relaunchAt(endTime);

    expect(readColumn('local_date')).toEqual(expectedDates);
    expect(getStreak()).toBe(expectedDates.length - 1);
  });

  test('a change of time zone moves today but no record', async () => {
    await setUpApp('2027-01-20T22:00Z');
    await completeFocus(25);

    await relaunchAfter(() => services.clock.setTimeZone('Asia/Tokyo'));
    await completeFocus(40);
    await relaunchAfter(() => services.clock.setTimeZone('America/Los_Angeles'));
    await completeFocus(5);

    expect(readColumn('local_date')).toEqual(['2027-01-20', '2027-01-21']);
    expect(readColumn('focus_minutes')).toEqual([30, 40]);
    expect(getStreak()).toBe(0);
  });

  test('a week across New Year holds the days of both years', async () => {
    await setUpApp('2026-12-31T12:00Z');
    await completeFocus(25);
    await relaunchAfterDays(1);
    await completeFocus(40);

    const { days } = await app.store.dispatch(queryWeek('2026-12-28'));

    expect(days).toMatchObject([
      { date: '2026-12-31', focusMinutes: 25 },
      { date: '2027-01-01', focusMinutes: 40 },
    ]);
  });
});

describe('after the clock moves', () => {
  test('dates that it jumped ahead to do not lengthen a streak once it is back', async () => {
    await setUpApp('2027-01-20T12:00Z');
    await relaunchAt('2028-01-20T12:00Z');

    await relaunchAt('2027-01-22T12:00Z');

    expect(getStreak()).toBe(2);
    expect(getStreak(selectBestStreak)).toBe(2);
  });

  test('dates that it jumped ahead to are recorded again when they really pass', async () => {
    await setUpApp('2027-01-20T12:00Z');
    await relaunchAt('2027-01-23T12:00Z');
    await relaunchAt('2027-01-20T12:00Z');
    await runScenario(activeProtection);
    await runScenario(videoLimit);

    await relaunchAfterDays(2);

    expect((await app.store.dispatch(queryDay('2027-01-21'))).hadActiveRules).toBe(true);
  });

  test.each(['2027-01-21T12:00Z', '2001-01-01T12:00Z'])(
    'back to %s and forward again, no row changes',
    async time => {
      await setUpApp('2027-01-20T10:00Z', [activeProtection, workBlock]);
      await relaunchAfterDays(2);
      await borrowTwice();
      await app.store.dispatch(setMasterEnabled(false));
      await relaunchAfterDays(2);
      const previousRows = services.sqlFile.connection.all('SELECT * FROM calm_days');

      await relaunchAt(time);
      await relaunchAt('2027-01-24T13:00Z');

      expect(services.sqlFile.connection.all('SELECT * FROM calm_days')).toEqual(previousRows);
      expect(getStreak()).toBe(1);
    },
  );
});

describe('when the process ends between a commit and the refresh', () => {
  const interruptRefresh = () => services.sqlFile.failStatements(/calm_days/);

  async function recoverAfterDays(dayCount: number) {
    await flushTasks();
    await relaunchAfter(() => {
      services.sqlFile.failStatements(null);
      services.clock.advance(dayCount * DAY_MS);
    });
  }

  test('the next launch recomputes the date', async () => {
    await setUpApp('2027-01-20T12:00Z', [activeProtection, videoLimit]);
    interruptRefresh();
    services.screenTime.emitThreshold('video');
    await flushTasks();
    expect([readColumn('calm'), readColumn('is_stale')]).toEqual([[1], [1]]);

    await recoverAfterDays(2);

    expect(readColumn('calm')).toEqual([0, 1, 1]);
  });

  test('the next launch records a rule that was turned on', async () => {
    await setUpApp('2027-01-20T12:00Z', [activeProtection]);
    interruptRefresh();
    await runScenario(videoLimit);

    await recoverAfterDays(2);

    expect(readColumn('had_active_rules')).toEqual([1, 1, 1]);
  });
});
