import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { Complaint } from '../../../domain/complaints/complaint';
import type { User } from '../../../domain/users/user';
import { requireComplaintStaff } from '../complaints/complaintAccess';

/** The author of the submission event can correct their mistake, even from another department. */
export function requireOwnerChangeAccess(
  complaint: Complaint,
  submissionSnapshot: DocumentSnapshot,
  caller: User,
): void {
  if (submissionSnapshot.get('authorId') !== caller.id) {
    requireComplaintStaff(complaint, caller);
  }
}
