import { where, type QueryConstraint } from 'firebase/firestore';
import {
  isOpenComplaintStatus,
  OPEN_COMPLAINT_STATUSES,
  type ComplaintStatus,
} from '../../domain/complaints/complaintStatus';
import type { PublicComplaint } from '../../domain/complaints/publicComplaint';
import { getEqualityConstraints } from './sources/getEqualityConstraints';
import { matchesFilters } from './sources/matchesFilters';

/** Null means that a filter is off. */
export interface PublicComplaintFilter {
  departmentId: string | null;
  districtId: string | null;
  status: ComplaintStatus | 'open' | null;
}

/** Without a district it equals the key of version 0.1.0, whose cached lists must open offline. */
export function getFilterKey({
  departmentId,
  status,
  districtId,
}: PublicComplaintFilter): string {
  const key = `${departmentId}/${status}`;
  return districtId === null ? key : `${key}/${districtId}`;
}

export function getFilterConstraints({
  status,
  ...fields
}: PublicComplaintFilter): QueryConstraint[] {
  return status === 'open'
    ? [
        ...getEqualityConstraints(fields),
        where('status', 'in', OPEN_COMPLAINT_STATUSES),
      ]
    : getEqualityConstraints({ ...fields, status });
}

export function matchesPublicComplaintFilter(
  complaint: PublicComplaint,
  { status, ...fields }: PublicComplaintFilter,
): boolean {
  return status === 'open'
    ? matchesFilters(complaint, fields) &&
        isOpenComplaintStatus(complaint.status)
    : matchesFilters(complaint, { ...fields, status });
}
