import { isEligibleAssignee } from '../../../domain/assignments/isEligibleAssignee';
import type { Complaint } from '../../../domain/complaints/complaint';
import { isOpenComplaintStatus } from '../../../domain/complaints/complaintStatus';
import type { User } from '../../../domain/users/user';
import { notifyAssignee } from '../assignments/notifyAssignee';
import { changeComplaint } from '../complaints/changeComplaint';
import type { AtomicWriter } from '../database/documents';
import type { ServerContext } from '../runtime/context';
import { buildUrgencyFields } from '../urgency/buildUrgencyFields';
import { findActiveUser } from '../users/findActiveUser';

export type QueueFields = Pick<
  Complaint,
  'isUrgent' | 'escalatedAt' | 'assigneeId'
>;

/** Resolves to the first assignee of `sources` who is eligible for `primary`, or to null. */
async function findInheritedAssignee(
  context: ServerContext,
  primary: Complaint,
  sources: QueueFields[],
): Promise<User | null> {
  const assigneeIds = new Set(sources.map(({ assigneeId }) => assigneeId));
  const assignees = await Promise.all(
    [...assigneeIds].map(assigneeId => findActiveUser(context, assigneeId)),
  );
  return assignees.find(user => isEligibleAssignee(primary, user)) ?? null;
}

/**
 * The queue shows only `primary`, so it inherits the marks and the assignee that it lacks from
 * `sources`, with the events, due date and alerts of a direct change. `author` is null for a trigger.
 */
export async function inheritQueueFields(
  context: ServerContext,
  writer: AtomicWriter,
  primary: Complaint,
  sources: QueueFields[],
  author: User | null,
): Promise<void> {
  const members = [primary, ...sources];
  const isUrgent = members.some(member => member.isUrgent);
  const [urgencyFields, assignee] = await Promise.all([
    isOpenComplaintStatus(primary.status)
      ? buildUrgencyFields(context, primary, isUrgent)
      : { isUrgent },
    primary.assigneeId === null
      ? findInheritedAssignee(context, primary, sources)
      : null,
  ]);
  await changeComplaint(context, writer, primary, {
    author,
    fields: {
      ...urgencyFields,
      ...(assignee && { assigneeId: assignee.id }),
      escalatedAt:
        members.find(member => member.escalatedAt)?.escalatedAt ?? null,
    },
  });
  if (assignee && assignee.id !== author?.id) {
    notifyAssignee(context, writer, primary, assignee);
  }
}
