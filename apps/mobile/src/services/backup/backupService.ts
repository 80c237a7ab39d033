import type { Unsubscribe } from '../../domain/eventEmitter';
import type { CoreServices } from '../coreServices';
import type { AccountService } from '../account/accountService';
import type { MediaService } from '../media/mediaService';

export interface BackupService {
  start(): Unsubscribe;
  runBackgroundTask(): Promise<void>;
}

export interface BackupDependencies extends CoreServices {
  account: AccountService;
  media: MediaService;
}

export async function createBackupService(
  _dependencies: BackupDependencies,
): Promise<BackupService> {
  return { start: () => () => undefined, runBackgroundTask: async () => undefined };
}
