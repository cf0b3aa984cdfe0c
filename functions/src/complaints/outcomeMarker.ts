import {
  FieldValue,
  type DocumentReference,
  type DocumentSnapshot,
  type WriteBatch,
} from 'firebase-admin/firestore';
import type { Complaint } from '../../../domain/complaints/complaint';
import { isOpenComplaintStatus } from '../../../domain/complaints/complaintStatus';
import { upsertFields } from '../database/changedFields';
import type { AtomicWriter } from '../database/documents';
import { requireUnchanged } from '../database/optimisticWrites';
import type { ServerContext } from '../runtime/context';

/** `outcomeMarkers/{complaintId}` changes whenever a public complaint stops being open. It can be absent. */
export function getOutcomeMarkerReference(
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
  if (
    isPublic &&
    isOpenComplaintStatus(previous.status) &&
    !isOpenComplaintStatus(status)
  ) {
    upsertFields(writer, getOutcomeMarkerReference(context, id), {
      id,
      outcomeCount: FieldValue.increment(1),
    });
  }
}

/**
 * Fails the commit if the complaint stopped being open after `markerSnapshot` was read. A precondition
 * on the complaint itself would also fail after each concurrent change of `supportCount`.
 */
export function requireNoNewOutcome(
  batch: WriteBatch,
  markerSnapshot: DocumentSnapshot,
): void {
  if (markerSnapshot.exists) {
    requireUnchanged(batch, markerSnapshot);
  } else {
    // `requireUnchanged` would create the document, and so fail concurrent supporters.
    batch.delete(markerSnapshot.ref, { exists: false });
  }
}
