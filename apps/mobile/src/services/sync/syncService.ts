import type { StoreApi } from 'zustand/vanilla';

import { requeueRejectedNotes } from '../../database/sync/outboxWrites';
import type { SyncState } from '../../domain/sync/syncStatus';
import { combineSubscriptions, type Unsubscribe } from '../../domain/utils/eventEmitter';
import { createHandoffService, type HandoffService } from './handoffService';
import type { SyncTransactionHooks } from './syncContext';
import { createSyncRunner, type SyncDependencies, SYNCING } from './syncRunner';
import { startSyncScheduler } from './syncScheduler';

export interface SyncService {
  store: StoreApi<SyncState>;
  handoff: Omit<HandoffService, 'start'>;
  /** Syncs at once, rejected notes included. It never rejects: `store` holds the outcome. */
  syncNow(): Promise<void>;
  addTransactionHooks(hooks: SyncTransactionHooks): void;
  start(): Unsubscribe;
}

export function createSyncService(dependencies: SyncDependencies): SyncService {
  const { account, adapters, database } = dependencies;
  const transactionHooks: SyncTransactionHooks[] = [];
  const runner = createSyncRunner(dependencies, transactionHooks);
  const handoff = createHandoffService(dependencies);
  return {
    store: runner.store,
    handoff,
    async syncNow() {
      await database.write(requeueRejectedNotes).catch(adapters.reportError);
      if (account.isSignedIn()) runner.store.setState(SYNCING);
      await runner.runSync();
    },
    addTransactionHooks: (hooks) => void transactionHooks.push(hooks),
    start: () => combineSubscriptions([handoff.start(), startSyncScheduler(dependencies, runner)]),
  };
}
