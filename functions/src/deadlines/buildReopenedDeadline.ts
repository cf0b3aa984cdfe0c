import type { Complaint } from '../../../domain/complaints/complaint';
import { getOriginalDueAt } from '../../../domain/complaints/dueDate';
import type { Read } from '../database/prefetch';
import type { ServerContext } from '../runtime/context';
import { getPublicSettingsReference } from '../settings/loadSettings';
import { computeDeadline } from './computeDeadline';
import { loadResolutionTarget } from './loadResolutionTarget';
import { buildClosedPeriodsQuery, loadOfficeCalendar } from './officeCalendar';

export function listReopenedDeadlineReads(
  context: ServerContext,
  { categoryId, departmentId }: Complaint,
): Read[] {
  return [
    context.firestore.doc(`categories/${categoryId}`),
    getPublicSettingsReference(context),
    buildClosedPeriodsQuery(context, departmentId, context.now),
  ];
}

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
