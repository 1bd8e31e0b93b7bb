import { createSerialQueue } from '../utils/createSerialQueue';
import type { SqlDriver, SqlExecutor } from './SqlDriver';

export interface Database {
  /** Runs `task` in a transaction, after every earlier one. A rejection rolls it back. Calls cannot nest. */
  runTransaction<Result>(task: (sql: SqlExecutor) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export function createDatabase(driver: SqlDriver): Database {
  // One connection does not isolate concurrent callers, so transactions are serialized here.
  const enqueue = createSerialQueue();
  return {
    runTransaction: task =>
      enqueue(async () => {
        await driver.executeScript('BEGIN');
        try {
          const result = await task(driver);
          await driver.executeScript('COMMIT');
          return result;
        } catch (error) {
          // After SQLITE_FULL or an I/O error SQLite has already rolled back, and ROLLBACK itself fails.
          await driver.executeScript('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
    close: () => enqueue(() => driver.close()),
  };
}
