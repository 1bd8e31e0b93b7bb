import express, { type Express, type RequestHandler } from 'express';
import { strictTransportSecurity, xContentTypeOptions } from 'helmet';
import type { Logger } from 'pino';
import type { Config } from '../config.js';
import type { Database } from '../database/openDatabase.js';
import { feedback } from '../database/schema.js';
import { createFeedbackHandler } from './createFeedbackHandler.js';
import { createRateLimiter } from './createRateLimiter.js';
import { createErrorHandler, sendError, throwDatabaseUnavailable } from './errors.js';
import { MAX_BODY_BYTES } from './schemas.js';

/** Logs only the status and duration: the address, URL and headers can all identify a person. */
function createAccessLog(logger: Logger): RequestHandler {
  return (_request, response, next) => {
    const startTime = Date.now();
    response.once('finish', () =>
      logger.info({ status: response.statusCode, durationMs: Date.now() - startTime }, 'feedback request'),
    );
    next();
  };
}

export function createApp(config: Config, database: Database, logger: Logger): Express {
  const app = express();
  app.set('trust proxy', config.TRUST_PROXY);
  app.disable('etag');
  app.disable('x-powered-by');
  // Helmet's other headers govern HTML documents, and this server sends only JSON.
  app.use(strictTransportSecurity(), xContentTypeOptions());

  app.post(
    '/feedback',
    createAccessLog(logger),
    createRateLimiter(config.RATE_LIMIT_MAX),
    express.json({ limit: MAX_BODY_BYTES }),
    createFeedbackHandler(database),
  );

  app.get('/health', async (_request, response) => {
    // Reading the table also detects a database that was never migrated.
    await database.select({ id: feedback.id }).from(feedback).limit(1).catch(throwDatabaseUnavailable);
    response.json({ status: 'ok' });
  });

  app.use((_request, response) =>
    sendError(response, { code: 'not_found', message: 'The routes are POST /feedback and GET /health' }),
  );
  app.use(createErrorHandler(logger));
  return app;
}
