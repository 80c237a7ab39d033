import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { createTaskQueue } from '../domain/utils/taskQueue';
import type { SqlDriver, SqlValue } from '../platform/sqlDriver';
import { applyMigrations } from './applyMigrations';
import { MIGRATIONS } from './migrations';
import { runInTransaction } from './runInTransaction';

export type Connection = SqliteRemoteDatabase;

/**
 * Callbacks share one connection and run one at a time, so a read never sees uncommitted rows.
 * Calling `read` or `write` inside a callback deadlocks: pass `connection` on instead.
 */
export interface Database {
  read<Result>(query: (connection: Connection) => Promise<Result>): Promise<Result>;
  /** Runs `update` in a transaction. */
  write<Result>(update: (connection: Connection) => Promise<Result>): Promise<Result>;
}

export async function openDatabase(driver: SqlDriver): Promise<Database> {
  // FULL makes a commit durable across a power loss, which the WAL default of NORMAL does not.
  await driver.executeScript(
    'PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON;',
  );
  await applyMigrations(driver, MIGRATIONS);

  const connection = drizzle(async (sql, parameters: SqlValue[], method) => {
    const rows = await driver.query(sql, parameters);
    // For `get`, Drizzle expects the first row itself, or undefined, which its types do not allow.
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });
  const enqueueTask = createTaskQueue();
  return {
    read: (query) => enqueueTask(() => query(connection)),
    write: (update) => enqueueTask(() => runInTransaction(driver, () => update(connection))),
  };
}
