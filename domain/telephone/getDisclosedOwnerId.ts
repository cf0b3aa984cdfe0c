import type { Complaint } from '../complaints/complaint';

/**
 * Returns null for a complaint that staff filed. An outcome that other staff can observe must
 * use this instead of `userId`, or it would reveal whose account a typed number belongs to.
 */
export function getDisclosedOwnerId({
  channel,
  userId,
}: Complaint): string | null {
  return channel === 'staff' ? null : userId;
}
