export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  execute(sql: string, parameters?: SqlValue[]): Promise<void>;
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** One SQLite connection. */
export interface SqlDriver extends SqlExecutor {
  close(): Promise<void>;
}
