import type { ApiSchemas } from '../../api/apiTypes';
import { pullPage } from '../../api/syncRequests';
import { selectQueuedNoteIds } from '../../database/sync/outboxQueries';
import { saveBaseSequenceNumbers } from '../../database/sync/outboxWrites';
import { saveCheckpoint, type SyncCheckpoint } from '../../database/sync/syncCheckpoint';
import type { NoteTransaction } from '../notes/noteTransaction';
import type { SyncContext } from './syncContext';

export type ServerNote = ApiSchemas['StoredNote'];

/**
 * Call it only while no operation is unanswered. Otherwise it could skip a later change to that
 * operation's note, and the retry's `accepted` result would never bring that change back.
 */
export async function pullChanges(context: SyncContext, checkpoint: SyncCheckpoint): Promise<void> {
  const { notes, adapters } = context;
  const { databaseGeneration } = checkpoint;
  let { cursor } = checkpoint;
  for (;;) {
    const page = await pullPage({ ...context, databaseGeneration }, cursor);
    await notes.runTransaction(async (transaction) => {
      const { connection } = transaction;
      // The push of a note with local changes comes back `stale`, and is merged then.
      const queuedIds = await selectQueuedNoteIds(
        connection,
        page.notes.map(({ noteId }) => noteId),
      );
      await storeServerNotes(
        transaction,
        page.notes.filter(({ noteId }) => !queuedIds.has(noteId)),
      );
      const lastPulledAt = page.hasMore ? checkpoint.lastPulledAt : adapters.clock.now();
      await saveCheckpoint(connection, { ...checkpoint, cursor: page.cursor, lastPulledAt });
    });
    if (!page.hasMore) return;
    cursor = page.cursor;
    await context.onProgress();
  }
}

/** Replaces local notes with the server's, and makes those their bases. */
export async function storeServerNotes(
  transaction: NoteTransaction,
  serverNotes: ServerNote[],
): Promise<void> {
  const snapshots = serverNotes.flatMap(({ snapshot }) => snapshot ?? []);
  const deletedIds = serverNotes.flatMap(({ noteId, snapshot }) => (snapshot ? [] : noteId));
  await transaction.putNotes(snapshots, 'sync');
  await transaction.deleteNotes(deletedIds, 'sync');
  await saveBaseSequenceNumbers(
    transaction.connection,
    serverNotes.map(({ noteId, sequenceNumber }) => ({ noteId, sequenceNumber })),
  );
}
