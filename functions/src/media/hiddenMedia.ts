import type { DocumentReference } from 'firebase-admin/firestore';
import { RefusalError } from '../../../domain/refusal';
import { upsertFields } from '../database/changedFields';
import { deriveDocumentId, type AtomicWriter } from '../database/documents';
import type { ServerContext } from '../runtime/context';
import { findUploadReference } from '../storage/uploadRecord';

/** The document exists while an admin has hidden the photo that has `url` as its file or thumbnail. */
function getHiddenMediaReference(
  { firestore }: Pick<ServerContext, 'firestore'>,
  url: string,
): DocumentReference {
  return firestore.doc(`hiddenMedia/${deriveDocumentId(url)}`);
}

export async function writeMediaVisibility(
  context: Pick<ServerContext, 'firestore'>,
  writer: AtomicWriter,
  urls: string[],
  hidden: boolean,
): Promise<void> {
  for (const url of new Set(urls)) {
    const reference = getHiddenMediaReference(context, url);
    if (hidden) {
      const upload = await findUploadReference(context, url)?.get();
      upsertFields(writer, reference, {
        id: reference.id,
        etag: upload?.get('verifiedEtag') || null,
      });
    } else {
      writer.delete(reference);
    }
  }
}

export async function hasHiddenMedia(
  context: Pick<ServerContext, 'firestore'>,
  urls: string[],
): Promise<boolean> {
  const snapshots = await context.firestore.getAll(
    ...urls.map(url => getHiddenMediaReference(context, url)),
  );
  return snapshots.some(({ exists }) => exists);
}

export async function requireVisibleMedia(
  context: ServerContext,
  urls: string[],
): Promise<void> {
  if (await hasHiddenMedia(context, urls)) {
    throw new RefusalError(
      'invalid-attachment',
      'url or thumbnailUrl belongs to a hidden photo',
    );
  }
}

/** The ETag of a single PUT is a checksum of its bytes, so it also identifies a hidden file in a new upload. */
export async function requireVisibleContent(
  { firestore }: Pick<ServerContext, 'firestore'>,
  etag: string,
): Promise<void> {
  const matches = await firestore
    .collection('hiddenMedia')
    .where('etag', '==', etag)
    .limit(1)
    .get();
  if (!matches.empty) {
    throw new RefusalError(
      'hidden-photo',
      `etag=${etag} belongs to a hidden photo`,
    );
  }
}
