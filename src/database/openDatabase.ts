import { createDatabase, type Database } from './Database';
import { MIGRATIONS } from './migrations/migrations';
import type { SqlDriver } from './SqlDriver';

export class DatabaseTooNewError extends Error {
  name = 'DatabaseTooNewError';
}

async function migrateDatabase(database: Database): Promise<void> {
  await database.runTransaction(async sql => {
    const [row] = await sql.queryRows<{ user_version: number }>('PRAGMA user_version');
    const storedVersion = row?.user_version ?? 0;
    if (storedVersion > MIGRATIONS.length) {
      throw new DatabaseTooNewError(`user_version ${storedVersion} exceeds ${MIGRATIONS.length}`);
    }
    for (const [index, migration] of MIGRATIONS.entries()) {
      if (index >= storedVersion) {
        await sql.executeScript(migration);
        await sql.executeScript(`PRAGMA user_version = ${index + 1}`);
      }
    }
  });
}

/** Migrates the database to the current version. On any failure the file is left as it was. */
export async function openDatabase(driver: SqlDriver): Promise<Database> {
  const database = createDatabase(driver);
  try {
    await driver.executeScript('PRAGMA foreign_keys = ON');
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
