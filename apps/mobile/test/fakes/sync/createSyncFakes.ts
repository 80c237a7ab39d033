import { AxiosError, getAdapter } from 'axios';
import { WebSocket } from 'ws';

import { createMonitoredTransport } from '../../../dev/standIns/sync/createMonitoredTransport';
import { wrapWebSocket } from '../../../src/platform/native/sync/webSocket';

/** Real HTTP and WebSocket connections, with a log and an interceptor for fault injection. */
export function createSyncFakes({ networkMonitor }) {
  const transport = createMonitoredTransport(
    { sendRequest: getAdapter('http'), openSocket },
    networkMonitor,
  );
  const fakes = {
    defaultServerUrl: null,
    /** The path of every request, in order. */
    requestPaths: [],
    webSockets: [],
    /** Replace it to drop, delay or alter requests. `forward` sends a request to the server. */
    interceptRequest: (config, forward) => forward(config),
    sendRequest(config) {
      fakes.requestPaths.push(config.url);
      return fakes.interceptRequest({ ...config, proxy: false }, transport.sendRequest);
    },
    openSocket,
  };

  function openSocket(url, listener) {
    // React Native sends the server's own address as the `Origin` header.
    const webSocket = new WebSocket(url, { origin: new URL(url.replace(/^ws/, 'http')).origin });
    fakes.webSockets.push(webSocket);
    return wrapWebSocket(webSocket, listener);
  }

  return fakes;
}

export function createNetworkError() {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}
