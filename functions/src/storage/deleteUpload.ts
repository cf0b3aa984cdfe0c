import * as logger from 'firebase-functions/logger';
import type { CallableInput } from '../../../domain/callableContract';
import { DAY_MS } from '../../../domain/dateTime';
import type { removeUploadContract } from '../../../domain/storage/contracts';
import { parseOptionalDocument } from '../database/documents';
import { retryOnWriteConflict } from '../database/optimisticWrites';
import type { CallerContext } from '../runtime/context';
import { requireBucket, type Bucket } from './bucket';
import type { StorageContext } from './storageContext';
import {
  findUploadReference,
  getIncomingKey,
  getVerifiedKey,
  isUploader,
  uploadRecordSchema,
  type UploadRecord,
} from './uploadRecord';

/** Longer than an upload URL's lifetime plus the slowest upload. */
const DELETED_RECORD_RETENTION_MS = DAY_MS;

type UploadPredicate = (upload: UploadRecord) => boolean;

export async function deleteUploadObjects(
  bucket: Bucket,
  upload: UploadRecord,
): Promise<void> {
  await Promise.all([
    bucket.deleteObject(getIncomingKey(upload)),
    bucket.deleteObject(getVerifiedKey(upload)),
  ]);
}

/** Resolves to the record that it marked, or null. */
async function markDeleted(
  context: StorageContext,
  url: string,
  isDeletable: UploadPredicate,
): Promise<UploadRecord | null> {
  const snapshot = await findUploadReference(context, url)?.get();
  const upload =
    snapshot && parseOptionalDocument(uploadRecordSchema, snapshot);
  if (!upload || !isDeletable(upload)) {
    return null;
  }
  await snapshot.ref.update(
    {
      isDeleted: true,
      cleanupAt: new Date(context.now.getTime() + DELETED_RECORD_RETENTION_MS),
    },
    { lastUpdateTime: snapshot.updateTime },
  );
  return upload;
}

/** A storage failure does not reject: the marked upload is unreadable, and the cleanup job repeats the deletion. */
export async function deleteUpload(
  context: StorageContext,
  url: string,
  isDeletable: UploadPredicate = () => true,
): Promise<void> {
  const upload = await retryOnWriteConflict(() =>
    markDeleted(context, url, isDeletable),
  );
  if (!upload) {
    return;
  }
  try {
    await deleteUploadObjects(requireBucket(context.bucket), upload);
  } catch (error) {
    logger.warn('object deletion was deferred', {
      uploadId: upload.id,
      cause: String(error),
    });
  }
}

/** Leaves a verified upload to the cleanup job, because its owner document may be about to commit. */
export function removeUpload(
  context: CallerContext & StorageContext,
  { url }: CallableInput<typeof removeUploadContract>,
): Promise<void> {
  return deleteUpload(
    context,
    url,
    upload =>
      isUploader(upload, context.caller.id) && upload.ownerIds.length === 0,
  );
}
