import { parseOptionalDocument } from '../database/documents';
import type { PhotoFile } from '../runtime/serverDependencies';
import type { StorageContext } from './storageContext';
import {
  findUploadReference,
  getVerifiedKey,
  uploadRecordSchema,
} from './uploadRecord';

/** Implements `MediaStorage.readPhoto`. */
export async function readPhoto(
  context: StorageContext,
  url: string,
): Promise<PhotoFile | null> {
  const snapshot = await findUploadReference(context, url)?.get();
  const upload =
    snapshot && parseOptionalDocument(uploadRecordSchema, snapshot);
  if (!upload || upload.isDeleted || upload.kind !== 'photo') {
    return null;
  }
  const content = await context.bucket?.readObject(getVerifiedKey(upload));
  return content ? { contentType: upload.contentType, content } : null;
}
