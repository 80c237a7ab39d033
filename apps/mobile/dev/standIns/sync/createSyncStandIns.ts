import type { CoreAdapters } from '../../../src/platform/coreAdapters';
import type { SyncAdapters } from '../../../src/platform/sync/syncAdapters';

export function createSyncStandIns(_core: CoreAdapters): SyncAdapters {
  return {};
}
