import type { BackupContext } from '../backupContext';
import { requireDriveClient } from '../driveActions';
import { type DriveBackup, listDriveBackups } from '../driveCatalog';
import { type BackupSource, openDriveSource, openFileSource, SOURCE_PATH } from './backupSources';
import { restoreBackup, type RestoreRequest, type RestoreSummary } from './restoreBackup';

/** A null result means that the user cancelled. */
export interface RestoreActions {
  /** The backups of every device, newest first. */
  listDriveBackups(): Promise<DriveBackup[]>;
  openDriveBackup(backup: DriveBackup): Promise<BackupSource | null>;
  openBackupFile(uri: string): Promise<BackupSource | null>;
  restoreBackup(request: RestoreRequest): Promise<RestoreSummary | null>;
  /** Stops a running restore, and deletes the temporary copy of the opened backup. */
  closeBackup(): Promise<void>;
}

export function createRestoreActions(context: BackupContext): RestoreActions {
  const { fileStore } = context.adapters;
  const { runOperation, cancelOperation, waitUntilIdle } = context.operations;
  return {
    listDriveBackups: async () => listDriveBackups(await requireDriveClient(context)),
    openDriveBackup: (backup) =>
      runOperation('restore', async (task) =>
        openDriveSource(fileStore, await requireDriveClient(context), backup, task),
      ),
    openBackupFile: (uri) =>
      runOperation('restore', (task) => openFileSource(fileStore, uri, task)),
    restoreBackup: (request) =>
      runOperation('restore', (task) => restoreBackup(context, request, task)),
    async closeBackup() {
      cancelOperation('restore');
      await waitUntilIdle();
      await fileStore.deleteFile(SOURCE_PATH);
    },
  };
}
