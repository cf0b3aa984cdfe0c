import type { DocumentReference } from 'firebase-admin/firestore';
import { RefusalError } from '../../../domain/refusal';
import { upsertFields } from '../database/changedFields';
import { deriveDocumentId, type AtomicWriter } from '../database/documents';
import type { ServerContext } from '../runtime/context';

/** The document exists while an admin has hidden the photo that has `url` as its file or thumbnail. */
function getHiddenMediaReference(
  { firestore }: Pick<ServerContext, 'firestore'>,
  url: string,
): DocumentReference {
  return firestore.doc(`hiddenMedia/${deriveDocumentId(url)}`);
}

export function writeMediaVisibility(
  context: Pick<ServerContext, 'firestore'>,
  writer: AtomicWriter,
  urls: string[],
  hidden: boolean,
): void {
  for (const url of new Set(urls)) {
    const reference = getHiddenMediaReference(context, url);
    if (hidden) {
      upsertFields(writer, reference, { id: reference.id });
    } else {
      writer.delete(reference);
    }
  }
}

export async function requireVisibleMedia(
  context: ServerContext,
  urls: string[],
): Promise<void> {
  const snapshots = await context.firestore.getAll(
    ...urls.map(url => getHiddenMediaReference(context, url)),
  );
  if (snapshots.some(({ exists }) => exists)) {
    throw new RefusalError(
      'invalid-attachment',
      'url or thumbnailUrl belongs to a hidden photo',
    );
  }
}
