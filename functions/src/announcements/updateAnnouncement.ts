import type { Transaction } from 'firebase-admin/firestore';
import { announcementSchema } from '../../../domain/announcements/announcement';
import type { updateAnnouncementContract } from '../../../domain/announcements/contracts';
import type { CallableInput } from '../../../domain/callableContract';
import type { Attachment } from '../../../domain/media/attachment';
import { addAuditEntry } from '../audit/addAuditEntry';
import { hasChangedFields } from '../database/changedFields';
import { parseDocument } from '../database/documents';
import { retryOnWriteConflict } from '../database/optimisticWrites';
import {
  omitPrecondition,
  requireExpectedRevision,
} from '../database/revisions';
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
  input: Input,
): Promise<Attachment[]> {
  const { caller, now } = context;
  const { announcementId, ...content } = omitPrecondition(input);
  const reference = getAnnouncementReference(context, announcementId);
  const snapshot = await transaction.get(reference);
  const nextRevision = requireExpectedRevision(snapshot, input);
  const announcement = parseDocument(announcementSchema, snapshot);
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

  const fields = { ...content, departmentId, attachments };
  if (!hasChangedFields(snapshot, fields)) {
    return [];
  }
  transaction.update(reference, { ...fields, ...nextRevision, updatedAt: now });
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
