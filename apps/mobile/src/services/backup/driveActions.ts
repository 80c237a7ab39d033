import type { BackupFrequency } from '../../domain/backup/backupConfig';
import {
  BackupError,
  getBackupErrorCode,
  getBackupErrorMessage,
} from '../../domain/backup/backupErrors';
import type { DriveClient } from '../../platform/backup/driveClient';
import type { BackupContext } from './backupContext';
import { loadBackupKeys } from './backupKeys';
import { retryOnDeletedMedia } from './deletedMedia';
import { uploadBackup } from './driveBackup';
import { pruneDriveBackups } from './drivePruning';

export interface DriveActions {
  /** False in a build without a Google client id. */
  isDriveSupported: boolean;
  /** Resolves to false if the user declines. */
  connectDrive(): Promise<boolean>;
  disconnectDrive(): Promise<void>;
  setFrequency(frequency: BackupFrequency): Promise<void>;
  /** Records the result in the configuration instead of rejecting. */
  backUpToDrive(): Promise<void>;
}

const EMPTY_HISTORY = {
  lastStatus: 'never',
  lastRunAt: null,
  lastErrorCode: null,
  lastGoodBackup: null,
} as const;

export function createDriveActions(context: BackupContext): DriveActions {
  const { adapters, configStore } = context;
  const { notifier } = adapters.reminders;
  return {
    isDriveSupported: adapters.backup.driveClient !== null,
    async connectDrive() {
      const driveAccount = await (await requireDriveClient(context)).connect();
      if (driveAccount === null) return false;
      if (driveAccount !== configStore.getState().driveAccount) {
        await configStore.saveChanges({ ...EMPTY_HISTORY, driveAccount });
      }
      return true;
    },
    async disconnectDrive() {
      context.operations.cancelOperation('scheduledBackup');
      await adapters.backup.driveClient?.disconnect();
      await configStore.saveChanges({ ...EMPTY_HISTORY, driveAccount: null });
    },
    async setFrequency(frequency) {
      await configStore.saveChanges({ frequency });
      if (frequency !== 'off' && (await notifier.getPermission()) === 'undetermined') {
        await notifier.requestPermission();
      }
    },
    backUpToDrive: () => runDriveBackup(context, 'driveBackup'),
  };
}

export async function requireDriveClient({
  adapters,
  account,
}: BackupContext): Promise<DriveClient> {
  const { driveClient } = adapters.backup;
  if (!driveClient) throw new BackupError('driveUnsupported');
  if (!account.isSignedIn()) throw new BackupError('signedOut');
  if (!(await adapters.networkMonitor.getState()).isOnline) throw new BackupError('offline');
  return driveClient;
}

export async function runDriveBackup(
  context: BackupContext,
  kind: 'driveBackup' | 'scheduledBackup',
): Promise<void> {
  const { adapters, configStore, operations } = context;
  await operations.runOperation(kind, async (task) => {
    try {
      const drive = await requireDriveClient(context);
      const keys = await loadBackupKeys(context);
      const backup = await retryOnDeletedMedia(adapters.fileStore, () =>
        uploadBackup({ ...context, drive, keys }, task),
      );
      const now = adapters.clock.now();
      await configStore.saveChanges({
        lastStatus: 'ok',
        lastRunAt: now,
        lastErrorCode: null,
        lastCancelledAt: null,
        lastGoodBackup: { ...backup.summary, driveFileId: backup.driveFileId, createdAt: now },
      });
      // The backup is good even if pruning fails, and the next run prunes again.
      await pruneDriveBackups(context, drive, backup, task.signal).catch(adapters.reportError);
    } catch (error) {
      if (!task.signal.aborted) await recordFailure(context, error);
    }
  });
}

async function recordFailure(
  { adapters, configStore }: BackupContext,
  error: unknown,
): Promise<void> {
  const lastErrorCode = getBackupErrorCode(error);
  if (lastErrorCode === 'unknown' || lastErrorCode === 'driveRefused') adapters.reportError(error);
  // A full disk can fail the save, and must not suppress the notification.
  await Promise.all([
    configStore.saveChanges({
      lastStatus: 'failed',
      lastRunAt: adapters.clock.now(),
      lastErrorCode,
    }),
    adapters.reminders.notifier.showNotification({
      title: 'Backup failed',
      body: getBackupErrorMessage(lastErrorCode),
    }),
  ]).catch(adapters.reportError);
}
