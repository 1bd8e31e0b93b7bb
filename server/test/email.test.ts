import { expect, test } from 'vitest';
import { createFeedback, startInbox, startTestServer, useTestDatabase } from './fixtures.js';

const USER_AGENT = 'Quietline/1.0.0 (iPhone17,1; iOS 26.0; build 1)';
const database = useTestDatabase();

async function deliverFeedback(feedback: object) {
  const inbox = await startInbox();
  const { postFeedback } = await startTestServer(database.getUrl(), inbox.url);
  await postFeedback(feedback).set('User-Agent', USER_AGENT).expect(202);
  return inbox.waitForEmail();
}

test('is plain text to the owner, with the User-Agent in its body', async () => {
  const email = await deliverFeedback(createFeedback({ message: 'Thank you.' }));

  expect(email).toMatchObject({ to: { text: 'owner@quietline.test' }, html: false, attachments: [] });
  expect(email.text).toContain(`Thank you.\n\n-- \nApp: ${USER_AGENT}\n`);
});

test('has a Message-ID derived from the id', async () => {
  const feedback = createFeedback();

  const email = await deliverFeedback(feedback);

  expect(email.messageId).toBe(`<${feedback.id}@quietline.test>`);
});

test('carries the logs as an attachment', async () => {
  const logs = 'app_started\nsave_failed ERR_DISK_FULL\n';

  const email = await deliverFeedback(createFeedback({ includeLogs: true, logs }));

  expect(email.attachments.map(({ filename, content }) => [filename, content.toString()])).toEqual([
    ['quietline-log.txt', logs],
  ]);
});

test.each([
  ['scripts and emoji', 'Zoë, 日本語, العربية, עברית, हिन्दी 👩🏽‍🚀🇬🇧 e\u0301'],
  ['markup and SQL', `<b>&amp;</b> "); DROP TABLE feedback; -- $1 \${x} %s \\n =3D =?utf-8?q?x?=`],
  ['SMTP terminators and trailing spaces', '  one  \n.\n..two\t\nFrom here'],
  ['one line of 2,000 characters', 'x'.repeat(2000)],
])('delivers %s intact', async (_description, message) => {
  const email = await deliverFeedback(createFeedback({ message }));

  expect(email.text?.split('\n\n-- \n')[0]).toBe(message);
});

test('lets no part of the message or User-Agent reach a header', async () => {
  const email = await deliverFeedback(createFeedback({ message: 'injected\r\nBcc: injected@example.com' }));

  expect(JSON.stringify(email.headerLines)).not.toMatch(/injected|iPhone/);
});
