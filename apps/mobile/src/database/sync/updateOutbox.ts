import type { NoteChange } from '../../domain/note/noteChange';
import type { Connection } from '../database';
import { isOneOf } from '../sqlExpressions';
import { insertOutboxEntries, UNSENT_STATE } from './outboxWrites';
import { outboxTable } from './syncSchema';

/** Queues local changes. The first change since the last sync stores the note's base. */
export async function updateOutbox(connection: Connection, changes: NoteChange[]): Promise<void> {
  const localChanges = changes.filter(({ origin }) => origin !== 'sync');
  if (localChanges.length === 0) return;

  const changedIds = localChanges.map(({ noteId }) => noteId);
  const queuedRows = await connection
    .update(outboxTable)
    .set(UNSENT_STATE)
    .where(isOneOf(outboxTable.noteId, changedIds))
    .returning({ noteId: outboxTable.noteId });
  const queuedIds = new Set(queuedRows.map(({ noteId }) => noteId));

  await insertOutboxEntries(
    connection,
    localChanges
      .filter(({ noteId }) => !queuedIds.has(noteId))
      .map(({ noteId, previous }) => ({ ...UNSENT_STATE, noteId, baseSnapshot: previous })),
  );
}
