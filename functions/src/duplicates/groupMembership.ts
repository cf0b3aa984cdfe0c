import { FieldValue } from 'firebase-admin/firestore';
import type * as z from 'zod';
import {
  complaintSchema,
  type Complaint,
} from '../../../domain/complaints/complaint';
import { RefusalError } from '../../../domain/refusal';
import { getComplaintReference } from '../complaints/complaintAccess';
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
    });
  }
  const fields = {
    primaryComplaintId: null,
    duplicateCount: primary.duplicateCount + duplicates.length,
  };
  writer.update(getComplaintReference(context, primary.id), fields);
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
}

/** Does nothing unless `complaint` is a duplicate. */
export function removeFromGroup(
  context: ServerContext,
  writer: AtomicWriter,
  { id, primaryComplaintId }: GroupMember,
): void {
  if (primaryComplaintId !== null) {
    writer.update(getComplaintReference(context, id), {
      primaryComplaintId: null,
    });
    decrementDuplicateCount(context, writer, primaryComplaintId, 1);
  }
}
