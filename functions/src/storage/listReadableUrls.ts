import type {
  AttachmentOwner,
  AttachmentOwnerType,
} from '../../../domain/media/attachment';
import type { User } from '../../../domain/users/user';
import {
  findOwnerDocument,
  getOwnerPath,
  listOwnedUrls,
  listReferencedUrls,
  type OwnerDocument,
} from './ownerDocuments';
import type { StorageContext } from './storageContext';

/** Repeats the read rule of each owner collection in firestore.rules. */
function canReadDocument(
  viewer: User | null,
  ownerType: AttachmentOwnerType,
  document: OwnerDocument,
): boolean {
  const isOwnerOrAdmin =
    viewer !== null &&
    (viewer.role === 'admin' || viewer.id === document.userId);
  switch (ownerType) {
    case 'announcement':
      return true;
    case 'lostfound':
      // Everyone reads the projection of a visible post, which has all its photos.
      return isOwnerOrAdmin || !document.hidden;
    case 'ticket':
      return isOwnerOrAdmin;
    case 'moderationCase':
      return viewer?.role === 'admin';
    case 'complaint':
      return (
        isOwnerOrAdmin ||
        (viewer?.role === 'officer' &&
          viewer.departmentId === document.departmentId)
      );
  }
}

/** Returns those of `urls` that `viewer` may download as attachments of `owner`. A null `viewer` is a guest. */
export async function listReadableUrls(
  context: StorageContext,
  viewer: User | null,
  owner: AttachmentOwner,
  urls: string[],
): Promise<string[]> {
  const document = await findOwnerDocument(context, getOwnerPath(owner));
  if (document && canReadDocument(viewer, owner.ownerType, document)) {
    return listOwnedUrls(context, owner, document, urls);
  }
  if (owner.ownerType === 'complaint') {
    return listReferencedUrls(
      await findOwnerDocument(context, `publicComplaints/${owner.ownerId}`),
    ).filter(url => urls.includes(url));
  }
  return [];
}
