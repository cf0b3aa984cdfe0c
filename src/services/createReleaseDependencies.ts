import type {
  AppDependencies,
  FirebaseClients,
  NativeDevice,
} from '../platform/AppDependencies';
import { createInboxPushService } from './production/createInboxPushService';
import { createS3MediaStore } from './production/createS3MediaStore';

export function createReleaseDependencies(
  firebase: FirebaseClients,
  { fileUploader, ...device }: NativeDevice,
): AppDependencies {
  return {
    ...device,
    firebase,
    mediaStore: createS3MediaStore({
      firebase,
      fileSystem: device.fileSystem,
      fileUploader,
    }),
    pushService: createInboxPushService(firebase, device.crashReporter),
  };
}
