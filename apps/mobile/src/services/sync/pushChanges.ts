import { ApiError } from '../../api/apiError';
import {
  type PushOperation,
  pushOperations,
  type PushResult,
  type SyncRequestContext,
} from '../../api/syncRequests';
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
  const { databaseGeneration } = initialCheckpoint;
  let checkpoint = initialCheckpoint;
  for (;;) {
    const { operations, hasMore } = await context.database.write((connection) =>
      preparePushBatch(connection, context),
    );
    if (operations.length === 0) return checkpoint;
    const results = await sendOperations({ ...context, databaseGeneration }, operations);
    checkpoint = await commitResults(context, checkpoint, pairResults(operations, results));
    if (!hasMore) return checkpoint;
    await context.onProgress();
  }
}

/** Halves a request that is too large for the server's proxy, so that one note blocks no other. */
async function sendOperations(
  context: SyncRequestContext,
  operations: PushOperation[],
): Promise<PushResult[]> {
  try {
    return await pushOperations(context, operations);
  } catch (error) {
    if (!(error instanceof ApiError) || error.details.status !== 413) throw error;
    if (operations.length === 1) return [TOO_LARGE_RESULT];
    const middleIndex = Math.floor(operations.length / 2);
    return [
      ...(await sendOperations(context, operations.slice(0, middleIndex))),
      ...(await sendOperations(context, operations.slice(middleIndex))),
    ];
  }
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
