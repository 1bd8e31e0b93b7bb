import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import type { Config } from './config.js';
import { openDatabase } from './database/openDatabase.js';
import { startWorker } from './delivery/startWorker.js';
import { createApp } from './http/createApp.js';

const REQUEST_CONNECTION_COUNT = 10;
const DRAIN_TIMEOUT_MS = 10_000;

export interface ServerOptions {
  /** The interface to listen on; all of them by default. */
  host?: string;
  wrapApp?: (app: RequestListener) => RequestListener;
}

export interface RunningServer {
  port: number;
  /** Finishes the requests and deliveries in progress, then closes every connection. */
  stop(): Promise<void>;
}

async function closeHttpServer(httpServer: Server): Promise<void> {
  const drainTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearTimeout(drainTimer);
}

export async function startServer(
  config: Config,
  logger: Logger,
  { host, wrapApp = app => app }: ServerOptions = {},
): Promise<RunningServer> {
  const database = openDatabase(config.DATABASE_URL, REQUEST_CONNECTION_COUNT, logger);
  const httpServer = createServer(wrapApp(createApp(config, database, logger)));
  await once(httpServer.listen({ port: config.PORT, host }), 'listening');
  const worker = startWorker(config, logger);

  return {
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      await Promise.all([closeHttpServer(httpServer), worker.stop()]);
      await database.$client.end();
    },
  };
}
