import {
  createUploadContract,
  getMediaAvailabilityContract,
  removeUploadContract,
  resolveMediaUrlsContract,
} from '../../../domain/storage/contracts';
import {
  createCallable,
  createPublicCallable,
} from '../runtime/createCallable';
import { createScheduledJob } from '../runtime/createScheduledJob';
import type { ServerDependencies } from '../runtime/serverDependencies';
import type { FindBucket } from './bucket';
import { createUpload } from './createUpload';
import { deleteOrphanedUploads } from './deleteOrphanedUploads';
import { removeUpload } from './removeUpload';
import { resolveMediaUrls } from './resolveMediaUrls';

/** The server side of the production `MediaStore`. */
export function createStorageFunctions(
  dependencies: ServerDependencies,
  findBucket: FindBucket,
) {
  return {
    createUpload: createCallable(
      dependencies,
      createUploadContract,
      (context, input) =>
        createUpload({ ...context, bucket: findBucket() }, input),
    ),
    removeUpload: createCallable(
      dependencies,
      removeUploadContract,
      (context, input) =>
        removeUpload({ ...context, bucket: findBucket() }, input),
    ),
    resolveMediaUrls: createPublicCallable(
      dependencies,
      resolveMediaUrlsContract,
      (context, input) =>
        resolveMediaUrls({ ...context, bucket: findBucket() }, input),
    ),
    getMediaAvailability: createPublicCallable(
      dependencies,
      getMediaAvailabilityContract,
      async () => ({ isAvailable: findBucket() !== null }),
    ),
    deleteOrphanedUploads: createScheduledJob(
      dependencies,
      'every 6 hours',
      context => deleteOrphanedUploads({ ...context, bucket: findBucket() }),
    ),
  };
}
