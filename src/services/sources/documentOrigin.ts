import { doc, getDocFromServer } from 'firebase/firestore';
import * as z from 'zod';
import { announcementSchema } from '../../../domain/announcements/announcement';
import { appointmentSchema } from '../../../domain/appointments/appointment';
import { serviceSchema } from '../../../domain/appointments/service';
import { complaintSchema } from '../../../domain/complaints/complaint';
import { publicComplaintSchema } from '../../../domain/complaints/publicComplaint';
import { lostFoundPostSchema } from '../../../domain/lostFound/lostFoundPost';
import { publicPostSchema } from '../../../domain/lostFound/publicPost';
import { moderationCaseSchema } from '../../../domain/moderation/moderationCase';
import { inboxNotificationSchema } from '../../../domain/notifications/notification';
import { isRefusal } from '../../../domain/refusal';
import { supportTicketSchema } from '../../../domain/supportTickets/supportTicket';
import { threadSchema } from '../../../domain/threads/thread';
import { userSchema } from '../../../domain/users/user';
import type { FirebaseClients } from '../../platform/AppDependencies';
import { awaitResponse } from '../errors';
import type { ParseErrorHandler } from '../parseError';
import type { ListItem } from './listSource';
import { parseSnapshot } from './subscribeToQuery';

/** The collections whose documents more than one source holds. */
const SCHEMA_BY_COLLECTION_ID: Record<string, z.ZodType<ListItem>> = {
  announcements: announcementSchema,
  appointments: appointmentSchema,
  complaints: complaintSchema,
  lostFoundPosts: lostFoundPostSchema,
  moderationCases: moderationCaseSchema,
  notifications: inboxNotificationSchema,
  publicComplaints: publicComplaintSchema,
  publicPosts: publicPostSchema,
  services: serviceSchema,
  supportTickets: supportTicketSchema,
  threads: threadSchema,
  users: userSchema,
};

export const documentOriginSchema = z.object({
  collectionId: z.string(),
  /** Null for a list. */
  documentId: z.string().nullable(),
});

/** Identifies the whole documents that a value holds, so that the cache can keep their copies equal. */
export type DocumentOrigin = z.infer<typeof documentOriginSchema>;

/** Returns undefined unless `schema` is in `SCHEMA_BY_COLLECTION_ID`. */
export function findDocumentOrigin(
  schema: z.ZodType,
  documentId: string | null = null,
): DocumentOrigin | undefined {
  const collectionId = Object.keys(SCHEMA_BY_COLLECTION_ID).find(
    id => SCHEMA_BY_COLLECTION_ID[id] === schema,
  );
  return collectionId === undefined ? undefined : { collectionId, documentId };
}

/** Resolves to null for an absent or denied document, and to undefined for an invalid one. */
export async function fetchDocument(
  { firestore }: FirebaseClients,
  collectionId: string,
  documentId: string,
  onParseError: ParseErrorHandler,
): Promise<ListItem | null | undefined> {
  const schema = SCHEMA_BY_COLLECTION_ID[collectionId];
  try {
    const snapshot = await awaitResponse(
      getDocFromServer(doc(firestore, collectionId, documentId)),
    );
    return snapshot.exists()
      ? parseSnapshot(schema, snapshot, onParseError)
      : null;
  } catch (error) {
    if (isRefusal(error, 'permission-denied')) {
      return null;
    }
    throw error;
  }
}
