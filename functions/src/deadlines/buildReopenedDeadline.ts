import type { Complaint } from '../../../domain/complaints/complaint';
import { getOriginalDueAt } from '../../../domain/complaints/dueDate';
import type { ServerContext } from '../runtime/context';
import { computeDeadline } from './computeDeadline';
import { loadResolutionTarget } from './loadResolutionTarget';
import { loadOfficeCalendar } from './officeCalendar';

/** Restarts the whole target at `context.now`. */
export async function buildReopenedDeadline(
  context: ServerContext,
  complaint: Complaint,
): Promise<Partial<Complaint>> {
  const [target, calendar] = await Promise.all([
    loadResolutionTarget(context, complaint),
    loadOfficeCalendar(context, complaint.departmentId, context.now),
  ]);
  return {
    ...computeDeadline(context.now, target, calendar),
    originalDueAt: getOriginalDueAt(complaint),
  };
}
