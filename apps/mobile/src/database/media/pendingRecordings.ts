import { eq } from 'drizzle-orm';

import type { Connection } from '../database';
import { pendingRecordingsTable } from './mediaSchema';

export type PendingRecording = typeof pendingRecordingsTable.$inferSelect;

export function selectPendingRecordings(connection: Connection): Promise<PendingRecording[]> {
  return connection.select().from(pendingRecordingsTable);
}

export async function insertPendingRecording(
  connection: Connection,
  recording: PendingRecording,
): Promise<void> {
  await connection.insert(pendingRecordingsTable).values(recording);
}

export async function deletePendingRecording(
  connection: Connection,
  { attachmentId }: PendingRecording,
): Promise<void> {
  await connection
    .delete(pendingRecordingsTable)
    .where(eq(pendingRecordingsTable.attachmentId, attachmentId));
}
