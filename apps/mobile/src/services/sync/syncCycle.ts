import { ApiError } from '../../api/apiError';
import { selectPendingCount } from '../../database/sync/outboxQueries';
import { resetOutbox } from '../../database/sync/outboxWrites';
import {
  saveCheckpoint,
  selectCheckpoint,
  type SyncCheckpoint,
} from '../../database/sync/syncCheckpoint';
import type { AccountSession } from '../account/accountStore';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import type { SyncContext } from './syncContext';

/** Pushes and pulls until the outbox is empty. A merge or an edit during a cycle adds another. */
export async function runSyncCycles(context: SyncContext, session: AccountSession): Promise<void> {
  do {
    try {
      await runSyncCycle(context, await loadCheckpoint(context, session));
    } catch (error) {
      const databaseGeneration = error instanceof ApiError && error.details.databaseGeneration;
      if (!databaseGeneration) throw error;
      await runSyncCycle(
        context,
        await resetSyncState(context, { ...session, databaseGeneration }),
      );
    }
  } while ((await context.database.read(selectPendingCount)) > 0);
}

async function runSyncCycle(context: SyncContext, checkpoint: SyncCheckpoint): Promise<void> {
  await pullChanges(context, await pushChanges(context, checkpoint));
}

async function loadCheckpoint(
  context: SyncContext,
  session: AccountSession,
): Promise<SyncCheckpoint> {
  const checkpoint = await context.database.read(selectCheckpoint);
  return checkpoint?.userId === session.userId ? checkpoint : resetSyncState(context, session);
}

/** Starts again with another account or a restored server: pushes everything, deletes nothing. */
async function resetSyncState(
  { database, hooks }: SyncContext,
  { userId, email, databaseGeneration }: AccountSession,
): Promise<SyncCheckpoint> {
  const checkpoint = { userId, email, databaseGeneration, cursor: 0, lastPulledAt: null };
  await database.write(async (connection) => {
    await resetOutbox(connection);
    for (const hook of hooks) await hook.onReset(connection);
    await saveCheckpoint(connection, checkpoint);
  });
  return checkpoint;
}
