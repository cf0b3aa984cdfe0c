import type { Transaction } from 'firebase-admin/firestore';
import { announcementSchema } from '../../../domain/announcements/announcement';
import type { updateAnnouncementContract } from '../../../domain/announcements/contracts';
import type { CallableInput } from '../../../domain/callableContract';
import type { Attachment } from '../../../domain/media/attachment';
import { addAuditEntry } from '../audit/addAuditEntry';
import { parseDocument } from '../database/documents';
import { retryOnWriteConflict } from '../database/optimisticWrites';
import { deleteAttachmentObjects } from '../media/attachments';
import { reconcileAttachments } from '../media/reconcileAttachments';
import type { CallerContext } from '../runtime/context';
import {
  getAnnouncementReference,
  requireAnnouncementAccess,
} from './announcementAccess';
import {
  requireActivePublisher,
  resolveDepartmentId,
} from './announcementDepartment';

type Input = CallableInput<typeof updateAnnouncementContract>;

/** Resolves to the attachments that the update removes. */
async function writeAnnouncementUpdate(
  context: CallerContext,
  transaction: Transaction,
  { announcementId, ...content }: Input,
): Promise<Attachment[]> {
  const { caller, now } = context;
  const reference = getAnnouncementReference(context, announcementId);
  const announcement = parseDocument(
    announcementSchema,
    await transaction.get(reference),
  );
  requireAnnouncementAccess(caller, announcement);
  const departmentId = resolveDepartmentId(caller, content.departmentId);
  if (departmentId !== announcement.departmentId) {
    await requireActivePublisher(context, transaction, departmentId);
  }
  const { attachments, removedAttachments } = await reconcileAttachments(
    context,
    announcement.attachments,
    content.attachments,
    { ownerType: 'announcement', ownerId: announcementId },
  );

  transaction.update(reference, {
    ...content,
    departmentId,
    attachments,
    updatedAt: now,
  });
  addAuditEntry(context, transaction, {
    action: 'updated',
    targetType: 'announcement',
    targetId: announcementId,
    details: { departmentId },
  });
  return removedAttachments;
}

export async function updateAnnouncement(
  context: CallerContext,
  input: Input,
): Promise<void> {
  const removedAttachments = await retryOnWriteConflict(() =>
    context.firestore.runTransaction(transaction =>
      writeAnnouncementUpdate(context, transaction, input),
    ),
  );
  await deleteAttachmentObjects(context, removedAttachments);
}
