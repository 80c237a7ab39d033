import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';

import type { SqlDriver, SqlValue } from '../../src/platform/sqlDriver';

interface WasmSqlDriverOptions {
  isDiskFull(): boolean;
  onCommit?(): Promise<void>;
}

/** Opens an in-memory database that starts as a copy of `fileBytes`, or empty. */
export function openWasmDatabase(
  { oo1, capi, wasm }: Sqlite3Static,
  fileBytes?: Uint8Array,
): Database {
  const database = new oo1.DB();
  if (fileBytes) {
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    const { length } = fileBytes;
    const pointer = wasm.alloc(length);
    wasm.heap8u().set(fileBytes, pointer);
    database.checkRc(capi.sqlite3_deserialize(database, 'main', pointer, length, length, flags));
  }
  return database;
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
