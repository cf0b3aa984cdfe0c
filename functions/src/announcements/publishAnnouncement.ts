import type { Announcement } from '../../../domain/announcements/announcement';
import type { publishAnnouncementContract } from '../../../domain/announcements/contracts';
import { getNoticePhase } from '../../../domain/announcements/serviceNotice';
import type {
  CallableInput,
  CallableResult,
} from '../../../domain/callableContract';
import { RefusalError } from '../../../domain/refusal';
import { addAuditEntry } from '../audit/addAuditEntry';
import { describeAnnouncementTarget } from '../audit/auditTargets';
import { retryOnWriteConflict } from '../database/optimisticWrites';
import { verifyAttachments } from '../media/attachments';
import type { CallerContext } from '../runtime/context';
import {
  deriveAnnouncementId,
  getAnnouncementReference,
} from './announcementAccess';
import {
  requireActivePublisher,
  resolveDepartmentId,
} from './announcementDepartment';
import { addNoticeFanOut } from './noticeFanOut';
import { computeNoticeInterval, resolveNoticeScope } from './noticeFields';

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
  const [scope] = await Promise.all([
    resolveNoticeScope(context, content),
    requireActivePublisher(context, batch, departmentId),
  ]);
  const interval = await computeNoticeInterval(context, scope.period);
  if (getNoticePhase(interval, now) === 'ended') {
    throw new RefusalError(
      'notice-period-ended',
      `endsAt=${interval.endsAt?.toISOString()} is not in the future`,
    );
  }
  const announcement: Announcement = {
    ...content,
    ...scope,
    ...interval,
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
  if (announcement.type === 'service') {
    addNoticeFanOut(context, batch, {
      id: announcementId,
      announcementId,
      kind: 'service_notice_published',
    });
  }
  addAuditEntry(context, batch, {
    action: 'created',
    ...describeAnnouncementTarget(announcement),
    details: { departmentId },
  });
  await batch.commit();
}

export async function publishAnnouncement(
  context: CallerContext,
  { requestId, ...content }: Input,
): Promise<Result> {
  const announcementId = deriveAnnouncementId(context, requestId);
  await retryOnWriteConflict(() =>
    createAnnouncementIfAbsent(context, announcementId, content),
  );
  return { announcementId };
}
