import { and, count, desc, eq, inArray, lte, or, sql } from 'drizzle-orm';

import type { MediaFile, MediaStatus } from '../../domain/media/mediaFile';
import type { Connection } from '../database';
import { isOneOf } from '../sqlExpressions';
import { mediaFilesTable, mediaReferencesTable } from './mediaSchema';

export interface StoredMediaFile extends MediaFile {
  status: MediaStatus;
}

export const IS_REFERENCED = sql`EXISTS (SELECT 1 FROM media_references WHERE media_id = media_files.id)`;
const IS_UNSYNCED = inArray(mediaFilesTable.status, ['local', 'remote', 'failed']);

/** Leaves out files that no note refers to. */
export function selectMediaFiles(
  connection: Connection,
  mediaIds: readonly string[],
): Promise<StoredMediaFile[]> {
  return connection
    .select()
    .from(mediaFilesTable)
    .where(and(isOneOf(mediaFilesTable.id, mediaIds), IS_REFERENCED));
}

/** Returns the files to upload or download, oldest first. */
export async function selectPendingMediaIds(
  connection: Connection,
  maxDownloadBytes: number,
): Promise<string[]> {
  const { id, status, sizeBytes, rowId } = mediaFilesTable;
  const isPendingDownload = and(eq(status, 'remote'), lte(sizeBytes, maxDownloadBytes));
  const rows = await connection
    .select({ id })
    .from(mediaFilesTable)
    .where(and(or(eq(status, 'local'), isPendingDownload), IS_REFERENCED))
    .orderBy(rowId);
  return rows.map((row) => row.id);
}

/** Returns unsynced files, each with one note that refers to it: failed first, then newest first. */
export function selectUnsyncedReferences(
  connection: Connection,
  limit: number,
): Promise<{ mediaId: string; noteId: string }[]> {
  return connection
    .select({ mediaId: mediaReferencesTable.mediaId, noteId: mediaReferencesTable.noteId })
    .from(mediaFilesTable)
    .innerJoin(mediaReferencesTable, eq(mediaReferencesTable.mediaId, mediaFilesTable.id))
    .where(IS_UNSYNCED)
    .groupBy(mediaFilesTable.rowId)
    .orderBy(desc(eq(mediaFilesTable.status, 'failed')), desc(mediaFilesTable.rowId))
    .limit(limit);
}

export async function selectUnsyncedCount(connection: Connection): Promise<number> {
  const [row] = await connection
    .select({ fileCount: count() })
    .from(mediaFilesTable)
    .where(and(IS_UNSYNCED, IS_REFERENCED));
  return row?.fileCount ?? 0;
}

export async function selectMediaPaths(connection: Connection): Promise<Set<string>> {
  const rows = await connection.select({ path: mediaFilesTable.path }).from(mediaFilesTable);
  return new Set(rows.map(({ path }) => path));
}
