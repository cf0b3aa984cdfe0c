import * as z from 'zod';

export const COMPLAINT_STATUSES = [
  'submitted',
  'received',
  'in_progress',
  'resolved',
  'rejected',
  'closed',
  'withdrawn',
] as const;
export const complaintStatusSchema = z.enum(COMPLAINT_STATUSES);
export type ComplaintStatus = z.infer<typeof complaintStatusSchema>;

/** The statuses in which the department still has work to do. */
export const OPEN_COMPLAINT_STATUSES: readonly ComplaintStatus[] = [
  'submitted',
  'received',
  'in_progress',
];

export function isOpenComplaintStatus(status: ComplaintStatus): boolean {
  return OPEN_COMPLAINT_STATUSES.includes(status);
}
