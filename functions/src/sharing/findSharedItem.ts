import {
  announcementSchema,
  type Announcement,
} from '../../../domain/announcements/announcement';
import {
  publicComplaintSchema,
  type PublicComplaint,
} from '../../../domain/complaints/publicComplaint';
import {
  publicPostSchema,
  type PublicPost,
} from '../../../domain/lostFound/publicPost';
import type { Attachment } from '../../../domain/media/attachment';
import type { SharedItemReference } from '../../../domain/sharing/shareUrls';
import { parseOptionalDocument } from '../database/documents';
import type { ServerContext } from '../runtime/context';

export type SharedItem =
  | { itemType: 'complaints'; document: PublicComplaint }
  | { itemType: 'announcements'; document: Announcement }
  | { itemType: 'posts'; document: PublicPost };

/** Reads only the collections that a guest can read, so a hidden or private item resolves to null. */
export async function findSharedItem(
  { firestore }: ServerContext,
  { itemType, itemId }: SharedItemReference,
): Promise<SharedItem | null> {
  switch (itemType) {
    case 'complaints': {
      const snapshot = await firestore.doc(`publicComplaints/${itemId}`).get();
      const document = parseOptionalDocument(publicComplaintSchema, snapshot);
      return document && { itemType, document };
    }
    case 'announcements': {
      const snapshot = await firestore.doc(`announcements/${itemId}`).get();
      const document = parseOptionalDocument(announcementSchema, snapshot);
      return document && { itemType, document };
    }
    case 'posts': {
      const snapshot = await firestore.doc(`publicPosts/${itemId}`).get();
      const document = parseOptionalDocument(publicPostSchema, snapshot);
      return document && { itemType, document };
    }
  }
}

export function listPublicPhotos({
  itemType,
  document,
}: SharedItem): Attachment[] {
  return itemType === 'complaints'
    ? document.photos.concat(document.resolutionPhoto ?? [])
    : document.attachments;
}
