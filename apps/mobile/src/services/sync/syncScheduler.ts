import isEqual from 'fast-deep-equal';

import { combineSubscriptions, type Unsubscribe } from '../../domain/utils/eventEmitter';
import type { NetworkState } from '../../platform/networkMonitor';
import { sendPendingRevocation } from '../account/sessionRevocation';
import { createLiveConnection, type LiveEvent } from './liveConnection';
import { createRetryTimer } from './retryTimer';
import type { SyncDependencies, SyncRunner, SyncRunnerEvent } from './syncRunner';

/** Decides when `runner` syncs, until the returned function is called. */
export function startSyncScheduler(
  dependencies: SyncDependencies,
  runner: SyncRunner,
): Unsubscribe {
  const { account, adapters, notes } = dependencies;
  const retryTimer = createRetryTimer(() => void runner.runSync());
  const liveConnection = createLiveConnection(dependencies, {
    onEvent: handleLiveEvent,
    // On a network that blocks WebSockets, each failed attempt polls instead.
    onConnectionLost: syncUnlessBackingOff,
  });
  let networkState: NetworkState = { isOnline: true, isMetered: false };
  let announcedSequenceNumber = 0;

  function syncUnlessBackingOff(): void {
    if (!retryTimer.isBackingOff()) void runner.runSync();
  }

  function handleLiveEvent({ type, sequenceNumber }: LiveEvent): void {
    announcedSequenceNumber = sequenceNumber;
    // The server may have restarted, or been restored, since the last connection.
    if (type === 'ready') void runner.runSync();
    // An announcement during a sync is usually this device's own push, so it is compared afterwards.
    else if (runner.store.getState().status === 'upToDate') syncIfBehind();
  }

  function syncIfBehind(): void {
    if (announcedSequenceNumber > runner.store.getState().cursor) void runner.runSync();
    announcedSequenceNumber = 0;
  }

  function handleRunnerEvent(event: SyncRunnerEvent): void {
    if (event === 'sessionChanged') restartSync();
    else if (event === 'failed') retryTimer.scheduleRetry();
    else {
      retryTimer.resetBackoff();
      syncIfBehind();
    }
  }

  /** Aborts first, because a request sent on the previous network may hang until its timeout. */
  function restartSync(): void {
    stopSync();
    void runner.runSync();
    if (!networkState.isOnline) return;
    sendPendingRevocation(adapters).catch(adapters.reportError);
    if (adapters.appLifecycle.getState() === 'foreground') liveConnection.connect();
  }

  function stopSync(): void {
    runner.abortSync();
    retryTimer.resetBackoff();
    liveConnection.disconnect();
  }

  restartSync();
  return combineSubscriptions([
    runner.subscribe(handleRunnerEvent),
    notes.subscribe((changes) => {
      if (!account.isSignedIn() || changes.every(({ origin }) => origin === 'sync')) return;
      void runner.refreshProgress();
      syncUnlessBackingOff();
    }),
    adapters.networkMonitor.subscribe((state) => {
      // A switch between Wi-Fi and mobile data changes only `isMetered`, and also drops the socket.
      if (isEqual(state, networkState)) return;
      networkState = state;
      restartSync();
    }),
    adapters.appLifecycle.subscribe((state) => {
      if (state === 'foreground') restartSync();
      else liveConnection.disconnect();
    }),
    stopSync,
  ]);
}
