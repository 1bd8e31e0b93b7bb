import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { encodePolicyFile } from '../../src/services/ios/encodePolicyFile';
import { queryCheckIns, queryMonth, queryWeek } from '../../src/store/insights/queries';
import { selectCurrentStreak } from '../../src/store/insights/selectors';
import { selectDesigns, selectEntries } from '../../src/store/launcher/selectors';
import { selectProtectionState, selectUnlockStatus } from '../../src/store/rules/selectors';
import { selectSocialSettings } from '../../src/store/social/selectors';
import { createFakeServices } from '../fakes/createFakeServices';
import { createNodeSqlFile } from '../fakes/NodeSqlFile';
import { flushTasks } from '../flushTasks';
import { parseTime, startTestApp, TestApp } from '../protection/TestApp';
import grantFile from './version1/grant.json';
import launcherFile from './version1/launcher.json';
import monitorFile from './version1/monitor.json';
import cachedPlan from './version1/plan.json';
import policyFile from './version1/policy.json';

// dev/scripts/buildStoredData.ts wrote the files, at the default start time of the fake clock.
let directory: string;
let app: TestApp;

beforeEach(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'quietline-'));
  const databasePath = path.join(directory, 'quietline.db');
  copyFileSync(path.join(__dirname, 'version1/quietline.db'), databasePath);

  const services = createFakeServices({ sqlFile: createNodeSqlFile(databasePath) });
  services.network.setIsConnected(false);
  services.plan.setState('failing');
  services.screenTime.approveAuth();
  jest.spyOn(services.screenTime, 'readEvents').mockResolvedValue(monitorFile.events);
  await services.secureStorage.setItem('plan', JSON.stringify(cachedPlan));
  app = new TestApp(services, flushTasks);
  await app.open();
});

afterEach(async () => {
  await app.close();
  app.services.sqlFile.connection.close();
  rmSync(directory, { recursive: true });
});

function readSchema({ services }: TestApp) {
  return services.sqlFile.connection.all('SELECT name, sql FROM sqlite_schema ORDER BY name');
}

test('migrates to the schema of a fresh installation', async () => {
  expect(readSchema(app)).toEqual(readSchema(await startTestApp()));
});

test('has a row in every table', () => {
  const { connection } = app.services.sqlFile;
  const tables = connection.all("SELECT name FROM sqlite_schema WHERE type = 'table'");

  expect(tables.filter(({ name }) => !connection.get(`SELECT 1 FROM ${name}`))).toEqual([]);
});

test('keeps the launcher', () => {
  const entries = selectEntries(app.state);

  expect(entries.map(entry => entry.label)).toEqual(['Phone', 'Messages', 'Maps', 'Music', 'Notes', 'Bank']);
  expect(entries.at(-1)).toMatchObject({ target: 'mybank://', needsSetup: true });
  expect(
    selectDesigns(app.state).map(({ name, entryIds, showsDate }) => [name, entryIds.length, showsDate]),
  ).toEqual([
    ['Everyday', 6, false],
    ['Work', 3, false],
    ['Weekend', 4, true],
  ]);
});

test('keeps the ids that installed widgets refer to', () => {
  const listIds = file => [...file.entries, ...file.designs].map(({ id }) => id);

  expect(listIds(app.services.launcher.getLauncherFile())).toEqual(listIds(launcherFile));
});

test('keeps the rules and their settings', () => {
  expect(selectProtectionState(app.state)).toMatchObject({
    timeBlocks: [
      { name: 'Deep work', days: [1, 2, 3, 4, 5], startMinute: 540, endMinute: 1020, enabled: true },
      { name: 'Evening', blockedPlatforms: ['instagram', 'tiktok'] },
    ],
    dailyLimits: [{ name: 'Video', minutes: 45, blockedPlatforms: ['youtube'] }],
    focusSettings: { blockedPlatforms: ['reddit'] },
    borrowSettings: { cooldownMinutes: 60 },
    rememberedTokens: ['app:Chess'],
  });
});

test('writes the same policy and grant while the store is unreachable', () => {
  const { screenTime } = app.services;

  expect(encodePolicyFile(screenTime.getPolicy())).toEqual(policyFile);
  expect({ version: 1, ...screenTime.getGrant() }).toEqual(grantFile);
});

test('keeps the paused Focus session', () => {
  expect(app.state.focus.latestSession).toMatchObject({
    label: 'Write the report',
    state: 'paused',
    blocking: true,
  });
});

test('keeps the unlock request', () => {
  const { clock } = app.services;
  clock.reboot();

  expect(selectUnlockStatus(app.state, clock.now(), clock.readBootClock())).toMatchObject({
    status: 'waiting',
    availableAt: parseTime('13:00'),
  });
});

test('imports only the breach that the database lacks', async () => {
  const { breaches } = await app.readHistory();

  expect(breaches.map(breach => breach.localDate)).toEqual([
    '2026-12-24',
    '2027-01-10',
    '2027-01-11',
    '2027-01-20',
  ]);
});

test('keeps the history', async () => {
  const { sessions, grants } = await app.readHistory();
  const days = await app.dispatch(queryMonth('2027-01-01'));

  expect([sessions.length, grants.length, app.select(selectCurrentStreak)]).toEqual([8, 7, 8]);
  expect(days.filter(day => !day.calm).map(day => day.date)).toEqual([
    '2027-01-04',
    '2027-01-10',
    '2027-01-11',
    '2027-01-20',
  ]);
  expect(await app.dispatch(queryWeek('2027-01-18'))).toMatchObject({ pauseCount: 9, backOutCount: 6 });
});

test('keeps the check-ins', async () => {
  const checkIns = await app.dispatch(queryCheckIns(10));

  expect(checkIns.map(checkIn => checkIn.mood)).toEqual([4, 2, 5, 3]);
  expect(checkIns[0]).toMatchObject({
    note: 'Read every evening. The phone stayed in the kitchen.',
    changes: ['focus'],
  });
});

test('keeps the social settings', () => {
  expect(selectSocialSettings(app.state)).toMatchObject({
    instagram: { launchDelaySeconds: 10 },
    youtube: { filters: { feed: false }, openMode: 'inApp' },
  });
});

test('keeps the feedback', () => {
  expect(app.state.feedback.items.map(item => item.status)).toEqual(['queued', 'failed', 'sent']);
});

test('keeps the preferences', () => {
  expect(app.state.preferences.isGuideDone).toEqual({ widget: true, homeScreen: false });
});
