import {
  collection,
  limit,
  orderBy,
  query,
  where,
  type Query,
} from 'firebase/firestore';
import * as z from 'zod';
import {
  complaintSchema,
  type Complaint,
} from '../../domain/complaints/complaint';
import { OPEN_COMPLAINT_STATUSES } from '../../domain/complaints/complaintStatus';
import {
  linkDuplicateComplaintsContract,
  MAX_LINK_COUNT,
  unlinkDuplicateComplaintContract,
} from '../../domain/duplicates/contracts';
import { getCircleBounds, type Circle } from '../../domain/geography/circle';
import type { FirebaseClients } from '../platform/AppDependencies';
import { createCallableClient } from './createCallableClient';
import { fetchCount } from './sources/fetchQuery';
import { getEqualityConstraints } from './sources/getEqualityConstraints';
import {
  compareByTime,
  createListSource,
  type ListSource,
} from './sources/listSource';
import { matchesFilters } from './sources/matchesFilters';
import {
  createQuerySource,
  createRequestSource,
  type ValueSource,
} from './sources/valueSource';

/** The complaint itself, and as many others as one call links. */
export const MAX_SIMILAR_READ_COUNT = MAX_LINK_COUNT + 1;

type GroupFilter = { departmentId: string; primaryComplaintId: string };

export const linkDuplicateComplaints = createCallableClient(
  linkDuplicateComplaintsContract,
);
export const unlinkDuplicateComplaint = createCallableClient(
  unlinkDuplicateComplaintContract,
);

/** The queue's complaints of one category in the square around `circle`. */
export function createSimilarComplaintsSource(
  { firestore }: FirebaseClients,
  { departmentId, categoryId }: Pick<Complaint, 'departmentId' | 'categoryId'>,
  circle: Circle,
): ValueSource<Complaint[]> {
  const { southWest, northEast } = getCircleBounds(circle);
  return {
    ...createQuerySource(
      `similarComplaints/${categoryId}/${circle.center.lat},${circle.center.lng}`,
      complaintSchema,
      query(
        collection(firestore, 'complaints'),
        ...getEqualityConstraints({ departmentId, categoryId }),
        where('primaryComplaintId', '==', null),
        where('status', 'in', OPEN_COMPLAINT_STATUSES),
        where('lat', '>=', southWest.lat),
        where('lat', '<=', northEast.lat),
        where('lng', '>=', southWest.lng),
        where('lng', '<=', northEast.lng),
        orderBy('lat'),
        orderBy('lng'),
        limit(MAX_SIMILAR_READ_COUNT),
      ),
    ),
    // Linking needs a connection.
    isPersisted: false,
  };
}

function queryDuplicates(
  { firestore }: FirebaseClients,
  filter: GroupFilter,
): Query {
  return query(
    collection(firestore, 'complaints'),
    ...getEqualityConstraints(filter),
  );
}

/** Oldest first. */
export function createDuplicateListSource(
  firebase: FirebaseClients,
  filter: GroupFilter,
): ListSource<Complaint> {
  return {
    ...createListSource(
      `linkedComplaints/${filter.departmentId}/${filter.primaryComplaintId}`,
      complaintSchema,
      query(queryDuplicates(firebase, filter), orderBy('createdAt')),
    ),
    localQuery: {
      isMatch: complaint => matchesFilters(complaint, filter),
      compareItems: compareByTime('createdAt'),
    },
  };
}

export function createPublicDuplicateCountSource(
  firebase: FirebaseClients,
  {
    id,
    departmentId,
    duplicateCount,
  }: Pick<Complaint, 'id' | 'departmentId' | 'duplicateCount'>,
): ValueSource<number> {
  const publicDuplicates = query(
    queryDuplicates(firebase, { departmentId, primaryComplaintId: id }),
    where('isPublic', '==', true),
    where('hidden', '==', false),
  );
  return {
    // The key has `duplicateCount`, so that a change of the group repeats the request.
    ...createRequestSource(
      `publicDuplicateCount/${id}/${duplicateCount}`,
      z.number(),
      () => fetchCount(publicDuplicates),
    ),
    isPersisted: false,
  };
}
