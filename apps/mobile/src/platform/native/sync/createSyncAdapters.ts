import type { CoreAdapters } from '../../coreAdapters';
import type { SyncAdapters } from '../../sync/syncAdapters';

export function createSyncAdapters(_core: CoreAdapters): SyncAdapters {
  return {};
}
