import type { CallableInput } from '../../../domain/callableContract';
import type { makeComplaintPrivateContract } from '../../../domain/complaints/contracts';
import type { CallerContext } from '../runtime/context';
import { readComplaint, requireComplaintActor } from './complaintAccess';
import { saveComplaint } from './complaintWrites';

export async function makeComplaintPrivate(
  context: CallerContext,
  { complaintId }: CallableInput<typeof makeComplaintPrivateContract>,
): Promise<void> {
  await context.firestore.runTransaction(async transaction => {
    const complaint = await readComplaint(context, transaction, complaintId);
    // The contract admits only citizens, so the actor is the owner.
    requireComplaintActor(complaint, context.caller);
    saveComplaint(context, transaction, {
      ...complaint,
      isPublic: false,
      updatedAt: context.now,
    });
  });
}
