import { FieldValue } from 'firebase-admin/firestore';
import type * as z from 'zod';
import {
  complaintSchema,
  type Complaint,
} from '../../../domain/complaints/complaint';
import { RefusalError } from '../../../domain/refusal';
import { getComplaintReference } from '../complaints/complaintAccess';
import { addQueueDueDateTask } from '../complaintTasks/complaintTask';
import type { AtomicWriter } from '../database/documents';
import type { ServerContext } from '../runtime/context';

/** Only the fields that decide membership, so that a malformed complaint does not block its group. */
export const groupMemberSchema = complaintSchema.pick({
  id: true,
  userId: true,
  departmentId: true,
  status: true,
  isUrgent: true,
  escalatedAt: true,
  ownerEscalatedAt: true,
  assigneeId: true,
  primaryComplaintId: true,
  duplicateCount: true,
  groupUpdateCount: true,
  appliedGroupUpdateCount: true,
});

export type GroupMember = z.infer<typeof groupMemberSchema>;

export function requireUnlinked({ id, primaryComplaintId }: GroupMember): void {
  if (primaryComplaintId !== null) {
    throw new RefusalError(
      'complaint-already-linked',
      `complaintId=${id} has primaryComplaintId=${primaryComplaintId}`,
    );
  }
}

/** The duplicates apply only the group's later updates. Returns the changed primary. */
export function addDuplicates(
  context: ServerContext,
  writer: AtomicWriter,
  primary: Complaint,
  duplicates: GroupMember[],
): Complaint {
  for (const duplicate of duplicates) {
    writer.update(getComplaintReference(context, duplicate.id), {
      primaryComplaintId: primary.id,
      duplicateCount: 0,
      assigneeId: null,
      appliedGroupUpdateCount: primary.groupUpdateCount,
      modifiedAt: context.now,
    });
    if (duplicate.duplicateCount > 0) {
      addQueueDueDateTask(context, writer, duplicate.id);
    }
  }
  const fields = {
    primaryComplaintId: null,
    duplicateCount: primary.duplicateCount + duplicates.length,
    modifiedAt: context.now,
  };
  writer.update(getComplaintReference(context, primary.id), fields);
  addQueueDueDateTask(context, writer, primary.id);
  return { ...primary, ...fields };
}

export function decrementDuplicateCount(
  context: ServerContext,
  writer: AtomicWriter,
  primaryComplaintId: string,
  removedCount: number,
): void {
  writer.update(getComplaintReference(context, primaryComplaintId), {
    duplicateCount: FieldValue.increment(-removedCount),
  });
  addQueueDueDateTask(context, writer, primaryComplaintId);
}

/** Resolves to the first escalation by an owner in the group, except `excludedId`'s, or to null. */
async function findFirstEscalationTime(
  context: ServerContext,
  primaryComplaintId: string,
  excludedId: string,
): Promise<Date | null> {
  const [primary, duplicates] = await Promise.all([
    getComplaintReference(context, primaryComplaintId).get(),
    context.firestore
      .collection('complaints')
      .where('primaryComplaintId', '==', primaryComplaintId)
      .select('ownerEscalatedAt')
      .get(),
  ]);
  const timesMs = [primary, ...duplicates.docs]
    .filter(({ id }) => id !== excludedId)
    .flatMap(snapshot => snapshot.get('ownerEscalatedAt')?.toMillis() ?? []);
  return timesMs.length > 0 ? new Date(Math.min(...timesMs)) : null;
}

/** Does nothing unless the complaint is a duplicate. Neither it nor its primary keeps the other's escalation mark. */
export async function removeFromGroup(
  context: ServerContext,
  writer: AtomicWriter,
  { id, primaryComplaintId, ownerEscalatedAt }: GroupMember,
): Promise<void> {
  if (primaryComplaintId === null) {
    return;
  }
  writer.update(getComplaintReference(context, id), {
    primaryComplaintId: null,
    escalatedAt: ownerEscalatedAt,
    modifiedAt: context.now,
  });
  decrementDuplicateCount(context, writer, primaryComplaintId, 1);
  if (ownerEscalatedAt !== null) {
    writer.update(getComplaintReference(context, primaryComplaintId), {
      escalatedAt: await findFirstEscalationTime(
        context,
        primaryComplaintId,
        id,
      ),
    });
  }
}
