import type { CoreAdapters } from '../../coreAdapters';
import type { BackupAdapters } from '../../backup/backupAdapters';

export function createBackupAdapters(_core: CoreAdapters): BackupAdapters {
  return {};
}
