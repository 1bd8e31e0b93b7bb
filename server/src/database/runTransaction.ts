import { drizzle } from 'drizzle-orm/node-postgres';
import type { Database } from './openDatabase.js';

type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

/**
 * Drizzle's `transaction` on a pool leaks the connection when BEGIN fails, and reuses one whose ROLLBACK timed
 * out. This checks the connection out itself, and discards it after any error.
 */
export async function runTransaction<Result>(
  database: Database,
  task: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const result = await drizzle(client).transaction(task);
    client.release();
    return result;
  } catch (error) {
    client.release(true);
    throw error;
  }
}
