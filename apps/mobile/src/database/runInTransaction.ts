import type { SqlDriver } from '../platform/sqlDriver';

export async function runInTransaction<Result>(
  driver: SqlDriver,
  update: () => Promise<Result>,
): Promise<Result> {
  await driver.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await update();
    await driver.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite has already rolled back, and ROLLBACK's error would hide the cause.
    await driver.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
