import { isBackupDue } from '../../domain/backup/backupConfig';
import { createCoalescedTask } from '../../domain/utils/coalescedTask';
import { combineSubscriptions, type Unsubscribe } from '../../domain/utils/eventEmitter';
import type { NetworkState } from '../../platform/networkMonitor';
import type { BackupContext } from './backupContext';
import { runDriveBackup } from './driveActions';

export interface BackupSchedule {
  /** Runs overdue backups while the app is open, since the system may rarely run its task. */
  start(): Unsubscribe;
  runBackgroundTask(): Promise<void>;
}

/** Leaves the first seconds after the app opens to the user and to sync. */
export const FOREGROUND_CHECK_DELAY_MS = 10_000;

export function createBackupSchedule(context: BackupContext): BackupSchedule {
  const { account, configStore, operations } = context;
  const { networkMonitor, appLifecycle, clock, reportError } = context.adapters;

  const runBackupIfDue = createCoalescedTask(async () => {
    await operations.waitUntilIdle();
    if (!account.isSignedIn() || !isBackupDue(configStore.getState(), clock.now())) return;
    if (!isUnmetered(await networkMonitor.getState())) return;
    const unsubscribe = networkMonitor.subscribe((network) => {
      if (!isUnmetered(network)) operations.cancelOperation('scheduledBackup');
    });
    await runDriveBackup(context, 'scheduledBackup').finally(unsubscribe);
  });

  return {
    start() {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function scheduleCheck(): void {
        clearTimeout(timer);
        if (configStore.getState().frequency === 'off') return;
        timer = setTimeout(() => runBackupIfDue().catch(reportError), FOREGROUND_CHECK_DELAY_MS);
      }
      scheduleCheck();
      return combineSubscriptions([
        appLifecycle.subscribe((state) => state === 'foreground' && scheduleCheck()),
        networkMonitor.subscribe(scheduleCheck),
        configStore.subscribe(scheduleCheck),
        () => clearTimeout(timer),
      ]);
    },
    runBackgroundTask: runBackupIfDue,
  };
}

function isUnmetered({ isOnline, isMetered }: NetworkState): boolean {
  return isOnline && !isMetered;
}
