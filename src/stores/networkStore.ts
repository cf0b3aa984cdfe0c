import { createStore, type StoreApi } from 'zustand';
import type { AppDependencies } from '../platform/AppDependencies';
import type { Unsubscribe } from '../platform/device';
import { restartFirestoreConnection } from '../services/connectionService';

interface NetworkState {
  isOnline: boolean;
}

export type NetworkStore = StoreApi<NetworkState>;

export function createNetworkStore(): NetworkStore {
  return createStore<NetworkState>(() => ({ isOnline: true }));
}

export function observeNetwork(
  { networkMonitor, firebase, crashReporter }: AppDependencies,
  networkStore: NetworkStore,
): Unsubscribe {
  let isConnected = true;
  return networkMonitor.subscribe(async isOnline => {
    const hasReconnected = isOnline && !isConnected;
    isConnected = isOnline;
    // Restart first, because a read that is sent during the restart fails.
    if (hasReconnected) {
      await restartFirestoreConnection(firebase).catch(
        crashReporter.captureException,
      );
    }
    networkStore.setState({ isOnline: isConnected });
  });
}
