import type { AttachmentOwner } from '../../../domain/media/attachment';
import { deriveDocumentId } from '../database/documents';
import { requireBucket } from './bucket';
import type { StorageContext } from './storageContext';
import {
  computeCleanupTime,
  findUploadRecord,
  formatMediaUrl,
  getVerifiedKey,
  UPLOAD_COLLECTION,
  type UploadRecord,
} from './uploadRecord';

/** Implements `MediaStorage.copyUpload`. It is idempotent. */
export async function copyUpload(
  context: StorageContext,
  url: string,
  { ownerType, ownerId }: AttachmentOwner,
  uploaderId: string | null,
): Promise<string | null> {
  const bucket = requireBucket(context.bucket);
  const source = await findUploadRecord(context, url);
  if (!source || source.isDeleted) {
    return null;
  }
  const copy: UploadRecord = {
    ...source,
    id: deriveDocumentId(source.id, ownerId),
    uploaderId,
    ownerType,
    ownerIds: [ownerId],
    cleanupAt: computeCleanupTime(context.now),
  };
  // The record comes first, so that the cleanup job finds every object.
  await context.firestore.collection(UPLOAD_COLLECTION).doc(copy.id).set(copy);
  const sourceKey = getVerifiedKey(source);
  const object = await bucket.inspectObject(sourceKey);
  const isCopied =
    object !== null &&
    (await bucket.copyObject({
      sourceKey,
      sourceEtag: object.etag,
      targetKey: getVerifiedKey(copy),
    }));
  return isCopied ? formatMediaUrl(copy.id) : null;
}
