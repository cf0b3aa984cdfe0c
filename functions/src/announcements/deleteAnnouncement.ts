import { announcementSchema } from '../../../domain/announcements/announcement';
import type { deleteAnnouncementContract } from '../../../domain/announcements/contracts';
import type { CallableInput } from '../../../domain/callableContract';
import { addAuditEntry } from '../audit/addAuditEntry';
import { describeAnnouncementTarget } from '../audit/auditTargets';
import {
  parseOptionalDocument,
  type AtomicWriter,
} from '../database/documents';
import { deleteAttachmentObjects } from '../media/attachments';
import { recordContentRemoval } from '../restore/contentRemoval';
import type { CallerContext, ServerContext } from '../runtime/context';
import {
  getAnnouncementReference,
  requireAnnouncementAccess,
} from './announcementAccess';
import { addNoticeCorrection } from './correctNoticeNotifications';

export function addAnnouncementDeletion(
  context: Pick<ServerContext, 'firestore'>,
  writer: AtomicWriter,
  announcementId: string,
): void {
  writer.delete(getAnnouncementReference(context, announcementId));
  // Any announcement can have been a service notice before an edit.
  addNoticeCorrection(context, writer, announcementId);
  recordContentRemoval(context, writer, {
    kind: 'announcement_deleted',
    targetId: announcementId,
  });
}

export async function deleteAnnouncement(
  context: CallerContext,
  { announcementId }: CallableInput<typeof deleteAnnouncementContract>,
): Promise<void> {
  const { firestore, caller } = context;
  const reference = getAnnouncementReference(context, announcementId);
  const attachments = await firestore.runTransaction(async transaction => {
    const announcement = parseOptionalDocument(
      announcementSchema,
      await transaction.get(reference),
    );
    // A retry after a lost response must succeed.
    if (!announcement) {
      return [];
    }
    requireAnnouncementAccess(caller, announcement);
    addAnnouncementDeletion(context, transaction, announcementId);
    addAuditEntry(context, transaction, {
      action: 'deleted',
      ...describeAnnouncementTarget(announcement),
      details: { departmentId: announcement.departmentId },
    });
    return announcement.attachments;
  });
  await deleteAttachmentObjects(context, attachments);
}
