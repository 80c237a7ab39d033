import { getAdapter } from 'axios';
import Constants from 'expo-constants';

import { getDevelopmentServerUrl, parseServerUrl } from '../../../domain/account/serverUrl';
import type { SyncAdapters, Transport } from '../../sync/syncAdapters';
import { wrapWebSocket } from './webSocket';

export const systemTransport: Transport = {
  sendRequest: getAdapter('xhr'),
  openSocket: (url, listener) => wrapWebSocket(new WebSocket(url), listener),
};

export function createSyncAdapters(): SyncAdapters {
  return { ...systemTransport, defaultServerUrl: getDefaultServerUrl() };
}

function getDefaultServerUrl(): string | null {
  const configuredUrl = parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL ?? '');
  // Only a manifest that Metro serves has `hostUri`.
  const metroHost = Constants.expoConfig?.hostUri;
  return configuredUrl ?? (metroHost ? getDevelopmentServerUrl(metroHost) : null);
}
