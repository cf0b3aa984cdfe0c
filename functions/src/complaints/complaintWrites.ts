import type { DocumentReference } from 'firebase-admin/firestore';
import type { Complaint } from '../../../domain/complaints/complaint';
import type { ComplaintEvent } from '../../../domain/complaints/complaintEvent';
import {
  buildPublicComplaint,
  isPubliclyVisible,
} from '../../../domain/complaints/publicComplaint';
import type { AtomicWriter } from '../database/documents';
import type { ServerContext } from '../runtime/context';

type NewComplaintEvent = Pick<
  ComplaintEvent,
  'kind' | 'authorId' | 'authorRole'
> &
  Partial<
    Pick<
      ComplaintEvent,
      'id' | 'fromStatus' | 'toStatus' | 'toDepartmentId' | 'text'
    >
  >;

export function getComplaintReference(
  { firestore }: ServerContext,
  complaintId: string,
): DocumentReference {
  return firestore.doc(`complaints/${complaintId}`);
}

/** Writes the whole complaint and its public projection. `complaint` is new, or was read in the same transaction. */
export function saveComplaint(
  context: ServerContext,
  writer: AtomicWriter,
  complaint: Complaint,
): void {
  writer.set(getComplaintReference(context, complaint.id), complaint);
  const projectionReference = context.firestore.doc(
    `publicComplaints/${complaint.id}`,
  );
  if (isPubliclyVisible(complaint)) {
    writer.set(projectionReference, buildPublicComplaint(complaint));
  } else {
    writer.delete(projectionReference);
  }
}

export function addComplaintEvent(
  context: ServerContext,
  writer: AtomicWriter,
  complaint: Complaint,
  newEvent: NewComplaintEvent,
): void {
  const events = getComplaintReference(context, complaint.id).collection(
    'events',
  );
  const event: ComplaintEvent = {
    id: events.doc().id,
    complaintId: complaint.id,
    departmentId: complaint.departmentId,
    fromStatus: null,
    toStatus: null,
    toDepartmentId: null,
    text: null,
    createdAt: context.now,
    ...newEvent,
  };
  writer.create(events.doc(event.id), event);
}
