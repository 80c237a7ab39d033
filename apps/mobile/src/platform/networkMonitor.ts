import type { Unsubscribe } from '../domain/utils/eventEmitter';

export interface NetworkState {
  isOnline: boolean;
  isMetered: boolean;
}

export interface NetworkMonitor {
  getState(): Promise<NetworkState>;
  subscribe(listener: (state: NetworkState) => void): Unsubscribe;
}
