import { releaseAssignments } from '../assignments/releaseAssignments';
import { notifyComplaintSupporters } from '../complaints/notifyComplaintSupporters';
import { recountDueDates } from '../deadlines/recountDueDates';
import { refreshQueueDueDate } from '../duplicates/refreshQueueDueDate';
import type { ServerContext } from '../runtime/context';
import type { ComplaintTask } from './complaintTask';

/** Safe to run twice. */
export async function runComplaintTask(
  context: ServerContext,
  { id, operation }: ComplaintTask,
): Promise<void> {
  switch (operation.kind) {
    case 'release_assignments':
      await releaseAssignments(context, operation.userId);
      break;
    case 'recount_due_dates':
      await recountDueDates(context, operation.fromLocalDate);
      break;
    case 'refresh_queue_due_date':
      await refreshQueueDueDate(context, operation.complaintId);
      break;
    case 'notify_supporters':
      await notifyComplaintSupporters(context, operation.update);
      break;
  }
  await context.firestore.doc(`complaintTasks/${id}`).delete();
}
