import { createStore, type StoreApi } from 'zustand/vanilla';

import { selectMediaFiles, selectPendingMediaIds } from '../../database/media/mediaQueries';
import { hasMediaChange } from '../../domain/media/mediaFile';
import {
  type Connectivity,
  MAX_METERED_DOWNLOAD_BYTES,
} from '../../domain/media/transferDescription';
import { getUserMessage, UserFacingError } from '../../domain/userFacingError';
import { createCoalescedTask } from '../../domain/utils/coalescedTask';
import {
  combineSubscriptions,
  createEventEmitter,
  type Unsubscribe,
} from '../../domain/utils/eventEmitter';
import { createRetryTimer } from '../sync/retryTimer';
import { MediaNotUploadedError, type TransferDependencies, transferFile } from './transferFile';

const MAX_CONCURRENT_TRANSFERS = 3;
const CANCELLED_TEXT = 'Transfer cancelled';

export interface TransferQueueState {
  connectivity: Connectivity;
  /** From 0 to 1, by media id, for the running transfers. */
  progressById: Record<string, number>;
}

/** Uploads and downloads files, newest first, independently of the sync of notes. */
export interface TransferQueue {
  store: StoreApi<TransferQueueState>;
  /** By media id, for the files whose latest attempt failed. */
  failureMessages: ReadonlyMap<string, string>;
  /** Calls `listener` whenever a file's stored status or failure message may have changed. */
  subscribe(listener: () => void): Unsubscribe;
  /** Transfers one file ahead of the queue, or joins its running transfer. */
  runTransfer(mediaId: string): Promise<void>;
  /** Aborts a transfer. The queue skips the file until `runTransfer` or the app's next start. */
  cancelTransfer(mediaId: string): void;
  /** Reads the pending files again, and starts on them without waiting for a retry delay. */
  restartQueue(): void;
  start(): Unsubscribe;
}

export function createTransferQueue(dependencies: TransferDependencies): TransferQueue {
  const { database, notes, account, adapters } = dependencies;
  const store = createStore<TransferQueueState>(() => ({
    connectivity: account.isSignedIn() ? 'unmetered' : 'signedOut',
    progressById: {},
  }));
  const statusChanges = createEventEmitter<void>();
  const runningTransfers = new Map<string, { result: Promise<void>; abort(): void }>();
  const failureMessages = new Map<string, string>();
  const cancelledIds = new Set<string>();
  /** The next file is the last element. */
  let queuedIds: string[] = [];
  const retryTimer = createRetryTimer(reloadQueue);
  let isRetryScheduled = false;
  let isStarted = false;

  const loadQueue = createCoalescedTask(async () => {
    const connectivity = await getConnectivity(dependencies);
    const canTransfer = isStarted && (connectivity === 'metered' || connectivity === 'unmetered');
    const maxBytes =
      connectivity === 'metered' ? MAX_METERED_DOWNLOAD_BYTES : Number.MAX_SAFE_INTEGER;
    const pendingIds = canTransfer
      ? await database.read((connection) => selectPendingMediaIds(connection, maxBytes))
      : [];
    // Files that failed before run last, so that they cannot block the others.
    queuedIds = [
      ...pendingIds.filter((id) => failureMessages.has(id)),
      ...pendingIds.filter((id) => !failureMessages.has(id)),
    ].filter((id) => !runningTransfers.has(id));
    store.setState({ connectivity });
    statusChanges.emit();
    startQueuedTransfers();
    await abortObsoleteTransfers(connectivity);
  });

  async function abortObsoleteTransfers(connectivity: Connectivity): Promise<void> {
    const isDisconnected = connectivity === 'signedOut' || connectivity === 'offline';
    for (const [mediaId, { abort }] of [...runningTransfers]) {
      const [file] = await database.read((connection) => selectMediaFiles(connection, [mediaId]));
      if (isDisconnected || !file) abort();
    }
  }

  function reloadQueue(): void {
    isRetryScheduled = false;
    loadQueue().catch(adapters.reportError);
  }

  function restartQueue(): void {
    retryTimer.resetBackoff();
    reloadQueue();
  }

  function startQueuedTransfers(): void {
    while (isStarted && runningTransfers.size < MAX_CONCURRENT_TRANSFERS) {
      const mediaId = queuedIds.pop();
      if (mediaId === undefined) return;
      if (cancelledIds.has(mediaId)) continue;
      // `runTransfer` has recorded the failure.
      runTransfer(mediaId).catch(() => undefined);
    }
  }

  function runTransfer(mediaId: string): Promise<void> {
    cancelledIds.delete(mediaId);
    let transfer = runningTransfers.get(mediaId);
    if (!transfer) {
      const controller = new AbortController();
      const result = trackTransfer(mediaId, controller.signal);
      transfer = { result, abort: () => controller.abort() };
      runningTransfers.set(mediaId, transfer);
    }
    return transfer.result;
  }

  async function trackTransfer(mediaId: string, signal: AbortSignal): Promise<void> {
    let isRunning = true;
    function setProgress(progress: number): void {
      // A throttled progress event can arrive after the transfer has ended.
      if (!isRunning) return;
      store.setState((state) => ({ progressById: { ...state.progressById, [mediaId]: progress } }));
    }
    try {
      await transferFile(dependencies, { mediaId, signal, onProgress: setProgress });
      failureMessages.delete(mediaId);
    } catch (error) {
      if (cancelledIds.has(mediaId)) throw new UserFacingError(CANCELLED_TEXT);
      scheduleRetry();
      if (signal.aborted) throw new UserFacingError('The transfer was interrupted. Try again.');
      recordFailure(mediaId, error);
      throw error;
    } finally {
      isRunning = false;
      runningTransfers.delete(mediaId);
      const { [mediaId]: _progress, ...progressById } = store.getState().progressById;
      store.setState({ progressById });
      statusChanges.emit();
      startQueuedTransfers();
    }
  }

  function recordFailure(mediaId: string, error: unknown): void {
    if (!(error instanceof UserFacingError)) adapters.reportError(error);
    failureMessages.set(mediaId, getUserMessage(error, 'Check that this device has free space.'));
    // An outage or a full disk would fail every other file too.
    if (!(error instanceof MediaNotUploadedError)) queuedIds = [];
  }

  /** The failures of one pass over the queue count as one. */
  function scheduleRetry(): void {
    if (isStarted && !isRetryScheduled) retryTimer.scheduleRetry();
    isRetryScheduled = true;
  }

  function stopQueue(): void {
    isStarted = false;
    retryTimer.resetBackoff();
    for (const { abort } of runningTransfers.values()) abort();
  }

  return {
    store,
    failureMessages,
    subscribe: statusChanges.subscribe,
    runTransfer,
    cancelTransfer(mediaId) {
      const transfer = runningTransfers.get(mediaId);
      if (!transfer) return;
      cancelledIds.add(mediaId);
      failureMessages.set(mediaId, CANCELLED_TEXT);
      transfer.abort();
    },
    restartQueue,
    start() {
      isStarted = true;
      restartQueue();
      return combineSubscriptions([
        notes.subscribe((changes) => changes.some(hasMediaChange) && restartQueue()),
        account.store.subscribe(({ session }, previous) => {
          if (session?.sessionId !== previous.session?.sessionId) restartQueue();
        }),
        adapters.networkMonitor.subscribe(restartQueue),
        adapters.appLifecycle.subscribe((state) => state === 'foreground' && restartQueue()),
        stopQueue,
      ]);
    },
  };
}

async function getConnectivity({ account, adapters }: TransferDependencies): Promise<Connectivity> {
  const { isOnline, isMetered } = await adapters.networkMonitor.getState();
  if (!account.isSignedIn()) return 'signedOut';
  if (!isOnline) return 'offline';
  return isMetered ? 'metered' : 'unmetered';
}
