import { and, count, eq, isNotNull, sql } from 'drizzle-orm';

import type { PushOperation } from '../../api/syncRequests';
import type { Connection } from '../database';
import { noteContentsTable, notesTable } from '../notes/noteSchema';
import { isOneOf } from '../sqlExpressions';
import { baseSequenceNumbersTable, type OutboxEntry, outboxTable } from './syncSchema';

export interface PendingNote {
  noteId: string;
  /** 0 if the device never shared the note with the server. */
  baseSequenceNumber: number;
  /** The size of the note's next operation, or of its base if that is larger: a push loads both. */
  byteCount: number;
}

/** Returns the oldest entries that are not rejected, without reading their snapshots. */
export function selectPendingNotes(connection: Connection, limit: number): Promise<PendingNote[]> {
  return connection
    .select({
      noteId: outboxTable.noteId,
      baseSequenceNumber: sql<number>`coalesce(${baseSequenceNumbersTable.sequenceNumber}, 0)`,
      byteCount: sql<number>`max(
        coalesce(octet_length(${outboxTable.operation}), octet_length(${noteContentsTable.snapshot}), 0),
        coalesce(octet_length(${outboxTable.baseSnapshot}), 0)
      )`,
    })
    .from(outboxTable)
    .leftJoin(baseSequenceNumbersTable, eq(baseSequenceNumbersTable.noteId, outboxTable.noteId))
    .leftJoin(notesTable, eq(notesTable.id, outboxTable.noteId))
    .leftJoin(noteContentsTable, eq(noteContentsTable.noteRowId, notesTable.rowId))
    .where(eq(outboxTable.isRejected, false))
    .orderBy(sql`${outboxTable}.rowid`)
    .limit(limit);
}

export async function selectPendingCount(connection: Connection): Promise<number> {
  const [row] = await connection
    .select({ pendingCount: count() })
    .from(outboxTable)
    .where(eq(outboxTable.isRejected, false));
  return row?.pendingCount ?? 0;
}

export async function selectRejectedNoteIds(connection: Connection): Promise<string[]> {
  const rows = await connection
    .select({ noteId: outboxTable.noteId })
    .from(outboxTable)
    .where(eq(outboxTable.isRejected, true));
  return rows.map(({ noteId }) => noteId);
}

/** Returns those of `noteIds` that have local changes. */
export async function selectQueuedNoteIds(
  connection: Connection,
  noteIds: string[],
): Promise<Set<string>> {
  const rows = await connection
    .select({ noteId: outboxTable.noteId })
    .from(outboxTable)
    .where(isOneOf(outboxTable.noteId, noteIds));
  return new Set(rows.map(({ noteId }) => noteId));
}

export async function selectOutboxEntries(
  connection: Connection,
  noteIds: string[],
): Promise<Map<string, OutboxEntry>> {
  const { noteId, hasUnsentChanges, isRejected, baseSnapshot } = outboxTable;
  const entries = await connection
    .select({ noteId, hasUnsentChanges, isRejected, baseSnapshot })
    .from(outboxTable)
    .where(isOneOf(outboxTable.noteId, noteIds));
  return new Map(entries.map((entry) => [entry.noteId, entry]));
}

/** Returns the operations that were sent and not answered, by note id. */
export async function selectSentOperations(
  connection: Connection,
  noteIds: string[],
): Promise<Map<string, PushOperation>> {
  const rows = await connection
    .select({ operation: outboxTable.operation })
    .from(outboxTable)
    .where(and(isOneOf(outboxTable.noteId, noteIds), isNotNull(outboxTable.operation)));
  const operations = rows.flatMap(({ operation }) => operation ?? []);
  return new Map(operations.map((operation) => [operation.noteId, operation]));
}
