import { min } from 'date-fns/min';
import type { Firestore } from 'firebase-admin/firestore';
import { getOriginalDueAt } from '../../../domain/complaints/dueDate';
import { DAY_MS } from '../../../domain/dateTime';
import {
  countedComplaintSchema,
  type CountedComplaint,
} from '../../../domain/statistics/figures';
import { parseDocuments } from '../database/documents';

/** Gives a group its members' earliest dates, so that an overdue complaint still counts as overdue under a newer primary. */
export async function applyGroupDates(
  firestore: Firestore,
  primary: CountedComplaint,
): Promise<CountedComplaint> {
  if (primary.duplicateCount === 0) {
    return primary;
  }
  const snapshot = await firestore
    .collection('complaints')
    .where('primaryComplaintId', '==', primary.id)
    .select(...Object.keys(countedComplaintSchema.shape))
    .get();
  const members = [
    primary,
    ...parseDocuments(countedComplaintSchema, snapshot),
  ];
  const createdAt = min(members.map(member => member.createdAt));
  const originalDueAt = min(members.map(getOriginalDueAt));
  const { resolvedAt } = primary;
  return {
    ...primary,
    createdAt,
    originalDueAt,
    resolutionDays:
      resolvedAt && (resolvedAt.getTime() - createdAt.getTime()) / DAY_MS,
    isResolvedOnTime: resolvedAt && resolvedAt < originalDueAt,
  };
}
