import type { CallableInput } from '../../../domain/callableContract';
import type { setComplaintHiddenContract } from '../../../domain/moderation/contracts';
import { isModerationChange } from '../../../domain/moderation/moderationState';
import { addAuditEntry } from '../audit/addAuditEntry';
import { buildUnpublishingEvent } from '../complaints/buildUnpublishingEvent';
import { changeComplaint } from '../complaints/changeComplaint';
import { readComplaint } from '../complaints/complaintAccess';
import type { CallerContext } from '../runtime/context';
import { addCaseAction, findCase } from './caseDocuments';

export async function setComplaintHidden(
  context: CallerContext,
  {
    complaintId,
    hidden,
    moderationReason,
  }: CallableInput<typeof setComplaintHiddenContract>,
): Promise<void> {
  await context.firestore.runTransaction(async transaction => {
    const [complaint, moderationCase] = await Promise.all([
      readComplaint(context, transaction, complaintId),
      findCase(context, transaction, complaintId),
    ]);
    if (!isModerationChange(complaint, { hidden, moderationReason })) {
      return;
    }
    await changeComplaint(context, transaction, complaint, {
      author: context.caller,
      fields: { hidden, moderationReason: hidden ? moderationReason : null },
      event: hidden ? buildUnpublishingEvent(complaint) : undefined,
      ownerNotificationKind: hidden ? 'complaint_hidden' : undefined,
    });
    addCaseAction(context, transaction, moderationCase, {
      kind: hidden ? 'hidden' : 'restored',
      reason: hidden ? moderationReason : null,
    });
    addAuditEntry(context, transaction, {
      action: hidden ? 'hidden' : 'restored',
      targetType: 'complaint',
      targetId: complaintId,
      details: {
        refNo: complaint.refNo,
        moderationReason: hidden
          ? moderationReason
          : complaint.moderationReason,
      },
    });
  });
}
