import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { parseDocument } from '../database/documents';
import { ignoreWriteConflict } from '../database/optimisticWrites';
import { processEachDocument } from '../database/processQueryInPages';
import type { Bucket } from './bucket';
import { deleteUploadObjects } from './deleteUpload';
import { listReferencingOwnerIds } from './ownerDocuments';
import type { StorageContext } from './storageContext';
import {
  getIncomingKey,
  UPLOAD_COLLECTION,
  uploadRecordSchema,
} from './uploadRecord';

async function cleanUpUpload(
  context: StorageContext,
  bucket: Bucket,
  snapshot: QueryDocumentSnapshot,
): Promise<void> {
  const upload = parseDocument(uploadRecordSchema, snapshot);
  // Fails if a request verified the upload after the query read it.
  const precondition = { lastUpdateTime: snapshot.updateTime };
  const isInUse =
    !upload.isDeleted &&
    (await listReferencingOwnerIds(context, upload)).length > 0;
  if (isInUse) {
    await bucket.deleteObject(getIncomingKey(upload));
    await snapshot.ref.update({ cleanupAt: null }, precondition);
  } else {
    await snapshot.ref.update({ isDeleted: true }, precondition);
    await deleteUploadObjects(bucket, upload);
    await snapshot.ref.delete();
  }
}

/** An upload whose cleanup fails stays due, so the next run retries it. */
export async function deleteOrphanedUploads(
  context: StorageContext,
): Promise<void> {
  const { firestore, bucket, now } = context;
  if (!bucket) {
    return;
  }
  await processEachDocument(
    firestore
      .collection(UPLOAD_COLLECTION)
      .where('cleanupAt', '<=', now)
      .orderBy('cleanupAt'),
    snapshot =>
      cleanUpUpload(context, bucket, snapshot).catch(ignoreWriteConflict),
  );
}
