import { ApiError } from '../../api/apiError';
import { type PushOperation, pushOperations, type PushResult } from '../../api/syncRequests';
import { saveCheckpoint, type SyncCheckpoint } from '../../database/sync/syncCheckpoint';
import { preparePushBatch } from './pushBatch';
import { type AnsweredOperation, applyPushResults } from './pushResults';
import type { SyncContext } from './syncContext';

const TOO_LARGE_RESULT: PushResult = {
  status: 'rejected',
  error: { code: 'note_too_large', message: 'A request with only this operation returned 413' },
};

/** Resolves to the new checkpoint once the server has answered every operation. */
export async function pushChanges(
  context: SyncContext,
  initialCheckpoint: SyncCheckpoint,
): Promise<SyncCheckpoint> {
  let checkpoint = initialCheckpoint;
  for (;;) {
    const { operations, hasMore } = await context.database.write((connection) =>
      preparePushBatch(connection, context),
    );
    if (operations.length === 0) return checkpoint;
    checkpoint = await sendBatch(context, checkpoint, operations);
    if (!hasMore) return checkpoint;
    await context.onProgress();
  }
}

/**
 * A 413 means that the request or its response is too large for the server or its proxy. Each half
 * is then sent and committed in turn, so that one note blocks no other.
 */
async function sendBatch(
  context: SyncContext,
  checkpoint: SyncCheckpoint,
  operations: PushOperation[],
): Promise<SyncCheckpoint> {
  let results: PushResult[];
  try {
    results = await pushOperations(context, checkpoint.databaseGeneration, operations);
  } catch (error) {
    if (!(error instanceof ApiError) || error.details.status !== 413) throw error;
    if (operations.length > 1) {
      const middleIndex = Math.floor(operations.length / 2);
      const nextCheckpoint = await sendBatch(context, checkpoint, operations.slice(0, middleIndex));
      return sendBatch(context, nextCheckpoint, operations.slice(middleIndex));
    }
    results = [TOO_LARGE_RESULT];
  }
  return commitResults(context, checkpoint, pairResults(operations, results));
}

function pairResults(operations: PushOperation[], results: PushResult[]): AnsweredOperation[] {
  return operations.map((operation, index) => {
    const result = results[index];
    if (!result) throw new Error(`The push response has no result at index ${index}`);
    return { operation, result };
  });
}

function commitResults(
  { notes, hooks }: SyncContext,
  checkpoint: SyncCheckpoint,
  answers: AnsweredOperation[],
): Promise<SyncCheckpoint> {
  const acceptedResults = answers.flatMap(({ result }) =>
    result.status === 'accepted' ? result : [],
  );
  const missingMediaIds = acceptedResults.flatMap((result) => result.missingMediaIds);

  // Sequence numbers have no gaps, so the cursor can pass this device's own writes without a pull.
  const ownSequenceNumbers = new Set(acceptedResults.map((result) => result.sequenceNumber));
  const nextCheckpoint = { ...checkpoint };
  while (ownSequenceNumbers.has(nextCheckpoint.cursor + 1)) nextCheckpoint.cursor += 1;

  return notes.runTransaction(async (transaction) => {
    await applyPushResults(transaction, answers);
    if (missingMediaIds.length > 0) {
      for (const hook of hooks) await hook.onMediaMissing(transaction.connection, missingMediaIds);
    }
    await saveCheckpoint(transaction.connection, nextCheckpoint);
    return nextCheckpoint;
  });
}
