import { eq, sql } from 'drizzle-orm';

import type { PushOperation } from '../../api/syncRequests';
import type { Connection } from '../database';
import { notesTable } from '../notes/noteSchema';
import { getExcludedValue, isOneOf, splitIntoBatches } from '../sqlExpressions';
import {
  type BaseSequenceNumber,
  baseSequenceNumbersTable,
  type OutboxEntry,
  outboxTable,
} from './syncSchema';

export const UNSENT_STATE = { hasUnsentChanges: true, isRejected: false };

export async function insertOutboxEntries(
  connection: Connection,
  entries: OutboxEntry[],
): Promise<void> {
  for (const batch of splitIntoBatches(entries)) await connection.insert(outboxTable).values(batch);
}

export async function deleteOutboxEntries(
  connection: Connection,
  noteIds: string[],
): Promise<void> {
  await connection.delete(outboxTable).where(isOneOf(outboxTable.noteId, noteIds));
}

/** Stores each operation in the outbox row of its note. */
export async function saveOperations(
  connection: Connection,
  operations: PushOperation[],
): Promise<void> {
  if (operations.length === 0) return;
  const sentState = { hasUnsentChanges: false, isRejected: false };
  await connection
    .insert(outboxTable)
    .values(operations.map((operation) => ({ ...sentState, noteId: operation.noteId, operation })))
    .onConflictDoUpdate({
      target: outboxTable.noteId,
      set: { ...sentState, operation: getExcludedValue(outboxTable.operation) },
    });
}

export async function requeueRejectedNotes(connection: Connection): Promise<void> {
  await connection.update(outboxTable).set(UNSENT_STATE).where(eq(outboxTable.isRejected, true));
}

export async function saveBaseSequenceNumbers(
  connection: Connection,
  rows: BaseSequenceNumber[],
): Promise<void> {
  if (rows.length === 0) return;
  // Drizzle takes longer to build a statement with two parameters per row than SQLite takes to run it.
  await connection.run(sql`
    INSERT OR REPLACE INTO ${baseSequenceNumbersTable} (note_id, sequence_number)
    SELECT value ->> 'noteId', value ->> 'sequenceNumber' FROM json_each(${JSON.stringify(rows)})
  `);
}

/** Forgets every base, sent operation and pending deletion, and queues every note. */
export async function resetOutbox(connection: Connection): Promise<void> {
  await connection.delete(baseSequenceNumbersTable);
  await connection.delete(outboxTable);
  await connection.run(sql`
    INSERT INTO ${outboxTable} (note_id, has_unsent_changes, is_rejected)
    SELECT ${notesTable.id}, TRUE, FALSE FROM ${notesTable} ORDER BY ${notesTable.updatedAt} DESC
  `);
}
