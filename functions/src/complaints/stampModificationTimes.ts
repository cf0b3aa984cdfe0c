import { isDeepStrictEqual } from 'node:util';
import type { Complaint } from '../../../domain/complaints/complaint';
import {
  buildPublicComplaint,
  isPubliclyVisible,
  type PublicComplaint,
} from '../../../domain/complaints/publicComplaint';

/** A change of any other private field that an API key reads also changes `updatedAt`. */
const POLLED_PRIVATE_FIELDS = ['updatedAt', 'isUrgent', 'dueAt'] as const;

function findProjection(complaint: Complaint): PublicComplaint | null {
  return isPubliclyVisible(complaint) ? buildPublicComplaint(complaint) : null;
}

/** Returns `next` with the times by which Open311's `updated_after` finds the change. */
export function stampModificationTimes(
  previous: Complaint,
  next: Complaint,
  now: Date,
): Complaint {
  if (!isDeepStrictEqual(findProjection(previous), findProjection(next))) {
    return { ...next, modifiedAt: now, publicModifiedAt: now };
  }
  const hasPrivateChange = POLLED_PRIVATE_FIELDS.some(
    field => !isDeepStrictEqual(previous[field], next[field]),
  );
  return hasPrivateChange ? { ...next, modifiedAt: now } : next;
}
