import type { DocumentReference } from 'firebase-admin/firestore';
import type {
  StaffEvent,
  StaffName,
} from '../../../domain/assignments/staffHistory';
import type { Complaint } from '../../../domain/complaints/complaint';
import type { User } from '../../../domain/users/user';
import { getComplaintReference } from '../complaints/complaintAccess';
import type { AtomicWriter } from '../database/documents';
import type { ServerContext } from '../runtime/context';

type StaffChange = Pick<StaffEvent, 'kind' | 'assigneeId'>;

export function writeStaffName(
  writer: AtomicWriter,
  complaintReference: DocumentReference,
  { id, displayName }: Pick<User, 'id' | 'displayName'>,
): void {
  const staffName: StaffName = { id, userId: id, displayName };
  writer.set(complaintReference.collection('staffNames').doc(id), staffName, {
    merge: true,
  });
}

function listStaffChanges(previous: Complaint, next: Complaint): StaffChange[] {
  const changes: StaffChange[] = [];
  if (next.assigneeId !== previous.assigneeId) {
    changes.push({
      kind: next.assigneeId ? 'assigned' : 'unassigned',
      assigneeId: next.assigneeId ?? previous.assigneeId,
    });
  }
  if (next.isUrgent !== previous.isUrgent) {
    changes.push({
      kind: next.isUrgent ? 'urgency_set' : 'urgency_cleared',
      assigneeId: null,
    });
  }
  return changes;
}

/** `author` is null for a job. */
export function addStaffEvent(
  context: ServerContext,
  writer: AtomicWriter,
  complaintId: string,
  change: StaffChange,
  author: User | null,
): void {
  const complaintReference = getComplaintReference(context, complaintId);
  const staffAuthor = author?.role === 'citizen' ? null : author;
  const reference = complaintReference.collection('staffEvents').doc();
  const event: StaffEvent = {
    ...change,
    id: reference.id,
    authorId: staffAuthor?.id ?? null,
    isAutomatic: staffAuthor === null,
    createdAt: context.now,
  };
  writer.create(reference, event);
  if (staffAuthor) {
    writeStaffName(writer, complaintReference, staffAuthor);
  }
}

/** Records each change of assignee or urgency from `previous` to `next`. */
export function addStaffEvents(
  context: ServerContext,
  writer: AtomicWriter,
  previous: Complaint,
  next: Complaint,
  author: User | null,
): void {
  for (const change of listStaffChanges(previous, next)) {
    addStaffEvent(context, writer, next.id, change, author);
  }
}
