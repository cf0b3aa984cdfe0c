import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor, Unsubscribe } from '../device';

export function createNetworkMonitor(): NetworkMonitor {
  // The default reachability check polls a third-party URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener): Unsubscribe {
      // `isConnected` is null while the state is unknown, which must not block requests.
      return NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false),
      );
    },
  };
}
