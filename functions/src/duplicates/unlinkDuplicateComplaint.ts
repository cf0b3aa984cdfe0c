import type { CallableInput } from '../../../domain/callableContract';
import type { unlinkDuplicateComplaintContract } from '../../../domain/duplicates/contracts';
import { addStaffEvent } from '../assignments/staffHistory';
import {
  readComplaint,
  requireComplaintActor,
} from '../complaints/complaintAccess';
import type { CallerContext } from '../runtime/context';
import { removeFromGroup } from './groupMembership';

export async function unlinkDuplicateComplaint(
  context: CallerContext,
  { complaintId }: CallableInput<typeof unlinkDuplicateComplaintContract>,
): Promise<void> {
  await context.firestore.runTransaction(async transaction => {
    const complaint = await readComplaint(context, transaction, complaintId);
    requireComplaintActor(complaint, context.caller);
    if (complaint.primaryComplaintId !== null) {
      await removeFromGroup(context, transaction, complaint);
      addStaffEvent(
        context,
        transaction,
        complaintId,
        { kind: 'unlinked', assigneeId: null },
        context.caller,
      );
    }
  });
}
