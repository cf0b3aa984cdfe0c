import * as z from 'zod';
import type { ComplaintStatus } from '../../../domain/complaints/complaintStatus';
import { RefusalError } from '../../../domain/refusal';
import { getOpen311Status } from './requestFilter';

const UPDATE_STATUSES = [
  'open',
  'received',
  'investigating',
  'planned',
  'action_scheduled',
  'in_progress',
  'resolved',
  'fixed',
  'closed',
  'rejected',
  'no_further_action',
  'not_councils_responsibility',
] as const;

type UpdateStatus = (typeof UPDATE_STATUSES)[number];

/** Jiwar's own names and FixMyStreet's, in either case. */
export const updateStatusSchema = z
  .string()
  .transform(text => text.toLowerCase().replaceAll(' ', '_'))
  .pipe(z.enum(UPDATE_STATUSES));

const TARGET_STATUSES: Record<
  Exclude<UpdateStatus, 'open'>,
  ComplaintStatus
> = {
  received: 'received',
  investigating: 'received',
  planned: 'received',
  action_scheduled: 'received',
  in_progress: 'in_progress',
  resolved: 'resolved',
  fixed: 'resolved',
  // Only the owner or a job closes a complaint, so that the owner can still reopen it.
  closed: 'resolved',
  rejected: 'rejected',
  no_further_action: 'rejected',
  not_councils_responsibility: 'rejected',
};

/** Returns `currentStatus` if the update requests no transition. */
export function getTargetStatus(
  currentStatus: ComplaintStatus,
  updateStatus: UpdateStatus | undefined,
): ComplaintStatus {
  if (!updateStatus || updateStatus === getOpen311Status(currentStatus)) {
    return currentStatus;
  }
  if (updateStatus === 'open') {
    throw new RefusalError(
      'invalid-transition',
      `status=open cannot reopen a request with detailed_status=${currentStatus}`,
    );
  }
  const targetStatus = TARGET_STATUSES[updateStatus];
  const isResolutionConfirmed =
    targetStatus === 'resolved' && currentStatus === 'closed';
  return isResolutionConfirmed ? currentStatus : targetStatus;
}
