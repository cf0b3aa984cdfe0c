import type { DocumentReference } from 'firebase-admin/firestore';
import * as z from 'zod';
import { DAY_MS, dateTimeSchema } from '../../../domain/dateTime';
import type { AtomicWriter } from '../database/documents';
import type { ServerContext } from '../runtime/context';

const FAN_OUT_LIFETIME_MS = 30 * DAY_MS;

/** `noticeFanOuts/{id}`: the progress of one notification to a notice's followers. A TTL policy deletes it. */
export const noticeFanOutSchema = z.object({
  id: z.string(),
  announcementId: z.string(),
  kind: z.enum(['service_notice_published', 'service_notice_updated']),
  /** The cursor: followers are notified in the order of their uids. */
  lastUserId: z.string().nullable(),
  notifiedCount: z.number(),
  isComplete: z.boolean(),
  expiresAt: dateTimeSchema,
});

export type NoticeFanOut = z.infer<typeof noticeFanOutSchema>;

export function getFanOutReference(
  { firestore }: ServerContext,
  fanOutId: string,
): DocumentReference {
  return firestore.doc(`noticeFanOuts/${fanOutId}`);
}

/** The new document triggers `notifyDistrictFollowers`. */
export function addNoticeFanOut(
  context: ServerContext,
  writer: AtomicWriter,
  fields: Pick<NoticeFanOut, 'id' | 'announcementId' | 'kind'>,
): void {
  const fanOut: NoticeFanOut = {
    ...fields,
    lastUserId: null,
    notifiedCount: 0,
    isComplete: false,
    expiresAt: new Date(context.now.getTime() + FAN_OUT_LIFETIME_MS),
  };
  writer.create(getFanOutReference(context, fanOut.id), fanOut);
}
