import type * as z from 'zod';
import { complaintSchema } from '../../../domain/complaints/complaint';
import { OPEN_COMPLAINT_STATUSES } from '../../../domain/complaints/complaintStatus';
import { getComplaintReference } from '../complaints/complaintAccess';
import { processQueryInPages } from '../database/processQueryInPages';
import type { ServerContext } from '../runtime/context';

const overdueGroupSchema = complaintSchema.pick({
  id: true,
  departmentId: true,
  assigneeId: true,
  isUrgent: true,
  dueLocalDate: true,
});

/** A complaint and its duplicates, with the primary's fields and the earliest `dueLocalDate` among them. */
export type OverdueGroup = z.infer<typeof overdueGroupSchema>;

/** Resolves to the groups that have an overdue complaint, longest overdue first. An invalid one is logged and omitted. */
export async function listOverdueGroups(
  context: ServerContext,
): Promise<OverdueGroup[]> {
  const { firestore, logger, now } = context;
  const groupsByPrimaryId = new Map<string, OverdueGroup>();
  const overdueQuery = firestore
    .collection('complaints')
    .where('status', 'in', OPEN_COMPLAINT_STATUSES)
    .where('dueAt', '<=', now)
    .orderBy('dueAt');

  await processQueryInPages(overdueQuery, async snapshots => {
    for (const snapshot of snapshots) {
      const id: string = snapshot.get('primaryComplaintId') ?? snapshot.id;
      if (groupsByPrimaryId.has(id)) {
        continue;
      }
      const primary =
        id === snapshot.id
          ? snapshot
          : await getComplaintReference(context, id).get();
      const { data: group, error } = overdueGroupSchema.safeParse({
        ...primary.data(),
        dueLocalDate: snapshot.get('dueLocalDate'),
      });
      if (group) {
        groupsByPrimaryId.set(id, group);
      } else {
        logger.logError(error, { complaintId: snapshot.id });
      }
    }
  });
  return [...groupsByPrimaryId.values()];
}
