import { isEligibleAssignee } from '../../../domain/assignments/isEligibleAssignee';
import { OPEN_COMPLAINT_STATUSES } from '../../../domain/complaints/complaintStatus';
import { changeComplaint } from '../complaints/changeComplaint';
import { readComplaint } from '../complaints/complaintAccess';
import { processEachDocument } from '../database/processQueryInPages';
import type { ServerContext } from '../runtime/context';
import { findActiveUser } from '../users/findActiveUser';

function releaseAssignment(
  context: ServerContext,
  complaintId: string,
  userId: string,
): Promise<void> {
  return context.firestore.runTransaction(async transaction => {
    const complaint = await readComplaint(context, transaction, complaintId);
    // Before this runs, a colleague can take the complaint, or an admin can restore the officer.
    if (
      complaint.assigneeId === userId &&
      !isEligibleAssignee(complaint, await findActiveUser(context, userId))
    ) {
      await changeComplaint(context, transaction, complaint, {
        author: null,
        fields: { assigneeId: null },
      });
    }
  });
}

/** Unassigns the complaints that `userId` can no longer act on. A resolved one is included, because it can be reopened. */
export function releaseAssignments(
  context: ServerContext,
  userId: string,
): Promise<void> {
  return processEachDocument(
    context.firestore
      .collection('complaints')
      .where('assigneeId', '==', userId)
      .where('status', 'in', [...OPEN_COMPLAINT_STATUSES, 'resolved']),
    snapshot => releaseAssignment(context, snapshot.id, userId),
  );
}
