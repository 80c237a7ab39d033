import type { AccountService } from '../account/accountService';
import type { CoreServices } from '../coreServices';
import type { MediaService } from '../media/mediaService';
import type { BackupConfigStore } from './backupConfigStore';
import type { OperationRunner } from './operationRunner';

export interface BackupDependencies extends CoreServices {
  account: AccountService;
  media: MediaService;
}

/** What the parts of the backup service share. */
export interface BackupContext extends BackupDependencies {
  configStore: BackupConfigStore;
  operations: OperationRunner;
}
