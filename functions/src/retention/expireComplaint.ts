import type { DocumentSnapshot } from 'firebase-admin/firestore';
import {
  complaintSchema,
  type Complaint,
} from '../../../domain/complaints/complaint';
import { complaintEventSchema } from '../../../domain/complaints/complaintEvent';
import { buildComplaintSearchTokens } from '../../../domain/complaints/complaintSearch';
import {
  buildPublicComplaint,
  isPubliclyVisible,
  type PublicComplaint,
} from '../../../domain/complaints/publicComplaint';
import type { Coordinates } from '../../../domain/geography/coordinates';
import type { Attachment } from '../../../domain/media/attachment';
import { parseDocument } from '../database/documents';
import { deleteAttachmentObjects } from '../media/attachments';
import { ERASED_OWNER_FIELDS } from '../personalData/documentErasure';
import type { ServerContext } from '../runtime/context';

/** A cell of about 1 km, which locates no home. */
const APPROXIMATE_PIN_DECIMAL_COUNT = 2;

type PublicMedia = Pick<PublicComplaint, 'photos' | 'resolutionPhoto'>;

function roundPin({ lat, lng }: Coordinates): Coordinates {
  return {
    lat: Number(lat.toFixed(APPROXIMATE_PIN_DECIMAL_COUNT)),
    lng: Number(lng.toFixed(APPROXIMATE_PIN_DECIMAL_COUNT)),
  };
}

function getPublicMedia(complaint: Complaint): PublicMedia {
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

/** No event's text is public, and a department's reply can name the owner too. */
export async function expireComplaintEvent(
  snapshot: DocumentSnapshot,
  context: ServerContext,
  complaintSnapshot: DocumentSnapshot,
): Promise<void> {
  const { authorId, authorRole, photos, resolutionPhoto, correction } =
    parseDocument(complaintEventSchema, snapshot);
  const complaint = parseDocument(complaintSchema, complaintSnapshot);
  const publicMedia = getPublicMedia(complaint);
  await deleteAttachmentObjects(
    context,
    listPrivateMedia([...photos, resolutionPhoto], publicMedia),
  );
  // The owner can be a staff member, and a citizen can have been detached from the complaint.
  const isOwnerEvent =
    authorRole === 'citizen' || authorId === complaint.userId;
  await snapshot.ref.update({
    text: null,
    resolutionNote: null,
    photos: [],
    photoUrls: [],
    ...(isOwnerEvent && { authorId: null }),
    ...(correction?.previousPin && {
      'correction.previousPin': roundPin(correction.previousPin),
    }),
    ...(resolutionPhoto?.url !== publicMedia.resolutionPhoto?.url && {
      resolutionPhoto: null,
    }),
  });
}

/** Free text and an exact pin can identify the owner. The reference replaces the title in lists. */
function buildErasedContent(
  complaint: Complaint,
): Partial<Complaint> & { searchTokens: string[] } {
  const { refNo } = complaint;
  const text = { title: refNo, description: '' };
  return {
    ...text,
    ...roundPin(complaint),
    searchTokens: buildComplaintSearchTokens({ refNo, ...text }),
    resolutionNote: null,
    // Restoring a hidden complaint would otherwise publish an empty one.
    isPublic: false,
  };
}

/** Changes nothing that the statistics or the public projection read, including `updatedAt`. */
export async function expireComplaint(
  snapshot: DocumentSnapshot,
  context: ServerContext,
): Promise<void> {
  const complaint = parseDocument(complaintSchema, snapshot);
  const publicMedia = getPublicMedia(complaint);
  await deleteAttachmentObjects(
    context,
    listPrivateMedia(
      [...complaint.attachments, complaint.resolutionPhoto],
      publicMedia,
    ),
  );
  await snapshot.ref.update(
    {
      ...ERASED_OWNER_FIELDS,
      userId: null,
      isAnonymised: true,
      hasUnansweredReply: false,
      attachments: publicMedia.photos,
      resolutionPhoto: publicMedia.resolutionPhoto,
      ...(!isPubliclyVisible(complaint) && buildErasedContent(complaint)),
    },
    { lastUpdateTime: snapshot.updateTime },
  );
}
