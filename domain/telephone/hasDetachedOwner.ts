import type { Complaint } from '../complaints/complaint';

/** A complaint that was filed without a number, or whose owner deleted their account, has no `displayName`. */
export function hasDetachedOwner({
  channel,
  userId,
  displayName,
}: Complaint): boolean {
  return channel === 'staff' && userId === null && displayName !== null;
}
