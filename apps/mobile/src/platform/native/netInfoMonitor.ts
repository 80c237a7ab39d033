import {
  addEventListener,
  fetch as fetchNetInfo,
  type NetInfoState,
} from '@react-native-community/netinfo';

import type { NetworkMonitor, NetworkState } from '../networkMonitor';

/** Ignores `isInternetReachable`, because the user's server can be on a network without internet. */
function toNetworkState({ isConnected, details }: NetInfoState): NetworkState {
  return { isOnline: isConnected !== false, isMetered: details?.isConnectionExpensive !== false };
}

export const netInfoMonitor: NetworkMonitor = {
  getState: async () => toNetworkState(await fetchNetInfo()),
  subscribe: (listener) => addEventListener((state) => listener(toNetworkState(state))),
};
