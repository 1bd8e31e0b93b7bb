import { parseDatabaseUrl } from './config.js';
import { migrateDatabase } from './database/migrateDatabase.js';

await migrateDatabase(parseDatabaseUrl(process.env));
console.log('The database schema is current.');
