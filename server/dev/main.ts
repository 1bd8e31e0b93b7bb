import { MailDev } from 'maildev';
import { pino } from 'pino';
import { waitForShutdownSignal } from '../src/waitForShutdownSignal.js';
import { loadEnvFile, prepareDatabase } from './postgres.js';
import { LOOPBACK_HOST, startLocalServer } from './startLocalServer.js';

const SMTP_PORT = 1025;
const INBOX_PORT = 1080;

try {
  loadEnvFile();
  const DATABASE_URL = await prepareDatabase('quietline_dev');
  const mailDev = new MailDev({
    smtp: SMTP_PORT,
    ip: LOOPBACK_HOST,
    web: INBOX_PORT,
    webIp: LOOPBACK_HOST,
    silent: true,
  });
  await mailDev.start();
  const SMTP_URL = `smtp://${LOOPBACK_HOST}:${SMTP_PORT}`;
  const server = await startLocalServer({ ...process.env, DATABASE_URL, SMTP_URL }, pino({ base: null }));
  console.log(`Feedback server: http://${LOOPBACK_HOST}:${server.port}`);
  console.log(`Mail inbox:      http://${LOOPBACK_HOST}:${INBOX_PORT}`);

  await waitForShutdownSignal();
  await server.stop();
  await mailDev.stop();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  console.error('The feedback server is not running. The app works without it, and keeps feedback queued.');
  // MailDev may already be listening.
  process.exit(1);
}
