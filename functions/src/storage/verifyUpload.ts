import type {
  DocumentReference,
  DocumentSnapshot,
} from 'firebase-admin/firestore';
import { RefusalError } from '../../../domain/refusal';
import { parseOptionalDocument } from '../database/documents';
import { retryOnWriteConflict } from '../database/optimisticWrites';
import { requireVisibleContent } from '../media/hiddenMedia';
import type { UploadClaim } from '../runtime/serverDependencies';
import { requireBucket, type Bucket } from './bucket';
import { hasFileSignature } from './mediaFormats';
import { listReferencingOwnerIds } from './ownerDocuments';
import type { StorageContext } from './storageContext';
import {
  computeCleanupTime,
  findUploadReference,
  formatMediaUrl,
  getIncomingKey,
  getVerifiedKey,
  isUploader,
  uploadRecordSchema,
  type UploadRecord,
} from './uploadRecord';

/** Bounds the documents that are read to authorise one download. */
const MAX_OWNER_COUNT = 10;

type VerifiedUpload = UploadRecord & { verifiedEtag: string };

function createExpiryError(uploadId: string): RefusalError {
  return new RefusalError(
    'upload-expired',
    `uploadId=${uploadId} is expired, unfinished or deleted`,
    { url: formatMediaUrl(uploadId) },
  );
}

function isExpired(
  { verifiedEtag, cleanupAt }: UploadRecord,
  now: Date,
): boolean {
  return verifiedEtag === null && cleanupAt !== null && cleanupAt <= now;
}

function requireClaimedUpload(
  snapshot: DocumentSnapshot,
  claim: UploadClaim,
  now: Date,
): UploadRecord {
  const upload = parseOptionalDocument(uploadRecordSchema, snapshot);
  if (!upload || upload.isDeleted || isExpired(upload, now)) {
    throw createExpiryError(snapshot.id);
  }
  if (
    !isUploader(upload, claim.userId) ||
    upload.ownerType !== claim.ownerType ||
    upload.kind !== claim.kind ||
    upload.sizeBytes !== (claim.declaredSizeBytes ?? upload.sizeBytes)
  ) {
    throw new RefusalError(
      'invalid-attachment',
      `uploadId=${upload.id} has a different uploader, ownerType, kind or sizeBytes`,
    );
  }
  return upload;
}

/** Returns the ETag of the content that it checked. */
async function verifyContent(
  bucket: Bucket,
  upload: UploadRecord,
): Promise<string> {
  const object = await bucket.inspectObject(getIncomingKey(upload));
  if (!object) {
    throw createExpiryError(upload.id);
  }
  if (
    object.sizeBytes !== upload.sizeBytes ||
    object.contentType !== upload.contentType ||
    !hasFileSignature(upload.kind, object.leadingBytes)
  ) {
    throw new RefusalError(
      'invalid-attachment',
      `uploadId=${upload.id} does not have contentType=${upload.contentType} and sizeBytes=${upload.sizeBytes}`,
    );
  }
  return object.etag;
}

/** Fails with a write conflict if the upload is removed or verified concurrently. */
async function assignOwner(
  context: StorageContext,
  bucket: Bucket,
  reference: DocumentReference,
  claim: UploadClaim,
): Promise<VerifiedUpload> {
  const snapshot = await reference.get();
  const upload = requireClaimedUpload(snapshot, claim, context.now);
  const referencingOwnerIds = await listReferencingOwnerIds(context, upload);
  if (
    referencingOwnerIds.length > 0 &&
    !referencingOwnerIds.includes(claim.ownerId)
  ) {
    throw new RefusalError(
      'invalid-attachment',
      `uploadId=${upload.id} belongs to a document other than ownerId=${claim.ownerId}`,
    );
  }
  const ownerIds = [...new Set([...upload.ownerIds, claim.ownerId])];
  if (ownerIds.length > MAX_OWNER_COUNT) {
    throw createExpiryError(upload.id);
  }
  const changes = {
    ownerIds,
    verifiedEtag: upload.verifiedEtag ?? (await verifyContent(bucket, upload)),
    // Postponed, so that the cleanup job cannot run before the owner document is committed.
    cleanupAt: computeCleanupTime(context.now),
  };
  await reference.update(changes, { lastUpdateTime: snapshot.updateTime });
  return { ...upload, ...changes };
}

/** Implements `MediaStorage.verifyUpload`. It is idempotent. */
export async function verifyUpload(
  context: StorageContext,
  claim: UploadClaim,
): Promise<{ sizeBytes: number }> {
  const bucket = requireBucket(context.bucket);
  const reference = findUploadReference(context, claim.url);
  if (!reference) {
    throw new RefusalError('invalid-attachment', 'url is not a media URL');
  }
  const upload = await retryOnWriteConflict(() =>
    assignOwner(context, bucket, reference, claim),
  );
  const [isCopied] = await Promise.all([
    bucket.hasObject(getVerifiedKey(upload)),
    upload.kind === 'photo' &&
      requireVisibleContent(context, upload.verifiedEtag),
  ]);
  const isStored =
    isCopied ||
    (await bucket.copyObject({
      sourceKey: getIncomingKey(upload),
      sourceEtag: upload.verifiedEtag,
      targetKey: getVerifiedKey(upload),
    }));
  if (!isStored) {
    throw createExpiryError(upload.id);
  }
  return { sizeBytes: upload.sizeBytes };
}
