import type { Transaction } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { announcementSchema } from '../../../domain/announcements/announcement';
import type { updateAnnouncementContract } from '../../../domain/announcements/contracts';
import type { CallableInput } from '../../../domain/callableContract';
import type { Attachment } from '../../../domain/media/attachment';
import { addAuditEntry } from '../audit/addAuditEntry';
import { describeAnnouncementTarget } from '../audit/auditTargets';
import { listFieldChanges } from '../audit/listFieldChanges';
import { deriveDocumentId, parseDocument } from '../database/documents';
import { retryOnWriteConflict } from '../database/optimisticWrites';
import {
  omitPrecondition,
  requireExpectedRevision,
} from '../database/revisions';
import { deleteAttachmentObjects } from '../media/attachments';
import { reconcileAttachments } from '../media/reconcileAttachments';
import type { CallerContext } from '../runtime/context';
import {
  deriveAnnouncementId,
  getAnnouncementReference,
  requireAnnouncementAccess,
} from './announcementAccess';
import {
  requireActivePublisher,
  resolveDepartmentId,
} from './announcementDepartment';
import { addNoticeCorrection } from './correctNoticeNotifications';
import { addNoticeFanOut, getFanOutReference } from './noticeFanOut';
import { computeNoticeInterval, resolveNoticeScope } from './noticeFields';
import { getNoticeTitle } from './notifyDistrictFollowers';

type Input = CallableInput<typeof updateAnnouncementContract>;

/** True if `editId` is the `requestId` that published `announcementId`. */
function isFromPublishingForm(
  context: CallerContext,
  { announcementId, editId }: Input,
): boolean {
  return deriveAnnouncementId(context, editId ?? '') === announcementId;
}

/** A retry has the same `editId` and leaves `updatedAt` unchanged, so it adds no second fan-out. */
async function addFanOutIfAbsent(
  context: CallerContext,
  transaction: Transaction,
  { announcementId, editId }: Input,
  updatedAt: Date,
): Promise<void> {
  const id = deriveDocumentId(
    announcementId,
    editId ?? '',
    updatedAt.toISOString(),
  );
  const snapshot = await transaction.get(getFanOutReference(context, id));
  if (!snapshot.exists) {
    addNoticeFanOut(context, transaction, {
      id,
      announcementId,
      kind: 'service_notice_updated',
    });
  }
}

/** Resolves to the attachments that the update removes. */
async function writeAnnouncementUpdate(
  context: CallerContext,
  transaction: Transaction,
  input: Input,
): Promise<Attachment[]> {
  const { caller, now } = context;
  const { announcementId, shouldNotifyAgain, ...content } =
    omitPrecondition(input);
  const reference = getAnnouncementReference(context, announcementId);
  const snapshot = await transaction.get(reference);
  const nextRevision = requireExpectedRevision(snapshot, input);
  const announcement = parseDocument(announcementSchema, snapshot);
  requireAnnouncementAccess(caller, announcement);
  const departmentId = resolveDepartmentId(caller, content.departmentId);
  if (departmentId !== announcement.departmentId) {
    await requireActivePublisher(context, transaction, departmentId);
  }
  const scope = await resolveNoticeScope(context, content, announcement);
  const { attachments, removedAttachments } = await reconcileAttachments(
    context,
    announcement.attachments,
    content.attachments,
    { ownerType: 'announcement', ownerId: announcementId },
  );

  const fields = { ...content, ...scope, departmentId, attachments };
  const hasChanges = !isDeepStrictEqual(
    { ...announcement, ...fields },
    announcement,
  );
  const updatedAt = hasChanges ? now : announcement.updatedAt;
  const isAlreadyNotified = !hasChanges && isFromPublishingForm(context, input);
  if (shouldNotifyAgain && content.type === 'service' && !isAlreadyNotified) {
    await addFanOutIfAbsent(context, transaction, input, updatedAt);
  }
  if (!hasChanges) {
    return [];
  }
  transaction.update(reference, {
    ...fields,
    ...(await computeNoticeInterval(context, scope.period)),
    ...nextRevision,
    updatedAt,
  });
  if (
    !isDeepStrictEqual(
      getNoticeTitle({ ...announcement, ...fields }),
      getNoticeTitle(announcement),
    )
  ) {
    addNoticeCorrection(context, transaction, announcementId);
  }
  addAuditEntry(context, transaction, {
    action: 'updated',
    ...describeAnnouncementTarget({ ...announcement, ...fields }),
    changes: listFieldChanges(announcement, fields),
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
