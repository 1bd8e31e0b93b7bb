// Forked by the app's browser test: a server with its own database, ports and SMTP server.
// It sends { port } when ready and { emailText, attachmentText } for each email, and stops on disconnect.
import { once } from 'node:events';
import { pino } from 'pino';
import { createTemporaryDatabase } from '../dev/postgres.js';
import { startLocalServer } from '../dev/startLocalServer.js';
import { startSmtpServer } from './startSmtpServer.js';

const disconnection = once(process, 'disconnect');
const database = await createTemporaryDatabase();
const smtpServer = await startSmtpServer(email => {
  process.send?.({ emailText: email.text, attachmentText: email.attachments[0]?.content.toString() });
});
const server = await startLocalServer(
  { DATABASE_URL: database.url, SMTP_URL: smtpServer.url, PORT: '0' },
  pino({ level: 'warn' }),
);
process.send?.({ port: server.port });

await disconnection;
await server.stop();
await smtpServer.stop();
await database.drop();
