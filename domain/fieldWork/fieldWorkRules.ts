import type { Complaint } from '../complaints/complaint';

/** The furthest that a revised due date can be from today. */
export const MAX_REVISED_DUE_DAY_COUNT = 365;

/** The owner's consent ends when the complaint is closed or withdrawn. */
export function canCallOwner({
  isCallAllowed,
  userId,
  status,
}: Complaint): boolean {
  return (
    isCallAllowed &&
    userId !== null &&
    status !== 'closed' &&
    status !== 'withdrawn'
  );
}
