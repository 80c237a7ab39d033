import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { get, set } from 'idb-keyval';

import type { SqlDriver } from '../../src/platform/sqlDriver';
import { isSwitchEnabled } from '../previewSwitches';
import { createWasmSqlDriver } from './wasmSqlDriver';

const STORAGE_KEY = 'database';

/** Keeps the database in memory and copies it to IndexedDB at every commit. */
export async function openPreviewSqlDriver(): Promise<SqlDriver> {
  if (isSwitchEnabled('databaseUnavailable'))
    throw new Error('SQLITE_CANTOPEN: unable to open database file');
  const moduleUrl = new URL('/vendor/sqlite3.mjs', location.origin).href;
  const sqliteModule = (await import(/* @metro-ignore */ moduleUrl)) as {
    default(): Promise<Sqlite3Static>;
  };
  const { oo1, capi, wasm } = await sqliteModule.default();
  const database = new oo1.DB();

  const storedBytes = await get<Uint8Array>(STORAGE_KEY);
  if (storedBytes) {
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    const { length } = storedBytes;
    database.checkRc(
      capi.sqlite3_deserialize(
        database,
        'main',
        wasm.allocFromTypedArray(storedBytes),
        length,
        length,
        flags,
      ),
    );
  }

  return createWasmSqlDriver(database, {
    isDiskFull: () => isSwitchEnabled('diskFull'),
    onCommit: () => set(STORAGE_KEY, capi.sqlite3_js_db_export(database)),
  });
}
