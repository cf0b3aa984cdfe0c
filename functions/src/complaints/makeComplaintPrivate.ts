import type { CallableInput } from '../../../domain/callableContract';
import type { makeComplaintPrivateContract } from '../../../domain/complaints/contracts';
import type { CallerContext } from '../runtime/context';
import { changeComplaint } from './changeComplaint';
import { readComplaint, requireComplaintActor } from './complaintAccess';

export async function makeComplaintPrivate(
  context: CallerContext,
  { complaintId }: CallableInput<typeof makeComplaintPrivateContract>,
): Promise<void> {
  await context.firestore.runTransaction(async transaction => {
    const complaint = await readComplaint(context, transaction, complaintId);
    // The contract admits only citizens, so the actor is the owner.
    requireComplaintActor(complaint, context.caller);
    await changeComplaint(context, transaction, complaint, {
      author: context.caller,
      fields: { isPublic: false, updatedAt: context.now },
    });
  });
}
