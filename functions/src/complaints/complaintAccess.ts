import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import {
  complaintSchema,
  type Complaint,
} from '../../../domain/complaints/complaint';
import { isOpenComplaintStatus } from '../../../domain/complaints/complaintStatus';
import { getComplaintActor } from '../../../domain/complaints/transitions';
import { RefusalError } from '../../../domain/refusal';
import type { User } from '../../../domain/users/user';
import { parseDocument } from '../database/documents';
import type { ServerContext } from '../runtime/context';

export function getComplaintReference(
  { firestore }: Pick<ServerContext, 'firestore'>,
  complaintId: string,
): DocumentReference {
  return firestore.doc(`complaints/${complaintId}`);
}

export function getPublicComplaintReference(
  { firestore }: Pick<ServerContext, 'firestore'>,
  complaintId: string,
): DocumentReference {
  return firestore.doc(`publicComplaints/${complaintId}`);
}

export async function readComplaint(
  context: ServerContext,
  transaction: Transaction,
  complaintId: string,
): Promise<Complaint> {
  return parseDocument(
    complaintSchema,
    await transaction.get(getComplaintReference(context, complaintId)),
  );
}

export function requireComplaintActor(
  complaint: Complaint,
  caller: User,
): 'owner' | 'officer' {
  const actor = getComplaintActor(complaint, caller);
  if (!actor) {
    throw new RefusalError(
      'permission-denied',
      `uid=${caller.id} cannot act on complaintId=${complaint.id}`,
    );
  }
  return actor;
}

export function requireOpenComplaint({ id, status }: Complaint): void {
  if (!isOpenComplaintStatus(status)) {
    throw new RefusalError(
      'complaint-not-open',
      `complaintId=${id} has status=${status}`,
    );
  }
}

export function requireComplaintStaff(
  complaint: Complaint,
  caller: User,
): void {
  if (
    caller.role !== 'admin' &&
    getComplaintActor(complaint, caller) !== 'officer'
  ) {
    throw new RefusalError(
      'permission-denied',
      `uid=${caller.id} is not staff for complaintId=${complaint.id}`,
    );
  }
}
