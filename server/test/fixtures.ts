import { randomUUID } from 'node:crypto';
import type { ParsedMail } from 'mailparser';
import { pino } from 'pino';
import request from 'supertest';
import { afterAll, beforeAll, beforeEach, onTestFinished, vi } from 'vitest';
import { createTemporaryDatabase, queryRows, type TemporaryDatabase } from '../dev/postgres.js';
import { LOOPBACK_HOST, startLocalServer } from '../dev/startLocalServer.js';
import { startSmtpServer } from './startSmtpServer.js';

export function createFeedback(overrides: Record<string, unknown> = {}) {
  return { id: randomUUID(), message: 'The widget is lovely.', includeLogs: false, ...overrides };
}

/** Gives the calling test file a database of its own, emptied before each test. */
export function useTestDatabase() {
  let database: TemporaryDatabase | undefined;
  const getUrl = () => database?.url ?? '';
  const query = (statement: string, parameters?: unknown[]) =>
    queryRows<Record<string, unknown>>(getUrl(), statement, parameters);
  beforeAll(async () => {
    database = await createTemporaryDatabase();
  });
  beforeEach(async () => {
    await query('DELETE FROM feedback');
  });
  afterAll(() => database?.drop());
  return { getUrl, query };
}

/** Starts an SMTP server for the current test. `inspectEmail` can delay an email, or refuse it by throwing. */
export async function startInbox(inspectEmail?: (email: ParsedMail) => void | Promise<void>) {
  const emails: ParsedMail[] = [];
  const smtpServer = await startSmtpServer(async email => {
    await inspectEmail?.(email);
    emails.push(email);
  });
  onTestFinished(() => smtpServer.stop());
  const waitForEmail = () => vi.waitUntil(() => emails[0], { timeout: 20_000 });
  return { ...smtpServer, emails, waitForEmail };
}

/** Starts the HTTP server and the worker for the current test. */
export async function startTestServer(
  databaseUrl: string,
  smtpUrl: string,
  settings: NodeJS.ProcessEnv = {},
) {
  const logLines: string[] = [];
  const server = await startLocalServer(
    { DATABASE_URL: databaseUrl, SMTP_URL: smtpUrl, PORT: '0', RATE_LIMIT_MAX: '1000', ...settings },
    pino({}, { write: line => logLines.push(line) }),
  );
  let stopResult: Promise<void> | undefined;
  const stop = () => (stopResult ??= server.stop());
  onTestFinished(stop);
  const client = request(`http://${LOOPBACK_HOST}:${server.port}`);
  const postFeedback = (body: object | string) => client.post('/feedback').type('json').send(body);
  return { client, postFeedback, logLines, stop };
}
