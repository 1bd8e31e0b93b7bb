import { setTimeout } from 'node:timers/promises';
import { lt, sql } from 'drizzle-orm';
import type { Logger } from 'pino';
import type { Config } from '../config.js';
import { openDatabase } from '../database/openDatabase.js';
import { feedback } from '../database/schema.js';
import { getErrorCode } from '../getErrorCode.js';
import { createMailer } from './createMailer.js';
import { deliverNextFeedback } from './deliverNextFeedback.js';

// Independent loops, so that an email which stalls until its timeout delays no other.
const DELIVERY_CONCURRENCY = 4;
const POLL_INTERVAL_MS = 1000;
const PURGE_INTERVAL_MS = 60 * 60 * 1000;
const ID_RETENTION_DAYS = 30;

export interface Worker {
  /** Resolves when the deliveries in progress have been recorded. */
  stop(): Promise<void>;
}

export function startWorker(config: Config, logger: Logger): Worker {
  // A pool of its own: transactions that wait for the mail server must not starve requests.
  const database = openDatabase(config.DATABASE_URL, DELIVERY_CONCURRENCY, logger);
  const mailer = createMailer(config, DELIVERY_CONCURRENCY);
  const abortController = new AbortController();
  const { signal } = abortController;

  async function runPeriodically(task: () => Promise<void>, intervalMs: number): Promise<void> {
    while (!signal.aborted) {
      await task().catch(error => logger.error({ errorCode: getErrorCode(error) }, `${task.name} failed`));
      // The timer rejects only when the worker stops.
      await setTimeout(intervalMs, undefined, { signal }).catch(() => undefined);
    }
  }

  async function deliverDueFeedback(): Promise<void> {
    let hasDueRows = true;
    while (hasDueRows && !signal.aborted) {
      hasDueRows = await deliverNextFeedback({ database, mailer, logger });
    }
  }

  async function purgeExpiredIds(): Promise<void> {
    const expiryTime = sql`now() - make_interval(days => ${ID_RETENTION_DAYS})`;
    await database.delete(feedback).where(lt(feedback.deliveredAt, expiryTime));
  }

  const loops = [
    runPeriodically(purgeExpiredIds, PURGE_INTERVAL_MS),
    ...Array.from({ length: DELIVERY_CONCURRENCY }, () =>
      runPeriodically(deliverDueFeedback, POLL_INTERVAL_MS),
    ),
  ];

  return {
    async stop() {
      abortController.abort();
      await Promise.all(loops);
      mailer.close();
      await database.$client.end();
    },
  };
}
