import type { Database } from '@sqlite.org/sqlite-wasm';

import type { SqlDriver, SqlValue } from '../../src/platform/sqlDriver';

interface WasmSqlDriverOptions {
  isDiskFull(): boolean;
  onCommit?(): Promise<void>;
}

/** Real SQLite with FTS5, for the preview, the tests and the benchmarks. */
export function createWasmSqlDriver(
  database: Database,
  { isDiskFull, onCommit }: WasmSqlDriverOptions,
): SqlDriver {
  return {
    async query(sql, parameters) {
      return database.selectArrays(
        sql,
        parameters.length > 0 ? parameters : undefined,
      ) as SqlValue[][];
    },
    async executeScript(sql) {
      const isCommit = sql === 'COMMIT';
      if (isCommit && isDiskFull()) throw new Error('SQLITE_FULL: database or disk is full');
      database.exec(sql);
      if (isCommit) await onCommit?.();
    },
  };
}
