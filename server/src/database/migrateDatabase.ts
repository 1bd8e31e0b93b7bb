import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const database = drizzle(databaseUrl);
  const migrationsFolder = fileURLToPath(new URL('../../migrations', import.meta.url));
  try {
    await migrate(database, { migrationsFolder });
  } finally {
    await database.$client.end();
  }
}
