import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver } from '../../database/SqlDriver';

/** The file is in the app's Documents directory, so the phone's backup includes it. */
export async function openSqlDriver(): Promise<SqlDriver> {
  const connection = await openDatabaseAsync('quietline.db');
  return {
    executeScript: sql => connection.execAsync(sql),
    async execute(sql, parameters = []) {
      await connection.runAsync(sql, parameters);
    },
    queryRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    close: () => connection.closeAsync(),
  };
}
