import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  createTaskContext,
  type TaskContext,
  type TaskStatus,
} from '../../domain/utils/taskContext';
import { createTaskQueue } from '../../domain/utils/taskQueue';
import type { CoreAdapters } from '../../platform/coreAdapters';
import { TEMPORARY_DIRECTORY } from '../../platform/fileStore';

export type OperationKind =
  'passphrase' | 'driveBackup' | 'scheduledBackup' | 'fileBackup' | 'restore';

export interface BackupOperation extends TaskStatus {
  kind: OperationKind;
}

/** Runs one long operation at a time. */
export interface OperationRunner {
  store: StoreApi<{ operation: BackupOperation | null }>;
  /** Resolves to null if the operation is cancelled. Cancels a scheduled backup that is running. */
  runOperation<Result>(
    kind: OperationKind,
    operation: (task: TaskContext) => Promise<Result>,
  ): Promise<Result | null>;
  /** Does nothing unless the running operation is of this `kind`. */
  cancelOperation(kind: OperationKind): void;
  waitUntilIdle(): Promise<void>;
}

/** Deleted after each operation. */
export const WORK_DIRECTORY = `${TEMPORARY_DIRECTORY}/backup-work`;

export function createOperationRunner({ fileStore, reportError }: CoreAdapters): OperationRunner {
  const store = createStore<{ operation: BackupOperation | null }>(() => ({ operation: null }));
  const enqueueTask = createTaskQueue();
  let controller = new AbortController();

  function updateStatus(status: Partial<TaskStatus>): void {
    store.setState(({ operation }) => ({ operation: operation && { ...operation, ...status } }));
  }

  function cancelOperation(kind: OperationKind): void {
    if (store.getState().operation?.kind === kind) controller.abort();
  }

  return {
    store,
    runOperation(kind, operation) {
      cancelOperation('scheduledBackup');
      return enqueueTask(async () => {
        controller = new AbortController();
        store.setState({ operation: { kind, label: 'Preparing…', progress: 0 } });
        try {
          return await operation(createTaskContext(controller.signal, updateStatus));
        } catch (error) {
          if (controller.signal.aborted) return null;
          throw error;
        } finally {
          await fileStore.deleteDirectory(WORK_DIRECTORY).catch(reportError);
          store.setState({ operation: null });
        }
      });
    },
    cancelOperation,
    waitUntilIdle: () => enqueueTask(async () => undefined),
  };
}
