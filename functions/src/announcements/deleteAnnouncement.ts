import { announcementSchema } from '../../../domain/announcements/announcement';
import type { deleteAnnouncementContract } from '../../../domain/announcements/contracts';
import type { CallableInput } from '../../../domain/callableContract';
import { addAuditEntry } from '../audit/addAuditEntry';
import { describeAnnouncementTarget } from '../audit/auditTargets';
import { parseOptionalDocument } from '../database/documents';
import { deleteAttachmentObjects } from '../media/attachments';
import type { CallerContext } from '../runtime/context';
import {
  getAnnouncementReference,
  requireAnnouncementAccess,
} from './announcementAccess';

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
    transaction.delete(reference);
    addAuditEntry(context, transaction, {
      action: 'deleted',
      ...describeAnnouncementTarget(announcement),
      details: { departmentId: announcement.departmentId },
    });
    return announcement.attachments;
  });
  await deleteAttachmentObjects(context, attachments);
}
