import type { Unsubscribe } from '../../domain/eventEmitter';
import type { CoreServices } from '../coreServices';
import type { AccountService } from '../account/accountService';

export interface SyncService {
  start(): Unsubscribe;
}

export interface SyncDependencies extends CoreServices {
  account: AccountService;
}

export async function createSyncService(_dependencies: SyncDependencies): Promise<SyncService> {
  return { start: () => () => undefined };
}
