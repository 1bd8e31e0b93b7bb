import { Database } from 'node-sqlite3-wasm';
import type { SqlDriver } from '../../src/database/SqlDriver';

/** A real SQLite database that outlives the app's connections, as the file on the phone does. */
export interface NodeSqlFile {
  openDriver(): Promise<SqlDriver>;
  /** Direct access, for arranging and inspecting rows. */
  connection: Database;
  /** Makes statements that match `pattern` fail as they do on a full disk. Null ends the failures. */
  failStatements(pattern: RegExp | null): void;
}

/** Without `filePath` the database is in memory. */
export function createNodeSqlFile(filePath?: string): NodeSqlFile {
  const connection = new Database(filePath);
  let failurePattern: RegExp | null = null;

  async function openDriver(): Promise<SqlDriver> {
    let isClosed = false;
    const checkStatement = (sql: string) => {
      if (isClosed) {
        throw new Error('The connection is closed');
      }
      if (failurePattern?.test(sql)) {
        throw Object.assign(new Error('database or disk is full'), { code: 'SQLITE_FULL' });
      }
    };
    return {
      async executeScript(sql) {
        checkStatement(sql);
        connection.exec(sql);
      },
      async execute(sql, parameters) {
        checkStatement(sql);
        connection.run(sql, parameters);
      },
      async queryRows<Row>(...[sql, parameters]: Parameters<SqlDriver['queryRows']>) {
        checkStatement(sql);
        return connection.all(sql, parameters) as Row[];
      },
      async close() {
        isClosed = true;
      },
    };
  }

  return {
    openDriver,
    connection,
    failStatements(pattern) {
      failurePattern = pattern;
    },
  };
}
