import type { ApiSchemas } from '../../api/apiTypes';
import { type PullPage, pullPage } from '../../api/syncRequests';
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
  const { databaseGeneration, cursor } = checkpoint;
  let page = await pullPage(context, databaseGeneration, cursor);
  while (page.hasMore) {
    // The next page downloads while SQLite stores this one.
    [page] = await Promise.all([
      pullPage(context, databaseGeneration, page.cursor),
      commitPage(context, page, checkpoint),
    ]);
    await context.onProgress();
  }
  await commitPage(context, page, { ...checkpoint, lastPulledAt: context.adapters.clock.now() });
}

function commitPage(
  { notes }: SyncContext,
  page: PullPage,
  checkpoint: SyncCheckpoint,
): Promise<void> {
  return notes.runTransaction(async (transaction) => {
    const { connection } = transaction;
    const noteIds = page.notes.map(({ noteId }) => noteId);
    // The push of a note with local changes comes back `stale`, and is merged then.
    const queuedIds = await selectQueuedNoteIds(connection, noteIds);
    const serverNotes = page.notes.filter(({ noteId }) => !queuedIds.has(noteId));
    await storeServerNotes(transaction, serverNotes);
    await saveCheckpoint(connection, { ...checkpoint, cursor: page.cursor });
  });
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
