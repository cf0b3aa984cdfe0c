import type { CallableInput } from '../../../domain/callableContract';
import type { makeComplaintPrivateContract } from '../../../domain/complaints/contracts';
import { RefusalError } from '../../../domain/refusal';
import type { CallerContext } from '../runtime/context';
import { buildUnpublishingEvent } from './buildUnpublishingEvent';
import { changeComplaint } from './changeComplaint';
import { readComplaint } from './complaintAccess';

export async function makeComplaintPrivate(
  context: CallerContext,
  { complaintId }: CallableInput<typeof makeComplaintPrivateContract>,
): Promise<void> {
  await context.firestore.runTransaction(async transaction => {
    const complaint = await readComplaint(context, transaction, complaintId);
    if (complaint.userId !== context.caller.id) {
      throw new RefusalError(
        'permission-denied',
        `uid=${context.caller.id} does not own complaintId=${complaintId}`,
      );
    }
    await changeComplaint(context, transaction, complaint, {
      // With `role=officer`, the timeline would attribute the owner's action to the department.
      author: { ...context.caller, role: 'citizen' },
      fields: { isPublic: false, updatedAt: context.now },
      event: buildUnpublishingEvent(complaint),
    });
  });
}
