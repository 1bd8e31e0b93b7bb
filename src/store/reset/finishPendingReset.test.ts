import { runScenarios, type Scenario } from '../../../dev/Scenario';
import { feedbackInEveryStatus } from '../../../dev/scenarios/feedback';
import { onboarded } from '../../../dev/scenarios/launcher';
import {
  activePlan,
  activeProtection,
  eveningBlock,
  lateEvening,
  reachedVideoLimit,
  runningBorrow,
  runningFocus,
} from '../../../dev/scenarios/protection';
import { createFakeServices, type FakeServices } from '../../../test/fakes/createFakeServices';
import { flushTasks } from '../../../test/flushTasks';
import { openDatabase } from '../../database/openDatabase';
import { EMPTY_POLICY } from '../../domain/rules/buildProtectionPolicy';
import { guideMarked } from '../preferences/slice';
import { startApp } from '../startApp';
import { finishPendingReset, ResetIncompleteError } from './finishPendingReset';
import { requestDataReset } from './requestDataReset';

const markedGuide: Scenario = async store => {
  store.dispatch(guideMarked({ guideName: 'widget', isDone: true }));
};
const requestedReset: Scenario = async store => {
  await flushTasks();
  await store.dispatch(requestDataReset());
};

/** A phone with data of every kind, whose app ended right after the user confirmed the reset. */
async function createPhoneWithPendingReset() {
  const services = createFakeServices();
  await runScenarios(services, [
    ...[onboarded, markedGuide, feedbackInEveryStatus, activeProtection, eveningBlock, lateEvening],
    ...[reachedVideoLimit, runningFocus, runningBorrow, requestedReset],
  ]);
  services.eventLog.write('earlierEvent');
  return services;
}

function readAllRows({ sqlFile: { connection } }: FakeServices) {
  const tables = connection.all("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return Object.fromEntries(tables.map(({ name }) => [name, connection.all(`SELECT * FROM ${name}`)]));
}

async function runReset(services: FakeServices) {
  await finishPendingReset(services, await openDatabase(await services.openSqlDriver()));
}

async function launchAndReadState(services: FakeServices) {
  const app = await startApp(services, () => undefined);
  await flushTasks();
  await app.stop();
  return app.store.getState();
}

test('leaves the database as a fresh install has it, whatever tables exist', async () => {
  const services = await createPhoneWithPendingReset();
  const freshServices = createFakeServices();
  await openDatabase(await freshServices.openSqlDriver());
  services.sqlFile.connection.exec(`
    CREATE TABLE parents (id PRIMARY KEY); INSERT INTO parents VALUES (1);
    CREATE TABLE children (parent_id REFERENCES parents); INSERT INTO children VALUES (1);`);

  await runReset(services);

  expect(readAllRows(services)).toEqual({ ...readAllRows(freshServices), parents: [], children: [] });
});

test('lifts the shields and removes the activities, the grant and the monitor’s events', async () => {
  const services = await createPhoneWithPendingReset();
  const { screenTime } = services;
  expect(screenTime.isShielded('app:TikTok')).toBe(true);
  expect(screenTime.getGrant()).not.toBeNull();

  await runReset(services);

  expect(screenTime.getShieldSet()).toMatchObject({ applicationTokens: [], categoryTokens: [] });
  expect(screenTime.getPolicy()).toEqual(EMPTY_POLICY);
  expect(screenTime.getWindows()).toEqual([]);
  expect(screenTime.getGrant()).toBeNull();
  expect(await screenTime.readEvents()).toEqual([]);
});

test('clears the widget’s file, the notifications, website data and the log', async () => {
  const services = await createPhoneWithPendingReset();
  expect(services.notifications.getScheduled()).not.toEqual([]);

  await runReset(services);

  expect(services.launcher.getLauncherFile()).toEqual({ version: 1, entries: [], designs: [] });
  expect(services.notifications.getScheduled()).toEqual([]);
  expect(services.calls.removeAllWebsiteDataCount).toBe(1);
  expect(await services.eventLog.read()).toBe('');
});

test('the purchase survives, even with the App Store unreachable', async () => {
  const services = createFakeServices();
  await runScenarios(services, [onboarded, activePlan, markedGuide, requestedReset]);
  services.plan.setState('failing');

  expect(await launchAndReadState(services)).toMatchObject({
    app: { onboardingCompletedAt: null },
    preferences: { isGuideDone: { widget: false } },
    plan: { isActive: true },
  });
});

test.each([
  ['screenTime', 'savePolicy'],
  ['screenTime', 'cancelWindow'],
  ['screenTime', 'clearRecords'],
  ['launcher', 'saveLauncherFile'],
  ['notifications', 'cancelAll'],
  ['websiteData', 'removeAll'],
  ['eventLog', 'clear'],
])(
  'an interruption at %s.%s keeps the records, and the next launch finishes',
  async (serviceName, methodName) => {
    const services = await createPhoneWithPendingReset();
    const previousRows = readAllRows(services);
    jest.spyOn(services[serviceName], methodName).mockRejectedValueOnce(new Error('interrupted'));

    await expect(launchAndReadState(services)).rejects.toThrow(ResetIncompleteError);
    expect(readAllRows(services)).toEqual(previousRows);

    expect(await launchAndReadState(services)).toMatchObject({
      rules: { timeBlocks: [] },
      feedback: { items: [] },
    });
    expect(services.screenTime.getWindows()).toEqual([]);
  },
);

test('a later launch keeps the data created after the reset', async () => {
  const services = await createPhoneWithPendingReset();
  await runScenarios(services, [onboarded]);

  const state = await launchAndReadState(services);

  expect(state.app.onboardingCompletedAt).not.toBeNull();
});
