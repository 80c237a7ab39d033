import { and, eq, inArray, not } from 'drizzle-orm';

import type { MediaStatus } from '../../domain/media/mediaFile';
import type { Connection } from '../database';
import { isOneOf } from '../sqlExpressions';
import { IS_REFERENCED } from './mediaQueries';
import { mediaFilesTable } from './mediaSchema';

export async function setMediaStatus(
  connection: Connection,
  mediaId: string,
  status: MediaStatus,
): Promise<void> {
  await connection.update(mediaFilesTable).set({ status }).where(eq(mediaFilesTable.id, mediaId));
}

/** Queues another upload of the synced files among `mediaIds`, and returns their number. */
export async function markMissingOnServer(
  connection: Connection,
  mediaIds: readonly string[],
): Promise<number> {
  const rows = await connection
    .update(mediaFilesTable)
    .set({ status: 'local' })
    .where(and(isOneOf(mediaFilesTable.id, mediaIds), eq(mediaFilesTable.status, 'synced')))
    .returning({ id: mediaFilesTable.id });
  return rows.length;
}

/** Queues another upload of every file on this device. */
export async function resetUploadStates(connection: Connection): Promise<void> {
  await connection
    .update(mediaFilesTable)
    .set({ status: 'local' })
    .where(inArray(mediaFilesTable.status, ['synced', 'failed']));
}

/** Returns the paths of the deleted rows. */
export async function deleteUnreferencedRows(
  connection: Connection,
  retainedIds: readonly string[],
): Promise<string[]> {
  const rows = await connection
    .delete(mediaFilesTable)
    .where(and(not(IS_REFERENCED), not(isOneOf(mediaFilesTable.id, retainedIds))))
    .returning({ path: mediaFilesTable.path });
  return rows.map(({ path }) => path);
}
