import type { Transaction } from 'firebase-admin/firestore';
import { announcementSchema } from '../../../domain/announcements/announcement';
import { complaintSchema } from '../../../domain/complaints/complaint';
import {
  lostFoundPostSchema,
  type LostFoundPost,
} from '../../../domain/lostFound/lostFoundPost';
import { getAnnouncementReference } from '../announcements/announcementAccess';
import { addAnnouncementDeletion } from '../announcements/deleteAnnouncement';
import { getComplaintReference } from '../complaints/complaintAccess';
import { writePublicProjection } from '../complaints/complaintWrites';
import { updateChangedFields } from '../database/changedFields';
import { parseOptionalDocument } from '../database/documents';
import {
  closePostThreads,
  deletePost,
  getPostReference,
  updatePost,
} from '../lostFound/postDocuments';
import { writeThreadTitles } from '../lostFound/writeThreadTitles';
import { deleteAttachmentObjects } from '../media/attachments';
import type { ServerContext } from '../runtime/context';
import type { ContentRemoval, VisibilityFields } from './contentRemoval';

export type RestoreContext = Pick<
  ServerContext,
  'auth' | 'firestore' | 'mediaStorage' | 'now'
>;

/** Never publishes anything, because the backup can predate the correction that let an admin restore it. */
async function restrictComplaint(
  context: RestoreContext,
  transaction: Transaction,
  complaintId: string,
  fields: VisibilityFields,
): Promise<void> {
  const reference = getComplaintReference(context, complaintId);
  const complaint = parseOptionalDocument(
    complaintSchema,
    await transaction.get(reference),
  );
  if (!complaint) {
    return;
  }
  const restrictedComplaint = {
    ...complaint,
    isPublic: complaint.isPublic && fields.isPublic,
    hidden: complaint.hidden || fields.hidden,
    hiddenAttachmentIds: [
      ...new Set([
        ...complaint.hiddenAttachmentIds,
        ...fields.hiddenAttachmentIds,
      ]),
    ],
  };
  updateChangedFields(transaction, reference, complaint, restrictedComplaint);
  writePublicProjection(context, transaction, restrictedComplaint);
}

async function findPost(
  context: RestoreContext,
  transaction: Transaction,
  postId: string,
): Promise<LostFoundPost | null> {
  return parseOptionalDocument(
    lostFoundPostSchema,
    await transaction.get(getPostReference(context, postId)),
  );
}

/** Also hides a post that an admin has since restored, because its owner can have edited it in between. */
async function hideEarlierPostVersion(
  context: RestoreContext,
  transaction: Transaction,
  postId: string,
  hiddenAt: Date,
): Promise<void> {
  const post = await findPost(context, transaction, postId);
  if (post && (post.hidden || post.updatedAt < hiddenAt)) {
    await writeThreadTitles(context, transaction, { ...post, hidden: true });
    updatePost(context, transaction, post, { hidden: true });
  }
}

async function deleteRestoredPost(
  context: RestoreContext,
  transaction: Transaction,
  postId: string,
): Promise<void> {
  const post = await findPost(context, transaction, postId);
  await deleteAttachmentObjects(context, post?.attachments ?? []);
  await closePostThreads(context, transaction, postId);
  deletePost(context, transaction, postId);
}

async function deleteRestoredAnnouncement(
  context: RestoreContext,
  transaction: Transaction,
  announcementId: string,
): Promise<void> {
  const announcement = parseOptionalDocument(
    announcementSchema,
    await transaction.get(getAnnouncementReference(context, announcementId)),
  );
  if (announcement) {
    await deleteAttachmentObjects(context, announcement.attachments);
    addAnnouncementDeletion(context, transaction, announcementId);
  }
}

/** Notifies nobody, and ignores a target that the backup lacks. Safe to run twice. */
export function reapplyRemoval(
  context: RestoreContext,
  removal: ContentRemoval,
): Promise<void> {
  const { targetId } = removal;
  return context.firestore.runTransaction(transaction => {
    switch (removal.kind) {
      case 'complaint_restricted':
        return restrictComplaint(
          context,
          transaction,
          targetId,
          removal.fields,
        );
      case 'post_hidden':
        return hideEarlierPostVersion(
          context,
          transaction,
          targetId,
          removal.hiddenAt,
        );
      case 'post_deleted':
        return deleteRestoredPost(context, transaction, targetId);
      case 'announcement_deleted':
        return deleteRestoredAnnouncement(context, transaction, targetId);
    }
  });
}
