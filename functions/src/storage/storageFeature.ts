import {
  createUploadContract,
  getMediaAvailabilityContract,
  removeUploadContract,
  resolveMediaUrlsContract,
} from '../../../domain/storage/contracts';
import { defineCallable, definePublicCallable } from '../runtime/callable';
import type { ServerFeature } from '../runtime/serverFeature';
import { createUpload } from './createUpload';
import { deleteOrphanedUploads } from './deleteOrphanedUploads';
import { removeUpload } from './deleteUpload';
import { resolveMediaUrls } from './resolveMediaUrls';

/** The server side of the production `MediaStore`. */
export const storageFeature: ServerFeature = {
  callables: [
    defineCallable(createUploadContract, (context, input) =>
      createUpload({ ...context, bucket: context.findBucket() }, input),
    ),
    defineCallable(removeUploadContract, (context, input) =>
      removeUpload({ ...context, bucket: context.findBucket() }, input),
    ),
    definePublicCallable(resolveMediaUrlsContract, (context, input) =>
      resolveMediaUrls({ ...context, bucket: context.findBucket() }, input),
    ),
    definePublicCallable(getMediaAvailabilityContract, async context => ({
      isAvailable: context.findBucket() !== null,
    })),
  ],
  jobs: {
    deleteOrphanedUploads: {
      schedule: 'every 6 hours',
      runJob: context =>
        deleteOrphanedUploads({ ...context, bucket: context.findBucket() }),
    },
  },
};
