import type { DocumentReference, WriteBatch } from 'firebase-admin/firestore';
import type { Complaint } from '../../../domain/complaints/complaint';
import { isOpenComplaintStatus } from '../../../domain/complaints/complaintStatus';
import { upsertFields } from '../database/changedFields';
import type { AtomicWriter } from '../database/documents';
import type { ServerContext } from '../runtime/context';

/** The commit in which a public complaint stops being open creates this document, and a reopening deletes it. */
function getOutcomeMarkerReference(
  { firestore }: ServerContext,
  complaintId: string,
): DocumentReference {
  return firestore.doc(`outcomeMarkers/${complaintId}`);
}

export function writeOutcomeMarker(
  context: ServerContext,
  writer: AtomicWriter,
  previous: Complaint,
  { id, status, isPublic }: Complaint,
): void {
  const isOpen = isOpenComplaintStatus(status);
  if (!isPublic || isOpen === isOpenComplaintStatus(previous.status)) {
    return;
  }
  const reference = getOutcomeMarkerReference(context, id);
  if (isOpen) {
    writer.delete(reference);
  } else {
    upsertFields(writer, reference, { id });
  }
}

/**
 * Fails the commit with a write conflict if the complaint has stopped being open. A precondition
 * on the complaint itself would also fail after each concurrent change of `supportCount`.
 */
export function requireNoOutcome(
  context: ServerContext,
  batch: WriteBatch,
  complaintId: string,
): void {
  batch.delete(getOutcomeMarkerReference(context, complaintId), {
    exists: false,
  });
}
