import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import { getErrorCode } from '../getErrorCode.js';

export type Database = NodePgDatabase & { $client: pg.Pool };

// Shorter than the app's request timeout, so that a stalled database is reported as 503.
const DATABASE_TIMEOUT_MS = 5000;

/** Connects on first use, so the server starts while PostgreSQL is down and recovers with it. */
export function openDatabase(databaseUrl: string, maxConnectionCount: number, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnectionCount,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
  });
  const logError = (error: Error) =>
    logger.warn({ errorCode: getErrorCode(error) }, 'database connection lost');
  // An unhandled 'error' event ends the process. The pool forwards only those of idle connections.
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
  return drizzle(pool);
}
