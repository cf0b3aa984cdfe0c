import type { Complaint } from '../../../domain/complaints/complaint';
import { isPubliclyVisible } from '../../../domain/complaints/publicComplaint';
import type { ComplaintChange } from './changeComplaint';

/** The event of making `complaint` private or hiding it, which notifies its supporters. Undefined if it is not public. */
export function buildUnpublishingEvent(
  complaint: Complaint,
): ComplaintChange['event'] {
  return isPubliclyVisible(complaint)
    ? { kind: 'unpublished', text: null }
    : undefined;
}
