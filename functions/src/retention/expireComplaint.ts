import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { complaintSchema } from '../../../domain/complaints/complaint';
import { complaintEventSchema } from '../../../domain/complaints/complaintEvent';
import {
  buildPublicComplaint,
  isPubliclyVisible,
  type PublicComplaint,
} from '../../../domain/complaints/publicComplaint';
import type { Attachment } from '../../../domain/media/attachment';
import { parseDocument } from '../database/documents';
import { deleteAttachmentObjects } from '../media/attachments';
import type { ServerContext } from '../runtime/context';

type PublicMedia = Pick<PublicComplaint, 'photos' | 'resolutionPhoto'>;

function getPublicMedia(complaintSnapshot: DocumentSnapshot): PublicMedia {
  const complaint = parseDocument(complaintSchema, complaintSnapshot);
  return isPubliclyVisible(complaint)
    ? buildPublicComplaint(complaint)
    : { photos: [], resolutionPhoto: null };
}

function listPrivateMedia(
  attachments: (Attachment | null)[],
  { photos, resolutionPhoto }: PublicMedia,
): Attachment[] {
  const publicUrls = [...photos, resolutionPhoto].map(photo => photo?.url);
  return attachments
    .filter(attachment => attachment !== null)
    .filter(({ url }) => !publicUrls.includes(url));
}

export async function expireComplaintEvent(
  snapshot: DocumentSnapshot,
  context: ServerContext,
  complaintSnapshot: DocumentSnapshot,
): Promise<void> {
  const { authorId, authorRole, photos, resolutionPhoto } = parseDocument(
    complaintEventSchema,
    snapshot,
  );
  const publicMedia = getPublicMedia(complaintSnapshot);
  const privateMedia = listPrivateMedia(
    [...photos, resolutionPhoto],
    publicMedia,
  );
  // The owner can be a staff member, and a citizen can have been detached from the complaint.
  const isOwnerEvent =
    authorRole === 'citizen' || authorId === complaintSnapshot.get('userId');
  if (!isOwnerEvent && privateMedia.length === 0) {
    return;
  }
  await deleteAttachmentObjects(context, privateMedia);
  await snapshot.ref.update({
    photos: [],
    photoUrls: [],
    ...(isOwnerEvent && { authorId: null }),
    ...(resolutionPhoto?.url !== publicMedia.resolutionPhoto?.url && {
      resolutionPhoto: null,
    }),
  });
}

/** Changes nothing that the statistics or the public projection read, including `updatedAt`. */
export async function expireComplaint(
  snapshot: DocumentSnapshot,
  context: ServerContext,
): Promise<void> {
  const { attachments, resolutionPhoto } = parseDocument(
    complaintSchema,
    snapshot,
  );
  const publicMedia = getPublicMedia(snapshot);
  await deleteAttachmentObjects(
    context,
    listPrivateMedia([...attachments, resolutionPhoto], publicMedia),
  );
  await snapshot.ref.update(
    {
      userId: null,
      displayName: null,
      draftId: null,
      addressNote: null,
      isCallAllowed: false,
      hasUnansweredReply: false,
      attachments: publicMedia.photos,
      resolutionPhoto: publicMedia.resolutionPhoto,
    },
    { lastUpdateTime: snapshot.updateTime },
  );
}
