import DataLoader from 'dataloader';
import type { Database } from './openDatabase.js';
import { feedback } from './schema.js';

const MAX_BATCH_SIZE = 50;

type NewFeedback = typeof feedback.$inferInsert;

/**
 * Returns a function that resolves once `row`, or an earlier row with its id, is committed. Rows that arrive in
 * one turn of the event loop share a statement and a commit, which a lone row does not wait for.
 */
export function createFeedbackWriter(database: Database): (row: NewFeedback) => Promise<void> {
  const loader = new DataLoader<NewFeedback, void>(
    async rows => {
      // A common order keeps two statements that share ids from deadlocking.
      const sortedRows = rows.toSorted((left, right) => left.id.localeCompare(right.id));
      await database.insert(feedback).values(sortedRows).onConflictDoNothing();
      return rows.map(() => undefined);
    },
    { cache: false, maxBatchSize: MAX_BATCH_SIZE, batchScheduleFn: dispatch => setImmediate(dispatch) },
  );
  return row => loader.load(row);
}
