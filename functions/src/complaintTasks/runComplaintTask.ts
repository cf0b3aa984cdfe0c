import { releaseAssignments } from '../assignments/releaseAssignments';
import { recountDueDates } from '../deadlines/recountDueDates';
import type { ServerContext } from '../runtime/context';
import type { ComplaintTask } from './complaintTask';

/** Safe to run twice. */
export async function runComplaintTask(
  context: ServerContext,
  { id, operation }: ComplaintTask,
): Promise<void> {
  if (operation.kind === 'release_assignments') {
    await releaseAssignments(context, operation.userId);
  } else {
    await recountDueDates(context, operation.fromLocalDate);
  }
  await context.firestore.doc(`complaintTasks/${id}`).delete();
}
