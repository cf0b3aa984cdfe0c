import { randomUUID } from 'node:crypto';
import type {
  CallableInput,
  CallableResult,
} from '../../../domain/callableContract';
import { MAX_SIZE_BYTES } from '../../../domain/media/attachment';
import { getUploadQuota } from '../../../domain/media/uploadQuotas';
import { RefusalError } from '../../../domain/refusal';
import type { createUploadContract } from '../../../domain/storage/contracts';
import { retryOnWriteConflict } from '../database/optimisticWrites';
import { consumeRateLimit, getUsageReference } from '../rateLimits/rateLimit';
import type { CallerContext } from '../runtime/context';
import { requireBucket } from './bucket';
import { findMediaFormat, type MediaFormat } from './mediaFormats';
import type { StorageContext } from './storageContext';
import {
  computeCleanupTime,
  computeUploaderHash,
  formatMediaUrl,
  getIncomingKey,
  UPLOAD_COLLECTION,
  type UploadRecord,
} from './uploadRecord';

type Input = CallableInput<typeof createUploadContract>;
type Result = CallableResult<typeof createUploadContract>;

function requireMediaFormat({ mimeType, sizeBytes }: Input): MediaFormat {
  const format = findMediaFormat(mimeType);
  if (!format) {
    throw new RefusalError(
      'invalid-attachment',
      'mimeType is not an accepted type',
      { field: 'mimeType' },
    );
  }
  if (sizeBytes > MAX_SIZE_BYTES[format.kind]) {
    throw new RefusalError(
      'invalid-attachment',
      `sizeBytes=${sizeBytes} exceeds max=${MAX_SIZE_BYTES[format.kind]}`,
      { field: 'sizeBytes' },
    );
  }
  return format;
}

async function commitUpload(
  context: CallerContext,
  upload: UploadRecord,
): Promise<void> {
  const { firestore } = context;
  const quota = getUploadQuota(upload.kind);
  const usageSnapshot = await getUsageReference(context, quota).get();
  const batch = firestore.batch();
  consumeRateLimit(context, batch, quota, usageSnapshot);
  batch.create(firestore.collection(UPLOAD_COLLECTION).doc(upload.id), upload);
  await batch.commit();
}

export async function createUpload(
  context: CallerContext & StorageContext,
  input: Input,
): Promise<Result> {
  const { caller, now } = context;
  const bucket = requireBucket(context.bucket);
  const id = randomUUID();
  const upload: UploadRecord = {
    ...requireMediaFormat(input),
    id,
    uploaderHash: computeUploaderHash(id, caller.id),
    uploaderId: caller.id,
    ownerType: input.ownerType,
    ownerIds: [],
    sizeBytes: input.sizeBytes,
    verifiedEtag: null,
    isDeleted: false,
    cleanupAt: computeCleanupTime(now),
  };
  await retryOnWriteConflict(() => commitUpload(context, upload));
  return {
    url: formatMediaUrl(id),
    uploadUrl: await bucket.signUploadUrl(getIncomingKey(upload), upload, now),
    // The phone's HTTP client sets Content-Length from the file.
    uploadHeaders: { 'Content-Type': upload.contentType },
  };
}
