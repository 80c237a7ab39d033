import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError, hasErrorCode } from '../../api/apiError';
import { selectPendingCount, selectRejectedNoteIds } from '../../database/sync/outboxQueries';
import { selectCheckpoint } from '../../database/sync/syncCheckpoint';
import type { SyncState } from '../../domain/sync/syncStatus';
import { getUserMessage } from '../../domain/userFacingError';
import { createCoalescedTask } from '../../domain/utils/coalescedTask';
import { createEventEmitter, type Unsubscribe } from '../../domain/utils/eventEmitter';
import type { AccountService } from '../account/accountService';
import type { CoreServices } from '../coreServices';
import type { SyncTransactionHooks } from './syncContext';
import { runSyncCycles } from './syncCycle';

export interface SyncDependencies extends CoreServices {
  account: AccountService;
}

export type SyncRunnerEvent = 'succeeded' | 'failed' | 'sessionChanged';

/** Runs one sync at a time and publishes its state. */
export interface SyncRunner {
  store: StoreApi<SyncState>;
  /** Never rejects: a failure is published in `store`. */
  runSync(): Promise<void>;
  /** Cancels the running sync and the one queued behind it. */
  abortSync(): void;
  /** Reads the outbox and the checkpoint into `store`. */
  refreshProgress(): Promise<void>;
  subscribe(listener: (event: SyncRunnerEvent) => void): Unsubscribe;
}

type SyncOutcome = Pick<SyncState, 'status' | 'errorMessage'>;

export const SYNCING: SyncOutcome = { status: 'syncing', errorMessage: null };
const UP_TO_DATE: SyncOutcome = { status: 'upToDate', errorMessage: null };
const LOCAL_FAILURE_MESSAGE = 'Something went wrong on this device. Check that it has free space.';

export function createSyncRunner(
  dependencies: SyncDependencies,
  hooks: SyncTransactionHooks[],
): SyncRunner {
  const { account, adapters, database } = dependencies;
  const events = createEventEmitter<SyncRunnerEvent>();
  const store = createStore(getInitialState);
  let abortController = new AbortController();

  function getInitialState(): SyncState {
    return {
      status: account.isSignedIn() ? 'syncing' : 'signedOut',
      errorMessage: null,
      pendingOps: 0,
      rejectedNoteIds: [],
      lastPulledAt: null,
      cursor: 0,
    };
  }

  function refreshProgress(): Promise<void> {
    const refresh = database.read(async (connection) => {
      const checkpoint = await selectCheckpoint(connection);
      const pendingOps = await selectPendingCount(connection);
      const rejectedNoteIds = await selectRejectedNoteIds(connection);
      if (!checkpoint || checkpoint.userId !== account.store.getState().session?.userId) return;
      store.setState({
        pendingOps,
        cursor: checkpoint.cursor,
        lastPulledAt: checkpoint.lastPulledAt,
      });
      // A new array would render the note list again.
      if (!isEqual(rejectedNoteIds, store.getState().rejectedNoteIds))
        store.setState({ rejectedNoteIds });
    });
    return refresh.catch(adapters.reportError);
  }

  async function describeFailure(error: unknown): Promise<SyncOutcome> {
    if (!(error instanceof ApiError)) adapters.reportError(error);
    if (
      hasErrorCode(error, 'network_error') &&
      !(await adapters.networkMonitor.getState()).isOnline
    ) {
      return { status: 'offline', errorMessage: null };
    }
    return {
      status: hasErrorCode(error, 'client_outdated') ? 'updateRequired' : 'error',
      errorMessage: getUserMessage(error, LOCAL_FAILURE_MESSAGE),
    };
  }

  const runCoalescedSync = createCoalescedTask(async () => {
    const { signal } = abortController;
    const { session } = account.store.getState();
    if (!session || signal.aborted) return;

    async function publishOutcome(outcome: SyncOutcome): Promise<void> {
      await refreshProgress();
      if (!signal.aborted) store.setState(outcome);
    }

    // An automatic retry keeps showing the failure until it makes progress.
    if (store.getState().status === 'upToDate') store.setState(SYNCING);
    const onProgress = (): Promise<void> => publishOutcome(SYNCING);
    let outcome = UP_TO_DATE;
    try {
      await runSyncCycles(
        { ...dependencies, http: account.http, signal, hooks, onProgress },
        session,
      );
    } catch (error) {
      if (signal.aborted) return;
      outcome = await describeFailure(error);
    }
    await publishOutcome(outcome);
    if (!signal.aborted) events.emit(outcome === UP_TO_DATE ? 'succeeded' : 'failed');
  });

  // A cycle that began for one account must send nothing with the token of the next.
  account.store.subscribe((state, previousState) => {
    if (state.session?.sessionId === previousState.session?.sessionId) return;
    abortController.abort();
    store.setState(getInitialState());
    events.emit('sessionChanged');
  });

  return {
    store,
    runSync() {
      if (abortController.signal.aborted) abortController = new AbortController();
      return runCoalescedSync();
    },
    abortSync: () => abortController.abort(),
    refreshProgress,
    subscribe: events.subscribe,
  };
}
