import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { MediaStatus } from '../../domain/media/mediaFile';

/** A row outlives the file's last reference, until the clean-up deletes both. */
export const mediaFilesTable = sqliteTable('media_files', {
  rowId: integer('row_id').primaryKey(),
  id: text('id').notNull(),
  path: text('path').notNull(),
  sizeBytes: integer('size_bytes').notNull(),
  status: text('status').$type<MediaStatus>().notNull(),
});

export const mediaReferencesTable = sqliteTable('media_references', {
  mediaId: text('media_id').notNull(),
  noteId: text('note_id').notNull(),
});

/** A recording that has started and is not yet attached to its note. */
export const pendingRecordingsTable = sqliteTable('pending_recordings', {
  attachmentId: text('attachment_id').primaryKey(),
  noteId: text('note_id').notNull(),
  isPrivate: integer('is_private', { mode: 'boolean' }).notNull(),
  capturePath: text('capture_path').notNull(),
  startedAt: integer('started_at').notNull(),
});
