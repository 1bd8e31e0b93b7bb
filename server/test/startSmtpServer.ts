import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '../dev/startLocalServer.js';

export interface TestSmtpServer {
  url: string;
  /** Stops listening and drops every connection. `start` listens on the same port again. */
  stop(): Promise<void>;
  start(): Promise<void>;
}

/** An email is accepted when `receiveEmail` returns, and refused when it throws. */
export async function startSmtpServer(
  receiveEmail: (email: ParsedMail) => void | Promise<void>,
): Promise<TestSmtpServer> {
  let smtpServer: SMTPServer;
  let port = 0;

  async function start() {
    smtpServer = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onData(stream, _session, callback) {
        simpleParser(stream, { skipTextToHtml: true })
          .then(receiveEmail)
          .then(() => callback(), callback);
      },
    });
    // A client that is killed resets its connections.
    smtpServer.on('error', () => undefined);
    await once(smtpServer.listen(port, LOOPBACK_HOST), 'listening');
    port = (smtpServer.server.address() as AddressInfo).port;
  }

  await start();
  return {
    url: `smtp://${LOOPBACK_HOST}:${port}`,
    start,
    stop: () => new Promise(resolve => smtpServer.close(() => resolve())),
  };
}
