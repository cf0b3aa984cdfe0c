import { releaseAssignments } from '../assignments/releaseAssignments';
import { parseDocument } from '../database/documents';
import { processEachDocument } from '../database/processQueryInPages';
import { recountDueDates } from '../deadlines/recountDueDates';
import type { ServerContext } from '../runtime/context';
import { complaintTaskSchema, type ComplaintTask } from './complaintTask';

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

/** Completes the tasks whose trigger ran out of retries. */
export function resumeComplaintTasks(context: ServerContext): Promise<void> {
  return processEachDocument(
    context.firestore.collection('complaintTasks'),
    snapshot =>
      runComplaintTask(context, parseDocument(complaintTaskSchema, snapshot)),
  );
}
