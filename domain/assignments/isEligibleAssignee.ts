import type { Complaint } from '../complaints/complaint';
import { getDisclosedOwnerId } from '../telephone/getDisclosedOwnerId';
import type { User } from '../users/user';

/** An undisclosed owner is eligible, but can only change the assignee: `getComplaintActor` denies them the rest. */
export function isEligibleAssignee(
  complaint: Complaint,
  user: User | null,
): boolean {
  return (
    user?.role === 'officer' &&
    !user.suspended &&
    user.departmentId === complaint.departmentId &&
    user.id !== getDisclosedOwnerId(complaint)
  );
}
