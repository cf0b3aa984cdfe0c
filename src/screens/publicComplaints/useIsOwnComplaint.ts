import type { PublicComplaint } from '../../../domain/complaints/publicComplaint';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useDependencies } from '../../platform/DependenciesContext';
import {
  createOwnComplaintByRefNoSource,
  createOwnPublicComplaintsSource,
  MAX_OWN_COMPLAINT_COUNT,
} from '../../services/publicComplaintService';

/** For an open complaint. A null `userId` reads nothing and returns false. */
export function useIsOwnComplaint(
  complaint: PublicComplaint,
  userId: string | null,
): boolean {
  const { firebase } = useDependencies();
  // Every card has this same query, for which the SDK keeps one listener.
  const ownComplaints =
    useRemoteValue(
      userId ? createOwnPublicComplaintsSource(firebase, userId) : null,
    ).value ?? [];
  const isListed = ownComplaints.some(({ id }) => id === complaint.id);
  const isBeyondLimit =
    ownComplaints.length === MAX_OWN_COMPLAINT_COUNT &&
    ownComplaints.every(({ createdAt }) => createdAt >= complaint.createdAt);
  const refNoMatches = useRemoteValue(
    userId && isBeyondLimit && !isListed
      ? createOwnComplaintByRefNoSource(firebase, userId, complaint.refNo)
      : null,
  ).value;
  return isListed || refNoMatches?.length === 1;
}
