import type { Announcement } from '../../../domain/announcements/announcement';
import type { publishAnnouncementContract } from '../../../domain/announcements/contracts';
import type {
  CallableInput,
  CallableResult,
} from '../../../domain/callableContract';
import { addAuditEntry } from '../audit/addAuditEntry';
import { getIdempotentReference } from '../database/getIdempotentReference';
import { retryOnWriteConflict } from '../database/optimisticWrites';
import { verifyAttachments } from '../media/attachments';
import type { CallerContext } from '../runtime/context';
import { getAnnouncementReference } from './announcementAccess';
import {
  requireActivePublisher,
  resolveDepartmentId,
} from './announcementDepartment';

type Input = CallableInput<typeof publishAnnouncementContract>;
type Result = CallableResult<typeof publishAnnouncementContract>;

async function createAnnouncementIfAbsent(
  context: CallerContext,
  announcementId: string,
  content: Omit<Input, 'requestId'>,
): Promise<void> {
  const { firestore, caller, now } = context;
  const snapshot = await getAnnouncementReference(
    context,
    announcementId,
  ).get();
  // Return before validating, so that a replayed requestId is never refused.
  if (snapshot.exists) {
    return;
  }

  const departmentId = resolveDepartmentId(caller, content.departmentId);
  const batch = firestore.batch();
  await requireActivePublisher(context, batch, departmentId);
  const announcement: Announcement = {
    ...content,
    id: announcementId,
    departmentId,
    attachments: await verifyAttachments(context, content.attachments, {
      ownerType: 'announcement',
      ownerId: announcementId,
    }),
    publishedAt: now,
    updatedAt: now,
  };
  batch.create(snapshot.ref, announcement);
  addAuditEntry(context, batch, {
    action: 'created',
    targetType: 'announcement',
    targetId: announcementId,
    details: { departmentId },
  });
  await batch.commit();
}

export async function publishAnnouncement(
  context: CallerContext,
  { requestId, ...content }: Input,
): Promise<Result> {
  const { id: announcementId } = getIdempotentReference(
    context.firestore.collection('announcements'),
    context.caller.id,
    requestId,
  );
  await retryOnWriteConflict(() =>
    createAnnouncementIfAbsent(context, announcementId, content),
  );
  return { announcementId };
}
