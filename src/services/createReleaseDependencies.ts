import * as z from 'zod';
import { buildFunctionsUrl } from '../../domain/functionsRegion';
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
  const projectId = z.string().parse(firebase.functions.app.options.projectId);
  return {
    ...device,
    firebase,
    functionsUrl: buildFunctionsUrl(projectId),
    mediaStore: createS3MediaStore({
      firebase,
      fileSystem: device.fileSystem,
      fileUploader,
    }),
    pushService: createInboxPushService(firebase, device.crashReporter),
  };
}
