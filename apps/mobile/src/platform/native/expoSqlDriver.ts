import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver, SqlValue } from '../sqlDriver';

const DATABASE_NAME = 'inkfold.db';

export async function openExpoSqlDriver(): Promise<SqlDriver> {
  // FTS5 finalizes its own statements on close; finalizing them beforehand crashes the process.
  const database = await openDatabaseAsync(DATABASE_NAME, {
    finalizeUnusedStatementsBeforeClosing: false,
  });
  return {
    async query(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    executeScript: (sql) => database.execAsync(sql),
  };
}
