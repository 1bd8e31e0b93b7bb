import pg from 'pg';
import { describe, expect, test } from 'vitest';
import { createFeedback, startInbox, startTestServer, useTestDatabase } from './fixtures.js';
import { startTcpProxy } from './startTcpProxy.js';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';
const database = useTestDatabase();

/** The mail server refuses everything, so that rows keep their content. */
async function startApi(settings?: NodeJS.ProcessEnv, databaseUrl = database.getUrl()) {
  const inbox = await startInbox(() => Promise.reject(new Error('Refused')));
  return startTestServer(databaseUrl, inbox.url, settings);
}

describe('POST /feedback', () => {
  test('responds 202 with the row committed', async () => {
    const { postFeedback } = await startApi();
    const feedback = createFeedback({ includeLogs: true, logs: 'app_started\n' });

    await postFeedback(feedback).expect(202, { id: feedback.id });

    expect(await database.query('SELECT id, message, logs FROM feedback')).toEqual([
      { id: feedback.id, message: feedback.message, logs: 'app_started\n' },
    ]);
  });

  test('discards logs when includeLogs is false', async () => {
    const { postFeedback } = await startApi();

    await postFeedback(createFeedback({ includeLogs: false, logs: 'app_started\n' })).expect(202);

    expect(await database.query('SELECT logs FROM feedback')).toEqual([{ logs: null }]);
  });

  test('accepts 2,000 multi-code-point characters with 200 KB of logs', async () => {
    const { postFeedback } = await startApi();
    const feedback = createFeedback({
      message: FAMILY_EMOJI.repeat(2000),
      includeLogs: true,
      logs: 'app_started 123\n'.repeat(12_800),
    });

    await postFeedback(feedback).expect(202);
  });

  test('does not count white space at either end, as the app does not', async () => {
    const { postFeedback } = await startApi();

    await postFeedback(createFeedback({ message: ` ${'a'.repeat(2000)}\n` })).expect(202);
  });

  test('stores NUL and lone surrogates as U+FFFD', async () => {
    const { postFeedback } = await startApi();

    await postFeedback(
      createFeedback({ message: 'a\0b\uD83Dc', includeLogs: true, logs: '\0\uDC00' }),
    ).expect(202);

    expect(await database.query('SELECT message, logs FROM feedback')).toEqual([
      { message: 'a\uFFFDb\uFFFDc', logs: '\uFFFD\uFFFD' },
    ]);
  });

  test.each([
    ['a missing id', 'id', createFeedback({ id: undefined })],
    ['an id with a line break', 'id', createFeedback({ id: `${createFeedback().id}\r\nBcc: x@example.com` })],
    ['a blank message', 'message', createFeedback({ message: ' \n' })],
    ['2,001 characters', 'message', createFeedback({ message: FAMILY_EMOJI.repeat(2001) })],
    ['a numeric message', 'message', createFeedback({ message: 7 })],
    ['includeLogs as a string', 'includeLogs', createFeedback({ includeLogs: 'yes' })],
    ['logs as an array', 'logs', createFeedback({ logs: [] })],
    ['an array', 'body', []],
    ['malformed JSON', 'body', '{"id":'],
  ])('responds 400 naming the field for %s', async (_description, field, body) => {
    const { postFeedback } = await startApi();

    const response = await postFeedback(body).expect(400);

    expect(response.body).toEqual({
      code: 'invalid_body',
      field,
      message: expect.stringMatching(`^${field} must`) as string,
    });
  });

  test('responds 400 for a body that is not application/json', async () => {
    const { client } = await startApi();

    const response = await client.post('/feedback').type('text').send('Hello').expect(400);

    expect(response.body).toMatchObject({ field: 'body' });
  });

  test('responds 413 above 512 KB', async () => {
    const { postFeedback } = await startApi();

    await postFeedback(createFeedback({ logs: 'x'.repeat(512 * 1024) })).expect(413, {
      code: 'body_too_large',
      message: 'body exceeds 524288 bytes',
    });
  });
});

describe('rate limit', () => {
  test('responds 429 with Retry-After, whatever X-Forwarded-For claims', async () => {
    const { postFeedback } = await startApi({ RATE_LIMIT_MAX: '1' });
    await postFeedback(createFeedback()).expect(202);

    const response = await postFeedback(createFeedback()).set('X-Forwarded-For', '203.0.113.7').expect(429);

    expect(response.body).toMatchObject({ code: 'rate_limited' });
    expect(Number(response.get('Retry-After'))).toBeGreaterThan(0);
  });

  test('counts each client separately behind a trusted proxy', async () => {
    const { postFeedback } = await startApi({ RATE_LIMIT_MAX: '1', TRUST_PROXY: '1' });

    await postFeedback(createFeedback()).set('X-Forwarded-For', '203.0.113.7').expect(202);
    await postFeedback(createFeedback()).set('X-Forwarded-For', '203.0.113.8').expect(202);
    await postFeedback(createFeedback()).set('X-Forwarded-For', '203.0.113.7').expect(429);
  });
});

test('both routes respond 503 while the database is unreachable, and recover with it', async () => {
  const proxy = await startTcpProxy(database.getUrl());
  const { client, postFeedback } = await startApi({}, proxy.url);
  const expectedBody = { code: 'database_unavailable', message: 'The database is unavailable; retry later' };
  await client.get('/health').expect(200, { status: 'ok' });

  proxy.disconnect();
  await client.get('/health').expect(503, expectedBody);
  await postFeedback(createFeedback()).expect(503, expectedBody);

  proxy.reconnect();
  await client.get('/health').expect(200);
  await postFeedback(createFeedback()).expect(202);
});

test('stopping lets a request in progress commit and respond', async () => {
  const { postFeedback, stop } = await startApi();
  const lockHolder = new pg.Client(database.getUrl());
  await lockHolder.connect();
  await lockHolder.query('BEGIN; LOCK TABLE feedback');
  const status = postFeedback(createFeedback())
    .set('Connection', 'close')
    .then(response => response.status);
  await expect
    .poll(() =>
      database.query(
        "SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'insert%'",
      ),
    )
    .toHaveLength(1);

  await Promise.all([stop(), lockHolder.end()]);

  expect(await status).toBe(202);
});

test('an unknown route responds 404 as JSON', async () => {
  const { client } = await startApi();

  await client.get('/feedback').expect(404).expect('Content-Type', /json/);
});

test('the log holds no message text or client address, even after failures', async () => {
  const proxy = await startTcpProxy(database.getUrl());
  const { postFeedback, logLines } = await startApi({ TRUST_PROXY: '1' }, proxy.url);

  await postFeedback(createFeedback({ message: 'private' }))
    .set('X-Forwarded-For', '203.0.113.7')
    .expect(202);
  await postFeedback('{"message": private').expect(400);
  await expect.poll(() => logLines.join()).toContain('delivery failed');
  proxy.disconnect();
  await postFeedback(createFeedback({ message: 'private' })).expect(503);

  expect(logLines.join()).not.toMatch(/private|203\.0\.113\.7|127\.0\.0\.1/);
});
