import type { SyncRequestContext } from '../../api/syncRequests';
import type { Connection } from '../../database/database';
import type { CoreServices } from '../coreServices';

/** Lets a feature update its own rows in the transaction that changes the sync state. */
export interface SyncTransactionHooks {
  /** The server may lack every file: the account or the database generation has changed. */
  onReset(connection: Connection): Promise<void>;
  onMediaMissing(connection: Connection, mediaIds: string[]): Promise<void>;
}

/** What the steps of one sync cycle share. */
export interface SyncContext extends CoreServices, SyncRequestContext {
  hooks: SyncTransactionHooks[];
  /** Called after each committed batch or page that is not the last. */
  onProgress(): Promise<void>;
}
