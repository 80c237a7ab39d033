import { UserFacingError } from '../domain/userFacingError';
import type { SqlDriver } from '../platform/sqlDriver';
import { runInTransaction } from './runInTransaction';

/** Applies the scripts after `PRAGMA user_version` in one transaction. */
export async function applyMigrations(
  driver: SqlDriver,
  scripts: readonly string[],
): Promise<void> {
  const rows = await driver.query('PRAGMA user_version', []);
  const appliedCount = Number(rows[0]?.[0]);
  if (appliedCount > scripts.length) {
    throw new UserFacingError(
      'Your notes were saved by a newer version of Inkfold. Update the app to open them.',
    );
  }
  if (appliedCount === scripts.length) return;
  await runInTransaction(driver, async () => {
    for (const script of scripts.slice(appliedCount)) await driver.executeScript(script);
    await driver.executeScript(`PRAGMA user_version = ${scripts.length}`);
  });
}
