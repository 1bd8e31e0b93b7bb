import { EventEmitter, once } from 'node:events';
import type { ParsedMail } from 'mailparser';
import { expect, test } from 'vitest';
import { createFeedback, startInbox, startTestServer, useTestDatabase } from './fixtures.js';
import { startTcpProxy } from './startTcpProxy.js';

const database = useTestDatabase();

const queryPendingRows = () =>
  database.query('SELECT attempt_count FROM feedback WHERE delivered_at IS NULL');
const waitUntilDelivered = () => expect.poll(queryPendingRows).toEqual([]);
const skipRetryDelay = () => database.query('UPDATE feedback SET next_attempt_at = now()');
const insertPendingRows = (rowCount: number, message = 'Hello') =>
  database.query(
    'INSERT INTO feedback (id, message) SELECT gen_random_uuid(), $2 FROM generate_series(1, $1)',
    [rowCount, message],
  );
const countMessageIds = (emails: ParsedMail[]) => new Set(emails.map(email => email.messageId)).size;

/** An inbox that leaves the first email unanswered until `acceptEmail` is called. */
async function startStalledInbox() {
  const events = new EventEmitter();
  const emailArrival = once(events, 'arrived');
  const inbox = await startInbox(async () => {
    if (events.emit('arrived')) {
      await once(events, 'accepted');
    }
  });
  return { ...inbox, emailArrival, acceptEmail: () => events.emit('accepted') };
}

test('concurrent duplicates all get 202 and send one email', async () => {
  const inbox = await startInbox();
  const { postFeedback } = await startTestServer(database.getUrl(), inbox.url);
  const feedback = createFeedback();

  await Promise.all(Array.from({ length: 20 }, () => postFeedback(feedback).expect(202)));
  await waitUntilDelivered();

  expect(inbox.emails).toHaveLength(1);
});

test('delivery erases the content, and a later duplicate neither restores nor resends it', async () => {
  const inbox = await startInbox();
  const { postFeedback } = await startTestServer(database.getUrl(), inbox.url);
  const feedback = createFeedback({ includeLogs: true, logs: 'app_started\n' });
  await postFeedback(feedback).set('User-Agent', 'Quietline/1.0.0').expect(202);
  await waitUntilDelivered();

  await postFeedback({ ...feedback, id: feedback.id.toUpperCase() }).expect(202);

  expect(await queryPendingRows()).toEqual([]);
  expect(await database.query('SELECT id, message, logs, user_agent FROM feedback')).toEqual([
    { id: feedback.id, message: null, logs: null, user_agent: null },
  ]);
});

test('two workers deliver each row once', async () => {
  const inbox = await startInbox();
  await insertPendingRows(200);

  const servers = await Promise.all([1, 2].map(() => startTestServer(database.getUrl(), inbox.url)));
  await waitUntilDelivered();

  expect([inbox.emails.length, countMessageIds(inbox.emails)]).toEqual([200, 200]);
  servers.forEach(({ logLines }) => expect(logLines.join()).toContain('feedback delivered'));
});

test('a row accepted while SMTP is down is delivered once it is up', async () => {
  const inbox = await startInbox();
  await inbox.stop();
  const { postFeedback } = await startTestServer(database.getUrl(), inbox.url);
  await postFeedback(createFeedback()).expect(202);
  await expect.poll(queryPendingRows).toEqual([{ attempt_count: 1 }]);

  await inbox.start();
  await waitUntilDelivered();

  expect(inbox.emails).toHaveLength(1);
});

test('a restarted server delivers the pending rows', async () => {
  const inbox = await startInbox();
  await inbox.stop();
  const firstServer = await startTestServer(database.getUrl(), inbox.url);
  await Promise.all([1, 2, 3].map(() => firstServer.postFeedback(createFeedback()).expect(202)));
  await firstServer.stop();
  await skipRetryDelay();

  await inbox.start();
  await startTestServer(database.getUrl(), inbox.url);
  await waitUntilDelivered();

  expect(countMessageIds(inbox.emails)).toBe(3);
});

test('the retry delay doubles from 5 seconds up to an hour', async () => {
  const inbox = await startInbox(() => Promise.reject(new Error('Refused')));
  await database.query(
    "INSERT INTO feedback (id, message, attempt_count) SELECT gen_random_uuid(), 'Hello', unnest('{0,3,5000}'::int[])",
  );

  const { logLines } = await startTestServer(database.getUrl(), inbox.url);

  await expect
    .poll(() => logLines.map(line => JSON.parse(line) as object))
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({ attemptCount: 1, delaySeconds: 5 }),
        expect.objectContaining({ attemptCount: 4, delaySeconds: 40 }),
        expect.objectContaining({ attemptCount: 5001, delaySeconds: 3600 }),
      ]),
    );
  await expect
    .poll(() => database.query("SELECT attempt_count FROM feedback WHERE next_attempt_at > now() + '50 min'"))
    .toEqual([{ attempt_count: 5001 }]);
});

test('rows that keep failing hold up no other', async () => {
  const inbox = await startInbox(email =>
    email.text?.startsWith('Rejected') ? Promise.reject(new Error('Refused')) : undefined,
  );
  await insertPendingRows(10, 'Rejected');
  await insertPendingRows(1, 'Accepted');

  await startTestServer(database.getUrl(), inbox.url);

  expect((await inbox.waitForEmail()).text).toMatch(/^Accepted/);
  await expect.poll(queryPendingRows).toHaveLength(10);
});

test('a stalled email holds up no other', async () => {
  const inbox = await startStalledInbox();
  const { postFeedback } = await startTestServer(database.getUrl(), inbox.url);
  await postFeedback(createFeedback({ message: 'Stalled' }));
  await inbox.emailArrival;

  await postFeedback(createFeedback({ message: 'Later' }));

  expect((await inbox.waitForEmail()).text).toMatch(/^Later/);
  inbox.acceptEmail();
});

test('stopping records the delivery in progress', async () => {
  const inbox = await startStalledInbox();
  await insertPendingRows(1);
  const { stop } = await startTestServer(database.getUrl(), inbox.url);
  await inbox.emailArrival;

  const stopResult = stop();
  inbox.acceptEmail();
  await stopResult;

  expect(await queryPendingRows()).toEqual([]);
});

test('losing the database during a delivery repeats it with the same Message-ID', async () => {
  const inbox = await startStalledInbox();
  const proxy = await startTcpProxy(database.getUrl());
  await insertPendingRows(1);
  await startTestServer(proxy.url, inbox.url);
  await inbox.emailArrival;

  proxy.disconnect();
  inbox.acceptEmail();
  proxy.reconnect();
  await waitUntilDelivered();

  expect([inbox.emails.length, countMessageIds(inbox.emails)]).toEqual([2, 1]);
});

test('an id is deleted 30 days after delivery', async () => {
  const inbox = await startInbox();
  await database.query(
    "INSERT INTO feedback (id, delivered_at) SELECT gen_random_uuid(), now() - unnest('{29 days,31 days}'::interval[])",
  );

  await startTestServer(database.getUrl(), inbox.url);

  await expect
    .poll(() =>
      database.query('SELECT extract(day FROM now() - delivered_at)::int AS age_days FROM feedback'),
    )
    .toEqual([{ age_days: 29 }]);
});
