import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { get, set } from 'idb-keyval';

import type { SqlDriver } from '../../src/platform/sqlDriver';
import { isSwitchEnabled } from '../previewSwitches';
import { createWasmSqlDriver, openWasmDatabase } from './wasmSqlDriver';

const STORAGE_KEY = 'database';

/** Keeps the database in memory and copies it to IndexedDB at every commit. */
export async function openPreviewSqlDriver(): Promise<SqlDriver> {
  if (isSwitchEnabled('databaseUnavailable'))
    throw new Error('SQLITE_CANTOPEN: unable to open database file');
  const moduleUrl = new URL('/vendor/sqlite3.mjs', location.origin).href;
  const sqliteModule = (await import(/* @metro-ignore */ moduleUrl)) as {
    default(): Promise<Sqlite3Static>;
  };
  const sqlite = await sqliteModule.default();
  const database = openWasmDatabase(sqlite, await get<Uint8Array>(STORAGE_KEY));

  return createWasmSqlDriver(database, {
    isDiskFull: () => isSwitchEnabled('diskFull'),
    onCommit: () => set(STORAGE_KEY, sqlite.capi.sqlite3_js_db_export(database)),
  });
}
