import { pino } from 'pino';
import { parseConfig } from './config.js';
import { startServer } from './startServer.js';
import { waitForShutdownSignal } from './waitForShutdownSignal.js';

const logger = pino();

try {
  const shutdownSignal = waitForShutdownSignal();
  const server = await startServer(parseConfig(process.env), logger);
  logger.info({ port: server.port }, 'listening');
  await shutdownSignal;
  logger.info('stopping');
  await server.stop();
} catch (error) {
  logger.fatal(String(error));
  process.exitCode = 1;
}
