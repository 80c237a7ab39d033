import { createWasmSqlDriver, openWasmDatabase } from '../../dev/standIns/wasmSqlDriver';

// sqlite-wasm is an ES module, which Node's own `require` loads and Jest's does not.
const requireNatively = process.getBuiltinModule('node:module').createRequire(__filename);
let sqliteReady;

export async function openMemorySqlDriver(disk = { isFull: false }, fileBytes = undefined) {
  sqliteReady ??= requireNatively('@sqlite.org/sqlite-wasm').default();
  const database = openWasmDatabase(await sqliteReady, fileBytes);
  return {
    ...createWasmSqlDriver(database, { isDiskFull: () => disk.isFull }),
    close: () => database.close(),
  };
}
