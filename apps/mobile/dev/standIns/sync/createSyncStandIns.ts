import { getDevelopmentServerUrl } from '../../../src/domain/account/serverUrl';
import type { CoreAdapters } from '../../../src/platform/coreAdapters';
import { systemTransport } from '../../../src/platform/native/sync/createSyncAdapters';
import type { SyncAdapters } from '../../../src/platform/sync/syncAdapters';
import { createMonitoredTransport } from './createMonitoredTransport';

export function createSyncStandIns({ networkMonitor }: CoreAdapters): SyncAdapters {
  return {
    ...createMonitoredTransport(systemTransport, networkMonitor),
    defaultServerUrl: getDevelopmentServerUrl(location.host),
  };
}
