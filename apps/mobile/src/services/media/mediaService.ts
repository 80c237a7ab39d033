import type { Unsubscribe } from '../../domain/eventEmitter';
import type { CoreServices } from '../coreServices';
import type { AccountService } from '../account/accountService';
import type { SyncService } from '../sync/syncService';

export interface MediaService {
  start(): Unsubscribe;
}

export interface MediaDependencies extends CoreServices {
  account: AccountService;
  sync: SyncService;
}

export function createMediaService(_dependencies: MediaDependencies): MediaService {
  return { start: () => () => undefined };
}
