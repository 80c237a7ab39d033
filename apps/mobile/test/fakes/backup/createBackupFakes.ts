import { createSimulatedDriveClient } from '../../../dev/standIns/backup/simulatedDriveClient';
import { createMemoryDrive } from './memoryDrive';
import { nodeCryptoProvider } from './nodeCryptoProvider';

export function createBackupFakes(core) {
  const drive = createMemoryDrive();
  return {
    drive,
    driveClient: createSimulatedDriveClient(core, drive),
    crypto: nodeCryptoProvider,
    iterationCount: 120,
  };
}
