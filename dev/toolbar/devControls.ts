import type { FirebaseClients } from '../../src/platform/AppDependencies';
import type { PermissionName } from '../../src/platform/device';
import { signInAsTestAccount } from '../emulators/signInAsTestAccount';
import type { FakeMediaStore, UploadMode } from '../fakes/fakeMediaStore';
import type { FakeNetworkMonitor } from '../fakes/fakeNetworkMonitor';
import type { FakePermissions } from '../fakes/fakePermissions';

export interface DevControls {
  switchAccount(uid: string): Promise<void>;
  setOnline(isOnline: boolean): Promise<void>;
  setDenied(name: PermissionName, isDenied: boolean): void;
  setUploadMode(mode: UploadMode): void;
}

interface ControlledDependencies {
  firebase: FirebaseClients;
  mediaStore: FakeMediaStore;
  networkMonitor: FakeNetworkMonitor;
  permissions: FakePermissions;
}

export function createDevControls({
  firebase,
  mediaStore,
  networkMonitor,
  permissions,
}: ControlledDependencies): DevControls {
  return {
    switchAccount: uid => signInAsTestAccount(firebase.auth, uid),
    setOnline: networkMonitor.setOnline,
    setDenied: permissions.setDenied,
    setUploadMode: mediaStore.setUploadMode,
  };
}
