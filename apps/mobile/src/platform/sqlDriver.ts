export type SqlValue = string | number | null;

/** One connection to a SQLite database with FTS5. */
export interface SqlDriver {
  /** Runs one statement and returns its rows as arrays of column values. */
  query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  /** Runs several statements without parameters. */
  executeScript(sql: string): Promise<void>;
}
