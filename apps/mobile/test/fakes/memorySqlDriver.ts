import { createWasmSqlDriver } from '../../dev/standIns/wasmSqlDriver';

// sqlite-wasm is an ES module, which Node's own `require` loads and Jest's does not.
const requireNatively = process.getBuiltinModule('node:module').createRequire(__filename);
let sqliteReady;

export async function openMemorySqlDriver(disk = { isFull: false }) {
  sqliteReady ??= requireNatively('@sqlite.org/sqlite-wasm').default();
  const { oo1 } = await sqliteReady;
  const database = new oo1.DB();
  return {
    ...createWasmSqlDriver(database, { isDiskFull: () => disk.isFull }),
    close: () => database.close(),
  };
}
