import { getFirestore, type DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';
import {
  attachmentSchema,
  type AttachmentOwner,
} from '../../domain/media/attachment';
import { RefusalError } from '../../domain/refusal';
import {
  deriveDocumentId,
  parseDocument,
} from '../../functions/src/database/documents';
import { ignoreWriteConflict } from '../../functions/src/database/optimisticWrites';
import type {
  MediaStorage,
  UploadClaim,
} from '../../functions/src/runtime/serverDependencies';
import {
  findOwnerDocument,
  getOwnerPath,
  listOwnedUrls,
} from '../../functions/src/storage/ownerDocuments';
import {
  findUploadOwnerType,
  formatCopyUrl,
  isSampleUrl,
  URL_SCHEME,
} from '../fakes/fakeMediaUrls';

/** `devUploads/{hash of the URL}`. A deletion replaces it with `{ isDeleted: true }`. */
const claimRecordSchema = attachmentSchema
  .pick({ ownerType: true, ownerId: true })
  .extend({ uploaderHash: z.string().nullable() });
type ClaimRecord = z.infer<typeof claimRecordSchema>;

function getRecordReference(url: string): DocumentReference {
  return getFirestore().doc(`devUploads/${deriveDocumentId(url)}`);
}

function buildClaimRecord(
  { ownerType, ownerId }: AttachmentOwner,
  uploaderId: string | null,
): ClaimRecord {
  return {
    ownerType,
    ownerId,
    uploaderHash: uploaderId && deriveDocumentId(uploaderId),
  };
}

async function isReferenced(
  owner: AttachmentOwner,
  url: string,
): Promise<boolean> {
  const context = { firestore: getFirestore(), bucket: null, now: new Date() };
  const document = await findOwnerDocument(context, getOwnerPath(owner));
  return (await listOwnedUrls(context, owner, document, [url])).length > 0;
}

async function verifyRepeatedClaim(
  url: string,
  record: ClaimRecord,
): Promise<void> {
  const snapshot = await getRecordReference(url).get();
  if (snapshot.get('isDeleted')) {
    throw new RefusalError('upload-expired', 'the upload is deleted', { url });
  }
  const storedRecord = parseDocument(claimRecordSchema, snapshot);
  if (
    storedRecord.uploaderHash !== record.uploaderHash ||
    storedRecord.ownerType !== record.ownerType ||
    (storedRecord.ownerId !== record.ownerId &&
      (await isReferenced(storedRecord, url)))
  ) {
    throw new RefusalError(
      'invalid-attachment',
      `the upload belongs to another user, or to a document other than ownerId=${record.ownerId}`,
    );
  }
  await snapshot.ref.set(record);
}

/** The first claim identifies the uploader, because the fake `MediaStore` sends no request. */
async function verifyUpload(
  claim: UploadClaim,
): Promise<{ sizeBytes: number }> {
  const { url, ownerType } = claim;
  if (
    !url.startsWith(URL_SCHEME) ||
    (findUploadOwnerType(url) ?? ownerType) !== ownerType
  ) {
    throw new RefusalError(
      'invalid-attachment',
      `url is not a fake upload for ownerType=${ownerType}`,
    );
  }
  if (!isSampleUrl(url)) {
    const record = buildClaimRecord(claim, claim.userId);
    try {
      await getRecordReference(url).create(record);
    } catch (error) {
      ignoreWriteConflict(error);
      await verifyRepeatedClaim(url, record);
    }
  }
  return { sizeBytes: claim.declaredSizeBytes ?? 0 };
}

/** Applies the production storage's ownership rules. It checks no content, because the files stay on the device. */
export const fakeMediaStorage: MediaStorage = {
  verifyUpload,
  async copyUpload(url, owner, uploaderId) {
    if ((await getRecordReference(url).get()).get('isDeleted')) {
      return null;
    }
    const copyUrl = formatCopyUrl(url, owner.ownerId);
    await getRecordReference(copyUrl).set(buildClaimRecord(owner, uploaderId));
    return copyUrl;
  },
  readPhoto: async () => null,
  async deleteObject(url) {
    if (!isSampleUrl(url)) {
      await getRecordReference(url).set({ isDeleted: true });
    }
  },
};
