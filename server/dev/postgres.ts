import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { migrateDatabase } from '../src/database/migrateDatabase.js';

const ENV_FILE_PATH = fileURLToPath(new URL('../.env', import.meta.url));
const DEFAULT_URL = 'postgres://quietline:quietline@127.0.0.1:5432/postgres';
const SETUP_INSTRUCTIONS = `Start PostgreSQL, then either create the development role:
  psql -d postgres -c "CREATE ROLE quietline LOGIN CREATEDB PASSWORD 'quietline'"
or set DATABASE_URL, in the environment or in server/.env, to a login role with CREATEDB:
  DATABASE_URL=postgres://USER:PASSWORD@127.0.0.1:5432/postgres`;

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

export function loadEnvFile(): void {
  if (existsSync(ENV_FILE_PATH)) {
    process.loadEnvFile(ENV_FILE_PATH);
  }
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export async function queryRows<Row extends object>(
  databaseUrl: string,
  statement: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query<Row>(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

function getCandidateUrls(): string[] {
  loadEnvFile();
  const { DATABASE_URL } = process.env;
  if (DATABASE_URL) {
    // The database that DATABASE_URL names need not exist.
    return URL.canParse(DATABASE_URL) ? [DATABASE_URL, replaceDatabaseName(DATABASE_URL, 'postgres')] : [];
  }
  // Homebrew and Postgres.app create a role named after the user.
  return [DEFAULT_URL, `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/postgres`];
}

/** Returns the URL of a connection that may create databases, or throws with setup instructions. */
async function findAdminUrl(): Promise<string> {
  const failures: string[] = [];
  for (const url of getCandidateUrls()) {
    try {
      const statement = 'SELECT 1 FROM pg_roles WHERE rolname = current_user AND (rolcreatedb OR rolsuper)';
      if ((await queryRows(url, statement)).length > 0) {
        return url;
      }
      failures.push('the role lacks CREATEDB');
    } catch (error) {
      failures.push(String(error));
    }
  }
  const reason = failures[0] ?? 'DATABASE_URL is not a URL';
  throw new Error(`PostgreSQL is not available (${reason}).\n${SETUP_INSTRUCTIONS}`);
}

/** Creates `databaseName` if it is missing, migrates it and returns its URL. */
export async function prepareDatabase(databaseName: string): Promise<string> {
  const adminUrl = await findAdminUrl();
  const existingRows = await queryRows(adminUrl, 'SELECT 1 FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  if (existingRows.length === 0) {
    const identifier = pg.escapeIdentifier(databaseName);
    await queryRows(adminUrl, `CREATE DATABASE ${identifier} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'`);
  }
  const databaseUrl = replaceDatabaseName(adminUrl, databaseName);
  await migrateDatabase(databaseUrl);
  return databaseUrl;
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `quietline_test_${randomUUID().replaceAll('-', '')}`;
  return {
    url: await prepareDatabase(databaseName),
    async drop() {
      await queryRows(await findAdminUrl(), `DROP DATABASE ${databaseName}`);
    },
  };
}
