import { eq } from 'drizzle-orm';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Connection } from './database';

/** Single values that must commit together with notes, such as the device id and the sync cursor. */
const deviceStateTable = sqliteTable('device_state', {
  key: text('key').primaryKey(),
  value: text('value').notNull(),
});

export async function getDeviceValue(connection: Connection, key: string): Promise<string | null> {
  const [row] = await connection
    .select()
    .from(deviceStateTable)
    .where(eq(deviceStateTable.key, key));
  return row?.value ?? null;
}

export async function setDeviceValue(
  connection: Connection,
  key: string,
  value: string,
): Promise<void> {
  await connection
    .insert(deviceStateTable)
    .values({ key, value })
    .onConflictDoUpdate({ target: deviceStateTable.key, set: { value } });
}
