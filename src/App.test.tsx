import { mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../test/fakes/createFakeServices';
import { createNodeSqlFile } from '../test/fakes/NodeSqlFile';
import { advanceClock, press, renderApp, restartApp } from '../test/renderApp';

test('opens on Home after a restart once onboarding is complete', async () => {
  const services = await renderApp();

  await restartApp(services);

  expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});

test('asks for an update and keeps a database from a newer version unchanged', async () => {
  const services = createFakeServices();
  services.sqlFile.connection.exec('PRAGMA user_version = 999');

  await renderApp({ services, scenarios: [] });

  expect(screen.getByText('Update Quietline')).toBeOnTheScreen();
  expect(services.sqlFile.connection.all('SELECT name FROM sqlite_schema')).toEqual([]);
});

test('explains a damaged database and does not overwrite it', async () => {
  const filePath = path.join(mkdtempSync(path.join(tmpdir(), 'quietline-')), 'damaged.db');
  const damagedContent = 'not a database '.repeat(100);
  writeFileSync(filePath, damagedContent);

  await renderApp({ services: createFakeServices({ sqlFile: createNodeSqlFile(filePath) }), scenarios: [] });

  expect(screen.getByText('Your data didn’t open')).toBeOnTheScreen();
  expect(readFileSync(filePath, 'utf8')).toBe(damagedContent);
});

test('starts on a retry after the database failed to open', async () => {
  const services = createFakeServices();
  services.sqlFile.failStatements(/CREATE TABLE/);
  await renderApp({ services, scenarios: [] });

  services.sqlFile.failStatements(null);
  await press('Try again');

  expect(screen.queryByText('Your data didn’t open')).toBeNull();
});

test('offers a restart after a render error, and recovers', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = await renderApp();
  const getTimeZone = jest.spyOn(services.clock, 'getTimeZone').mockReturnValue('Not/AZone');
  await advanceClock(services, 1);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  getTimeZone.mockRestore();
  await press('Restart Quietline');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
