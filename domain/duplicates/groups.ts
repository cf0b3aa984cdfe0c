import type { Complaint } from '../complaints/complaint';
import { isOpenComplaintStatus } from '../complaints/complaintStatus';
import { getComplaintActor } from '../complaints/transitions';
import type { User } from '../users/user';

export function canLinkComplaint(complaint: Complaint, user: User): boolean {
  return (
    getComplaintActor(complaint, user) === 'officer' &&
    isOpenComplaintStatus(complaint.status) &&
    complaint.primaryComplaintId === null
  );
}

/** Returns the first complaint with the most duplicates, so that a new report joins an existing group. */
export function selectPrimary(complaints: Complaint[]): Complaint {
  return complaints.reduce((primary, complaint) =>
    complaint.duplicateCount > primary.duplicateCount ? complaint : primary,
  );
}

export function countDuplicates(complaints: Complaint[]): number {
  return complaints.reduce(
    (sum, { duplicateCount }) => sum + duplicateCount,
    0,
  );
}
