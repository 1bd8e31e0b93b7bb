import { createTransport } from 'nodemailer';
import type { Config } from '../config.js';
import type { FeedbackRow } from '../database/schema.js';

const SMTP_TIMEOUT_MS = 20_000;

export interface Mailer {
  /** Resolves once the mail server has accepted the email. */
  send(row: FeedbackRow): Promise<void>;
  close(): void;
}

function formatEmailText({ id, message, userAgent, receivedAt }: FeedbackRow): string {
  const details = [`App: ${userAgent ?? 'unknown'}`, `Received: ${receivedAt.toISOString()}`, `Id: ${id}`];
  return `${message}\n\n-- \n${details.join('\n')}\n`;
}

export function createMailer(config: Config, maxConnectionCount: number): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    pool: true,
    maxConnections: maxConnectionCount,
    // The worker owns retries.
    maxRequeues: 0,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const senderDomain = config.FEEDBACK_FROM.split('@')[1];

  return {
    async send(row) {
      // The id, a validated UUID, is the only client value that reaches a header.
      await transport.sendMail({
        from: { name: 'Quietline', address: config.FEEDBACK_FROM },
        to: config.FEEDBACK_TO,
        subject: `Quietline feedback ${row.id.slice(0, 8)}`,
        messageId: `<${row.id}@${senderDomain}>`,
        // Base64 keeps line endings and trailing spaces, which the other encodings may rewrite.
        text: { content: formatEmailText(row), contentTransferEncoding: 'base64' },
        attachments: row.logs ? [{ filename: 'quietline-log.txt', content: Buffer.from(row.logs) }] : [],
      });
    },
    close: () => transport.close(),
  };
}
