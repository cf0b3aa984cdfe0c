import type { DocumentReference } from 'firebase-admin/firestore';
import * as z from 'zod';
import { dateTimeSchema, DAY_MS } from '../../../domain/dateTime';
import { documentIdSchema } from '../../../domain/identifiers';
import {
  ATTACHMENT_KINDS,
  ATTACHMENT_OWNER_TYPES,
} from '../../../domain/media/attachment';
import { deriveDocumentId, parseOptionalDocument } from '../database/documents';
import type { StorageContext } from './storageContext';

export const UPLOAD_COLLECTION = 'mediaUploads';
/** The privacy policy states this period. */
const UPLOAD_RETENTION_MS = 7 * DAY_MS;

const URL_SCHEME = 'media://';

/** `mediaUploads/{id}`, readable only by the server. */
export const uploadRecordSchema = z.object({
  id: z.string(),
  /** Proves ownership without the uid, because the record of a complaint's photo outlives the account. */
  uploaderHash: z.string(),
  /** Lets account deletion find the record, and is null after it. */
  uploaderId: z.string().nullish(),
  ownerType: z.enum(ATTACHMENT_OWNER_TYPES),
  /** Every document that the upload was verified for. Its commit may have failed. */
  ownerIds: z.array(z.string()),
  kind: z.enum(ATTACHMENT_KINDS),
  contentType: z.string(),
  extension: z.string(),
  sizeBytes: z.number(),
  /** Identifies the content that passed verification. Null until then. */
  verifiedEtag: z.string().nullable(),
  /** The record stays until `cleanupAt`, because its upload URL can still recreate the incoming object. */
  isDeleted: z.boolean(),
  /** When `deleteOrphanedUploads` examines the record. Null after it found a reference. */
  cleanupAt: dateTimeSchema.nullable(),
});

export type UploadRecord = z.infer<typeof uploadRecordSchema>;

export function formatMediaUrl(uploadId: string): string {
  return `${URL_SCHEME}${uploadId}`;
}

/** Returns null when `url` does not have the form that `formatMediaUrl` returns. */
export function findUploadReference(
  { firestore }: Pick<StorageContext, 'firestore'>,
  url: string,
): DocumentReference | null {
  const uploadId = url.slice(URL_SCHEME.length);
  return url.startsWith(URL_SCHEME) &&
    documentIdSchema.safeParse(uploadId).success
    ? firestore.collection(UPLOAD_COLLECTION).doc(uploadId)
    : null;
}

export async function findUploadRecord(
  context: StorageContext,
  url: string,
): Promise<UploadRecord | null> {
  const snapshot = await findUploadReference(context, url)?.get();
  return snapshot ? parseOptionalDocument(uploadRecordSchema, snapshot) : null;
}

export function computeUploaderHash(uploadId: string, userId: string): string {
  return deriveDocumentId(uploadId, userId);
}

export function isUploader(upload: UploadRecord, userId: string): boolean {
  return upload.uploaderHash === computeUploaderHash(upload.id, userId);
}

export function computeCleanupTime(now: Date): Date {
  return new Date(now.getTime() + UPLOAD_RETENTION_MS);
}

/** The key that the phone writes. It is never served. */
export function getIncomingKey({ id }: UploadRecord): string {
  return `incoming/${id}`;
}

/** The key that is served. No upload URL exists for it, so its content cannot be replaced. */
export function getVerifiedKey({ id, extension }: UploadRecord): string {
  return `media/${id}.${extension}`;
}
