import { spawnSync } from 'node:child_process';
import request from 'supertest';
import { expect, onTestFinished, test } from 'vitest';
import { spawnServer } from '../dev/spawnServer.js';
import { LOCAL_MAIL_SETTINGS } from '../dev/startLocalServer.js';
import { createFeedback, startInbox, useTestDatabase } from './fixtures.js';

const MAIN_ARGUMENTS = ['--import', 'tsx', 'src/main.ts'];
const database = useTestDatabase();

test('exits with code 0 on SIGTERM', async () => {
  const inbox = await startInbox();
  const server = await spawnServer(MAIN_ARGUMENTS, {
    ...LOCAL_MAIL_SETTINGS,
    DATABASE_URL: database.getUrl(),
    SMTP_URL: inbox.url,
  });
  onTestFinished(() => void server.child.kill('SIGKILL'));
  await request(server.url).post('/feedback').send(createFeedback()).expect(202);
  await inbox.waitForEmail();

  expect(await server.kill('SIGTERM')).toBe(0);
});

test('refuses to start with invalid settings', () => {
  const { status, stdout } = spawnSync(process.execPath, MAIN_ARGUMENTS, { env: {}, encoding: 'utf8' });

  expect(status).toBe(1);
  expect(stdout).toContain('DATABASE_URL must be a postgres:// URL');
});

test('the development entry says what to set when PostgreSQL refuses the connection', async () => {
  const stoppedServer = await startInbox();
  await stoppedServer.stop();
  const env = { DATABASE_URL: stoppedServer.url.replace('smtp', 'postgres') };

  const { stderr } = spawnSync(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    env,
    encoding: 'utf8',
  });

  expect(stderr).toMatch(/ECONNREFUSED[^]*set DATABASE_URL/);
});
