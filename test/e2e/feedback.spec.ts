import { fork } from 'node:child_process';
import { once } from 'node:events';
import { expect, test as previewTest } from './fixtures';

interface ReceivedEmail {
  emailText: string;
  attachmentText?: string;
}

/** Points the preview at a real server that has its own database and SMTP server. */
const test = previewTest.extend<{ receivedEmails: ReceivedEmail[] }>({
  receivedEmails: async ({ page }, runTest) => {
    const server = fork('test/serveBrowserTest.ts', { cwd: 'server', execArgv: ['--import', 'tsx'] });
    const exit = once(server, 'exit');
    const [startMessage] = await Promise.race([once(server, 'message'), exit]);
    if (!startMessage?.port) {
      throw new Error('The feedback server did not start. It needs `npm ci --prefix server` and PostgreSQL.');
    }
    await page.addInitScript(
      serverUrl => localStorage.setItem('feedbackServerUrl', serverUrl),
      `http://127.0.0.1:${startMessage.port}`,
    );
    const emails: ReceivedEmail[] = [];
    server.on('message', email => emails.push(email as ReceivedEmail));
    await runTest(emails);
    server.disconnect();
    await exit;
  },
});

test('Acceptance check 12: offline feedback is queued, then sent and emailed once online', async ({
  app,
  context,
  receivedEmails,
}) => {
  const message = 'Written on a plane ✈️ <b>Zoë</b>\nBcc: nobody@example.com';
  await app.open();
  await app.useServices(({ eventLog }) => eventLog.write('saveDesignFailed', 'SQLITE_FULL'));
  await context.setOffline(true);

  await app.press('Settings', 'tab');
  await app.press('Send feedback');
  await app.enterText('Your message', message);
  await app.press('Attach logs', 'switch');
  const shownLogs = await app.getByRole('textbox', 'Attached logs').inputValue();
  await app.press('Send');
  await expect(app.getByText('Queued')).toBeVisible();
  expect(receivedEmails).toEqual([]);

  await context.setOffline(false);
  await expect(app.getByText('Sent')).toBeVisible();
  await expect
    .poll(() => receivedEmails)
    .toEqual([{ emailText: expect.stringContaining(message), attachmentText: shownLogs }]);
  expect(shownLogs).toContain('saveDesignFailed SQLITE_FULL');
});

test('data reset names unsent feedback, ends blocking and returns to onboarding', async ({ app }) => {
  const onboardingTitle = app.getByRole('heading', 'Which apps do you really need?');
  const isInstagramShielded = () =>
    app.useServices(({ screenTime }) => screenTime.isShielded('app:Instagram'));
  await app.open({
    scenarios: ['onboarded', 'activeProtection', 'eveningBlock', 'lateEvening', 'feedbackInEveryStatus'],
  });
  await app.press('Settings', 'tab');
  await app.press('Reset all data');
  await expect(app.getByText('2 unsent messages will be lost')).toBeVisible();
  expect(await isInstagramShielded()).toBe(true);

  await app.press('Erase everything');
  await expect(onboardingTitle).toBeVisible();
  await app.reload();

  await expect(onboardingTitle).toBeVisible();
  expect(await isInstagramShielded()).toBe(false);
});
