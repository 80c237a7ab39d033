import { BackupError } from '../../../src/domain/backup/backupErrors';
import type {
  DriveClient,
  DriveFile,
  DriveFileKind,
} from '../../../src/platform/backup/driveClient';
import type { CoreAdapters } from '../../../src/platform/coreAdapters';
import { getFileRange } from '../../../src/services/fileChunks';

export interface SimulatedDriveFile extends DriveFile {
  kind: DriveFileKind;
  bytes: Uint8Array;
}

/** The state of one Google account. */
export interface SimulatedDrive {
  isRevoked: boolean;
  readonly isFull: boolean;
  listFiles(): Promise<SimulatedDriveFile[]>;
  putFile(file: SimulatedDriveFile): Promise<void>;
  deleteFile(fileId: string): Promise<void>;
}

/** Fails with the same errors as the client for Google Drive. */
export function createSimulatedDriveClient(
  { fileStore, clock, generateId, networkMonitor }: CoreAdapters,
  drive: SimulatedDrive,
): DriveClient {
  async function assertAccessible(): Promise<void> {
    if (!(await networkMonitor.getState()).isOnline) throw new BackupError('driveUnreachable');
    if (drive.isRevoked) throw new BackupError('driveRevoked');
  }

  return {
    async connect() {
      drive.isRevoked = false;
      return 'drive.user@example.com';
    },
    disconnect: async () => undefined,
    async list(kind) {
      await assertAccessible();
      return (await drive.listFiles()).filter((file) => file.kind === kind);
    },
    async upload({ path, kind, properties }, task) {
      await assertAccessible();
      if (drive.isFull) throw new BackupError('driveFull');
      const sizeBytes = (await getFileRange(fileStore, path)).length;
      const bytes = await fileStore.readBytes(path, 0, sizeBytes);
      const file = { id: generateId(), createdAt: clock.now(), kind, properties, sizeBytes, bytes };
      await task.reportProgress(1);
      await drive.putFile(file);
      return file;
    },
    async download({ id }, path, task) {
      await assertAccessible();
      const file = (await drive.listFiles()).find((storedFile) => storedFile.id === id);
      if (!file) throw new BackupError('driveRefused');
      await fileStore.writeBytes(path, file.bytes);
      await task.reportProgress(1);
    },
    async delete(fileId) {
      await assertAccessible();
      await drive.deleteFile(fileId);
    },
  };
}
