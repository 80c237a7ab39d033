import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { PushOperation } from '../../api/syncRequests';
import type { NoteSnapshot } from '../../domain/note/noteSnapshot';

/** One row per note with a local change that the server has not accepted. */
export const outboxTable = sqliteTable('outbox', {
  noteId: text('note_id').primaryKey(),
  /** True if the note changed after `operation` was created, or no operation exists yet. */
  hasUnsentChanges: integer('has_unsent_changes', { mode: 'boolean' }).notNull(),
  isRejected: integer('is_rejected', { mode: 'boolean' }).notNull(),
  /** Sent and not yet answered. A retry sends it unchanged. */
  operation: text('operation', { mode: 'json' }).$type<PushOperation>(),
  /** The last snapshot shared with the server. A note without a row is its own base. */
  baseSnapshot: text('base_snapshot', { mode: 'json' }).$type<NoteSnapshot>(),
});

export type OutboxEntry = Omit<typeof outboxTable.$inferSelect, 'operation'>;

/** The sequence number of each note's base. Tombstones keep their row. */
export const baseSequenceNumbersTable = sqliteTable('base_sequence_numbers', {
  noteId: text('note_id').primaryKey(),
  sequenceNumber: integer('sequence_number').notNull(),
});

export type BaseSequenceNumber = typeof baseSequenceNumbersTable.$inferSelect;
