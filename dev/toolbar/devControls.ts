import { httpsCallable } from 'firebase/functions';
import type { FirebaseClients } from '../../src/platform/AppDependencies';
import type { PermissionName } from '../../src/platform/device';
import { dropNextResponse } from '../emulators/dropNextResponse';
import { EMULATOR_PORTS } from '../emulators/emulatorConfig';
import { signInAsTestAccount } from '../emulators/signInAsTestAccount';
import type { FakeMediaStore, UploadMode } from '../fakes/fakeMediaStore';
import type { FakeNetworkMonitor } from '../fakes/fakeNetworkMonitor';
import type { FakePermissions } from '../fakes/fakePermissions';

export interface DevControls {
  switchAccount(uid: string): Promise<void>;
  setOnline(isOnline: boolean): Promise<void>;
  setDenied(name: PermissionName, isDenied: boolean): void;
  setUploadMode(mode: UploadMode): void;
  /** Resolves when the response of a user's action has been dropped. */
  dropNextResponse(): Promise<void>;
  /** Resolves to a description of each failure. */
  runAllJobs(offsetMs: number): Promise<string[]>;
}

/** The app calls these without an action of the user. */
const BACKGROUND_CALLABLE_URL =
  /\/(get\w+|list\w+|\w+PushToken|markThreadRead|runAllJobs)$/;

function isUserActionUrl(url: string): boolean {
  return (
    url.includes(`:${EMULATOR_PORTS.functions}/`) &&
    !BACKGROUND_CALLABLE_URL.test(url)
  );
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
    dropNextResponse: () => dropNextResponse(isUserActionUrl),
    async runAllJobs(offsetMs) {
      const runAllJobs = httpsCallable<object, string[]>(
        firebase.functions,
        'runAllJobs',
      );
      return (await runAllJobs({ offsetMs })).data;
    },
  };
}
