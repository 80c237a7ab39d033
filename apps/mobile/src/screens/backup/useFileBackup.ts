import { formatSkippedAttachments } from '../../domain/backup/backupText';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';

/** Returns the function that starts a file backup. */
export function useFileBackup(): () => void {
  const { backup, toasts } = useServices();
  const runAction = useActionRunner();
  return () =>
    runAction(async () => {
      const skippedCount = (await backup.saveBackupFile())?.skippedAttachmentCount ?? 0;
      if (skippedCount > 0) {
        toasts.showToast({ message: formatSkippedAttachments(skippedCount), tone: 'info' });
      }
    }, 'Couldn’t save the backup. Check that this device has free space.');
}
