import {
  disableNetwork,
  enableNetwork,
  type Firestore,
} from 'firebase/firestore';
import type { NetworkMonitor } from '../../src/platform/device';
import { createEmitter } from './createEmitter';

export interface FakeNetworkMonitor extends NetworkMonitor {
  isOnline(): boolean;
  /** Notifies listeners synchronously, and resolves when Firestore has the new state. */
  setOnline(isOnline: boolean): Promise<void>;
}

/** With `deviceMonitor`, the state is online only while the device is online too. */
export function createFakeNetworkMonitor(
  firestore: Firestore,
  deviceMonitor?: NetworkMonitor,
): FakeNetworkMonitor {
  const changes = createEmitter<boolean>();
  let isEnabled = true;
  let isDeviceOnline = true;

  function isOnline(): boolean {
    return isEnabled && isDeviceOnline;
  }

  deviceMonitor?.subscribe(value => {
    isDeviceOnline = value;
    changes.emit(isOnline());
  });

  return {
    isOnline,
    subscribe(listener) {
      listener(isOnline());
      return changes.subscribe(listener);
    },
    async setOnline(value) {
      if (value === isEnabled) {
        return;
      }
      isEnabled = value;
      const firestoreChange = value
        ? enableNetwork(firestore)
        : disableNetwork(firestore);
      changes.emit(isOnline());
      await firestoreChange;
    },
  };
}
