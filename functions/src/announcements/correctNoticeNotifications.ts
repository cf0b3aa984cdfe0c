import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as z from 'zod';
import { announcementSchema } from '../../../domain/announcements/announcement';
import {
  parseOptionalDocument,
  type AtomicWriter,
} from '../database/documents';
import {
  requireUnchanged,
  retryOnWriteConflict,
} from '../database/optimisticWrites';
import { processQueryInPages } from '../database/processQueryInPages';
import type { ServerContext } from '../runtime/context';
import { getAnnouncementReference } from './announcementAccess';
import { getNoticeTitle } from './notifyDistrictFollowers';

/** `noticeCorrections/{id}`: the notice has a new title or is deleted. It exists until every inbox item has followed. */
export const noticeCorrectionSchema = z.object({
  id: z.string(),
  announcementId: z.string(),
});

type NoticeCorrection = z.infer<typeof noticeCorrectionSchema>;

/** The new document triggers `correctNoticeNotifications`. */
export function addNoticeCorrection(
  { firestore }: Pick<ServerContext, 'firestore'>,
  writer: AtomicWriter,
  announcementId: string,
): void {
  const reference = firestore.collection('noticeCorrections').doc();
  const correction: NoticeCorrection = { id: reference.id, announcementId };
  writer.create(reference, correction);
}

async function correctPage(
  context: ServerContext,
  announcementId: string,
  notifications: QueryDocumentSnapshot[],
): Promise<void> {
  const snapshot = await getAnnouncementReference(
    context,
    announcementId,
  ).get();
  const notice = parseOptionalDocument(announcementSchema, snapshot);
  const batch = context.firestore.batch();
  if (notice) {
    // Otherwise this run could overwrite the title from a later edit's run.
    requireUnchanged(batch, snapshot);
    const targetTitle = getNoticeTitle(notice);
    notifications.forEach(({ ref }) => batch.update(ref, { targetTitle }));
  } else {
    notifications.forEach(({ ref }) => batch.delete(ref));
  }
  await batch.commit();
}

/** Gives a notice's inbox items its current title, or deletes them if it is deleted. Safe to run twice. */
export async function correctNoticeNotifications(
  context: ServerContext,
  { id, announcementId }: NoticeCorrection,
): Promise<void> {
  const { firestore } = context;
  await processQueryInPages(
    firestore
      .collection('notifications')
      .where('targetId', '==', announcementId),
    notifications =>
      retryOnWriteConflict(() =>
        correctPage(context, announcementId, notifications),
      ),
  );
  await firestore.doc(`noticeCorrections/${id}`).delete();
}
