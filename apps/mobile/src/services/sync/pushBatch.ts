import type { PushOperation } from '../../api/syncRequests';
import type { Connection } from '../../database/database';
import { selectSnapshotsById } from '../../database/notes/noteQueries';
import {
  type PendingNote,
  selectOutboxEntries,
  selectPendingNotes,
  selectSentOperations,
} from '../../database/sync/outboxQueries';
import { saveOperations } from '../../database/sync/outboxWrites';
import type { CoreServices } from '../coreServices';

const MAX_OPERATION_COUNT = 200;

/** Well under the server's 8 MB, so that a request completes on a slow mobile connection. */
const TARGET_BATCH_BYTES = 1024 * 1024;

export interface PushBatch {
  operations: PushOperation[];
  hasMore: boolean;
}

/** Returns the next operations to send. New ones are stored first, so a retry is identical. */
export async function preparePushBatch(
  connection: Connection,
  { adapters, deviceId }: CoreServices,
): Promise<PushBatch> {
  const pendingNotes = await selectPendingNotes(connection, MAX_OPERATION_COUNT + 1);
  if (pendingNotes.length === 0) return { operations: [], hasMore: false };

  const batch = takeBatch(pendingNotes);
  const noteIds = batch.map(({ noteId }) => noteId);
  const sentOperations = await selectSentOperations(connection, noteIds);
  const snapshots = await selectSnapshotsById(connection, noteIds);
  const deletions = await selectOutboxEntries(
    connection,
    noteIds.filter((noteId) => !snapshots.has(noteId)),
  );

  function createOperation({ noteId, baseSequenceNumber }: PendingNote): PushOperation {
    const snapshot = snapshots.get(noteId) ?? null;
    return {
      operationId: adapters.generateId(),
      noteId,
      baseSequenceNumber,
      version: snapshot?.version ?? (deletions.get(noteId)?.baseSnapshot?.version ?? 0) + 1,
      updatedAt: snapshot?.updatedAt ?? adapters.clock.now(),
      deviceId,
      snapshot,
    };
  }

  const operations = batch.map((note) => sentOperations.get(note.noteId) ?? createOperation(note));
  await saveOperations(
    connection,
    operations.filter(({ noteId }) => !sentOperations.has(noteId)),
  );
  return { operations, hasMore: batch.length < pendingNotes.length };
}

/** A note above `TARGET_BATCH_BYTES` gets a batch of its own. */
function takeBatch(pendingNotes: PendingNote[]): PendingNote[] {
  let totalBytes = 0;
  return pendingNotes.slice(0, MAX_OPERATION_COUNT).filter(({ byteCount }, index) => {
    totalBytes += byteCount;
    return index === 0 || totalBytes <= TARGET_BATCH_BYTES;
  });
}
