import { createStore, del, set, values } from 'idb-keyval';

import { PBKDF2_ITERATION_COUNT } from '../../../src/domain/backup/keyDerivation';
import type { BackupAdapters } from '../../../src/platform/backup/backupAdapters';
import type { CoreAdapters } from '../../../src/platform/coreAdapters';
import { expoCryptoProvider } from '../../../src/platform/native/backup/expoCryptoProvider';
import { isSwitchEnabled, setSwitch } from '../../previewSwitches';
import { createSimulatedDriveClient, type SimulatedDrive } from './simulatedDriveClient';

export function createBackupStandIns(core: CoreAdapters): BackupAdapters {
  return {
    crypto: expoCryptoProvider,
    driveClient: createSimulatedDriveClient(core, createPreviewDrive()),
    iterationCount: PBKDF2_ITERATION_COUNT,
  };
}

/** Keeps its files in IndexedDB, and follows the `driveRevoked` and `driveFull` switches. */
function createPreviewDrive(): SimulatedDrive {
  const store = createStore('inkfold-drive', 'files');
  return {
    get isRevoked() {
      return isSwitchEnabled('driveRevoked');
    },
    set isRevoked(isRevoked) {
      setSwitch('driveRevoked', isRevoked);
    },
    get isFull() {
      return isSwitchEnabled('driveFull');
    },
    listFiles: () => values(store),
    putFile: (file) => set(file.id, file, store),
    deleteFile: (fileId) => del(fileId, store),
  };
}
