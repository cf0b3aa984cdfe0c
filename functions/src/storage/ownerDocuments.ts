import * as z from 'zod';
import { countReopenings } from '../../../domain/complaints/transitions';
import {
  attachmentSchema,
  type AttachmentOwner,
  type AttachmentOwnerType,
} from '../../../domain/media/attachment';
import { parseDocuments, parseOptionalDocument } from '../database/documents';
import type { StorageContext } from './storageContext';
import { formatMediaUrl, type UploadRecord } from './uploadRecord';

const COLLECTION_BY_OWNER_TYPE: Record<AttachmentOwnerType, string> = {
  complaint: 'complaints',
  lostfound: 'lostFoundPosts',
  ticket: 'supportTickets',
  announcement: 'announcements',
  moderationCase: 'moderationCases',
};

const attachmentUrlsSchema = attachmentSchema.pick({
  url: true,
  thumbnailUrl: true,
});

/** The fields that hold attachments or decide who reads them, across all owner collections. */
const ownerDocumentSchema = z.object({
  userId: z.string().nullish(),
  departmentId: z.string().nullish(),
  hidden: z.boolean().default(false),
  attachments: z.array(attachmentUrlsSchema).default([]),
  photos: z.array(attachmentUrlsSchema).default([]),
  resolutionPhoto: attachmentUrlsSchema.nullish(),
  statusHistory: z.array(z.object({ status: z.string() })).default([]),
});

export type OwnerDocument = z.infer<typeof ownerDocumentSchema>;

export function getOwnerPath({ ownerType, ownerId }: AttachmentOwner): string {
  return `${COLLECTION_BY_OWNER_TYPE[ownerType]}/${ownerId}`;
}

export function listOwners({
  ownerType,
  ownerIds,
}: UploadRecord): AttachmentOwner[] {
  return ownerIds.map(ownerId => ({ ownerType, ownerId }));
}

export async function findOwnerDocument(
  { firestore }: StorageContext,
  path: string,
): Promise<OwnerDocument | null> {
  return parseOptionalDocument(
    ownerDocumentSchema,
    await firestore.doc(path).get(),
  );
}

export function listReferencedUrls(document: OwnerDocument | null): string[] {
  if (!document) {
    return [];
  }
  return [...document.attachments, ...document.photos, document.resolutionPhoto]
    .flatMap(attachment => [attachment?.url, attachment?.thumbnailUrl])
    .filter(url => typeof url === 'string');
}

/** Includes the photos of a reopened complaint's earlier resolutions, which only its events reference. */
async function listDocumentUrls(
  { firestore }: StorageContext,
  owner: AttachmentOwner,
  document: OwnerDocument | null,
): Promise<string[]> {
  if (!document || countReopenings(document.statusHistory) === 0) {
    return listReferencedUrls(document);
  }
  const events = await firestore
    .doc(getOwnerPath(owner))
    .collection('events')
    .where('toStatus', '==', 'resolved')
    .get();
  return [document, ...parseDocuments(ownerDocumentSchema, events)].flatMap(
    listReferencedUrls,
  );
}

async function isReplyPhoto(
  { firestore }: StorageContext,
  owner: AttachmentOwner,
  url: string,
): Promise<boolean> {
  const events = await firestore
    .doc(getOwnerPath(owner))
    .collection('events')
    .where('photoUrls', 'array-contains', url)
    .limit(1)
    .get();
  return !events.empty;
}

/** Returns those of `urls` that `document`, or one of its events, references. */
export async function listOwnedUrls(
  context: StorageContext,
  owner: AttachmentOwner,
  document: OwnerDocument | null,
  urls: string[],
): Promise<string[]> {
  const documentUrls = await listDocumentUrls(context, owner, document);
  const hasEvents = document !== null && owner.ownerType === 'complaint';
  const isOwnedByIndex = await Promise.all(
    urls.map(
      url =>
        documentUrls.includes(url) ||
        (hasEvents && isReplyPhoto(context, owner, url)),
    ),
  );
  return urls.filter((_, index) => isOwnedByIndex[index]);
}

/** Returns those of `upload.ownerIds` whose document exists and references the upload. */
export async function listReferencingOwnerIds(
  context: StorageContext,
  upload: UploadRecord,
): Promise<string[]> {
  const urlsByOwner = await Promise.all(
    listOwners(upload).map(async owner =>
      listOwnedUrls(
        context,
        owner,
        await findOwnerDocument(context, getOwnerPath(owner)),
        [formatMediaUrl(upload.id)],
      ),
    ),
  );
  return upload.ownerIds.filter((_, index) => urlsByOwner[index].length > 0);
}
