import type { CoreAdapters } from '../../../src/platform/coreAdapters';
import type { BackupAdapters } from '../../../src/platform/backup/backupAdapters';

export function createBackupStandIns(_core: CoreAdapters): BackupAdapters {
  return {};
}
