import { and, eq, isNull, lte, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Logger } from 'pino';
import type { Database } from '../database/openDatabase.js';
import { runTransaction } from '../database/runTransaction.js';
import { feedback, type FeedbackRow } from '../database/schema.js';
import { getErrorCode } from '../getErrorCode.js';
import type { Mailer } from './createMailer.js';

const FIRST_RETRY_DELAY_SECONDS = 5;
const MAX_RETRY_DELAY_SECONDS = 60 * 60;

export interface DeliveryDependencies {
  database: Database;
  mailer: Mailer;
  logger: Logger;
}

/** Sends `row` and returns the column values that record the outcome. */
async function attemptDelivery(
  row: FeedbackRow,
  { mailer, logger }: DeliveryDependencies,
): Promise<PgUpdateSetSource<typeof feedback>> {
  const attemptCount = row.attemptCount + 1;
  try {
    await mailer.send(row);
    logger.info({ id: row.id, attemptCount }, 'feedback delivered');
    return { attemptCount, deliveredAt: sql`now()`, message: null, logs: null, userAgent: null };
  } catch (error) {
    const delaySeconds = Math.min(FIRST_RETRY_DELAY_SECONDS * 2 ** row.attemptCount, MAX_RETRY_DELAY_SECONDS);
    logger.warn(
      { id: row.id, attemptCount, delaySeconds, errorCode: getErrorCode(error) },
      'delivery failed',
    );
    // now() is the start of the transaction, which precedes any SMTP timeout.
    return { attemptCount, nextAttemptAt: sql`clock_timestamp() + make_interval(secs => ${delaySeconds})` };
  }
}

/**
 * Attempts the row that has been due longest, and resolves false if none is due. The row stays locked during
 * the attempt, so other workers skip it, and PostgreSQL releases it at once if this process dies.
 */
export function deliverNextFeedback(dependencies: DeliveryDependencies): Promise<boolean> {
  return runTransaction(dependencies.database, async transaction => {
    const [row] = await transaction
      .select()
      .from(feedback)
      .where(and(isNull(feedback.deliveredAt), lte(feedback.nextAttemptAt, sql`now()`)))
      .orderBy(feedback.nextAttemptAt)
      .limit(1)
      .for('update', { skipLocked: true });
    if (!row) {
      return false;
    }
    const outcome = await attemptDelivery(row, dependencies);
    await transaction.update(feedback).set(outcome).where(eq(feedback.id, row.id));
    return true;
  });
}
