import type { PhotoFile } from '../runtime/serverDependencies';
import type { StorageContext } from './storageContext';
import { findUploadRecord, getVerifiedKey } from './uploadRecord';

/** Implements `MediaStorage.readPhoto`. */
export async function readPhoto(
  context: StorageContext,
  url: string,
): Promise<PhotoFile | null> {
  const upload = await findUploadRecord(context, url);
  if (!upload || upload.isDeleted || upload.kind !== 'photo') {
    return null;
  }
  const content = await context.bucket?.readObject(getVerifiedKey(upload));
  return content ? { contentType: upload.contentType, content } : null;
}
