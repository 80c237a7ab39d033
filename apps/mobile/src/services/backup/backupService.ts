import type { StoreApi } from 'zustand/vanilla';

import { hasPrivateNotes } from '../../database/notes/hasPrivateNotes';
import type { BackupConfig, BackupSummary } from '../../domain/backup/backupConfig';
import { loadBackupConfigStore } from './backupConfigStore';
import type { BackupContext, BackupDependencies } from './backupContext';
import { loadBackupKeys, replaceBackupKeys } from './backupKeys';
import { type BackupSchedule, createBackupSchedule } from './backupSchedule';
import { retryOnDeletedMedia } from './deletedMedia';
import { createDriveActions, type DriveActions } from './driveActions';
import { writeBackupFile } from './fileBackup';
import { createOperationRunner, type OperationKind, type OperationRunner } from './operationRunner';
import { createRestoreActions, type RestoreActions } from './restore/restoreActions';

export interface BackupService extends DriveActions, RestoreActions, BackupSchedule {
  configStore: StoreApi<BackupConfig>;
  operationStore: OperationRunner['store'];
  /** Resolves to false if the user cancels, and then keeps the previous passphrase. */
  setPassphrase(passphrase: string): Promise<boolean>;
  /** Hands a backup file to the share sheet. Resolves to null if the user cancels. */
  saveBackupFile(): Promise<BackupSummary | null>;
  cancelOperation(kind: OperationKind): void;
}

const UNLOCK_PROMPT = 'Backups include your private notes';

export async function createBackupService(
  dependencies: BackupDependencies,
): Promise<BackupService> {
  const { adapters, database, privacy } = dependencies;
  const configStore = await loadBackupConfigStore(adapters.settingsStorage);
  const operations = createOperationRunner(adapters);
  const context: BackupContext = { ...dependencies, configStore, operations };

  return {
    ...createDriveActions(context),
    ...createRestoreActions(context),
    ...createBackupSchedule(context),
    configStore,
    operationStore: operations.store,
    async setPassphrase(passphrase) {
      const isSet = await operations.runOperation('passphrase', async (task) => {
        // Whoever sets the passphrase can restore the private notes on a device of their own.
        const needsUnlock = await database.read(hasPrivateNotes);
        if (needsUnlock && !(await privacy.requestUnlock(UNLOCK_PROMPT))) return false;
        task.setLabel('Creating your key…');
        await replaceBackupKeys(adapters, passphrase, task);
        await configStore.saveChanges({ hasPassphrase: true });
        return true;
      });
      return isSet ?? false;
    },
    async saveBackupFile() {
      const file = await operations.runOperation('fileBackup', async (task) => {
        const keys = await loadBackupKeys(context);
        return retryOnDeletedMedia(adapters.fileStore, () => writeBackupFile(context, keys, task));
      });
      if (!file) return null;
      await adapters.shareSheet.shareFile(file.uri, 'application/octet-stream');
      return file.summary;
    },
    cancelOperation(kind) {
      operations.cancelOperation(kind);
      if (kind === 'driveBackup' || kind === 'scheduledBackup') {
        configStore
          .saveChanges({ lastCancelledAt: adapters.clock.now() })
          .catch(adapters.reportError);
      }
    },
  };
}
