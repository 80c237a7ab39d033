import { AxiosError } from 'axios';

import type { NetworkMonitor } from '../../../src/platform/networkMonitor';
import type { Transport } from '../../../src/platform/sync/syncAdapters';

/** Fails requests as a phone without a network does, while `networkMonitor` reports offline. */
export function createMonitoredTransport(
  transport: Transport,
  networkMonitor: NetworkMonitor,
): Transport {
  return {
    openSocket: transport.openSocket,
    async sendRequest(config) {
      const { isOnline } = await networkMonitor.getState();
      if (!isOnline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      return transport.sendRequest(config);
    },
  };
}
