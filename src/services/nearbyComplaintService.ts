import {
  collection,
  endAt,
  limit,
  orderBy,
  query,
  startAt,
  where,
  type QueryConstraint,
} from 'firebase/firestore';
import * as z from 'zod';
import { OPEN_COMPLAINT_STATUSES } from '../../domain/complaints/complaintStatus';
import { publicComplaintSchema } from '../../domain/complaints/publicComplaint';
import {
  DUPLICATE_RADIUS_METRES,
  listGeohashRanges,
  selectInsideCircle,
  type Circle,
} from '../../domain/geography/circle';
import type { Coordinates } from '../../domain/geography/coordinates';
import type { FirebaseClients } from '../platform/AppDependencies';
import type { PublicComplaintFilter } from './publicComplaintService';
import { getEqualityConstraints } from './sources/getEqualityConstraints';
import { subscribeToQuery } from './sources/subscribeToQuery';
import type { ValueSource } from './sources/valueSource';

const MAX_NEARBY_READ_COUNT = 250;
const MAX_DUPLICATE_READ_COUNT = 45;

const nearbyComplaintsSchema = z.object({
  /** Nearest first. */
  items: z.array(publicComplaintSchema),
  /** True when the read limit may have left complaints out. */
  isTruncated: z.boolean(),
});

export type NearbyComplaints = z.infer<typeof nearbyComplaintsSchema>;

/** Listens to one query for each geohash range, and emits once all of them have responded. */
function createCircleSource(
  { firestore }: FirebaseClients,
  cacheKeyPrefix: string,
  circle: Circle,
  constraints: QueryConstraint[],
  maxReadCount: number,
): ValueSource<NearbyComplaints> {
  return {
    cacheKey: `${cacheKeyPrefix}/${circle.center.lat},${circle.center.lng},${circle.radiusMetres}`,
    schema: nearbyComplaintsSchema,
    // The key holds the user's position, and no later search would have the same one.
    isPersisted: false,
    subscribe(onValue, onError) {
      const ranges = listGeohashRanges(circle);
      const rangeLimit = Math.floor(maxReadCount / ranges.length);
      const itemsByRangeIndex = new Map<number, NearbyComplaints['items']>();

      function handleItems(
        rangeIndex: number,
        items: NearbyComplaints['items'],
      ): void {
        itemsByRangeIndex.set(rangeIndex, items);
        const rangeResults = [...itemsByRangeIndex.values()];
        if (rangeResults.length === ranges.length) {
          onValue({
            items: selectInsideCircle(rangeResults.flat(), circle),
            isTruncated: rangeResults.some(
              result => result.length === rangeLimit,
            ),
          });
        }
      }

      const subscriptions = ranges.map(([start, end], rangeIndex) =>
        subscribeToQuery(
          query(
            collection(firestore, 'publicComplaints'),
            ...constraints,
            orderBy('geohash'),
            startAt(start),
            endAt(end),
            limit(rangeLimit),
          ),
          publicComplaintSchema,
          items => handleItems(rangeIndex, items),
          onError,
        ),
      );
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}

export function createNearbyComplaintsSource(
  firebase: FirebaseClients,
  circle: Circle,
  filter: PublicComplaintFilter,
): ValueSource<NearbyComplaints> {
  return createCircleSource(
    firebase,
    `nearbyComplaints/${filter.departmentId}/${filter.status}`,
    circle,
    getEqualityConstraints(filter),
    MAX_NEARBY_READ_COUNT,
  );
}

export function createDuplicateComplaintsSource(
  firebase: FirebaseClients,
  center: Coordinates,
  categoryId: string,
): ValueSource<NearbyComplaints> {
  const constraints = [
    where('categoryId', '==', categoryId),
    where('status', 'in', OPEN_COMPLAINT_STATUSES),
  ];
  return createCircleSource(
    firebase,
    `duplicateComplaints/${categoryId}`,
    { center, radiusMetres: DUPLICATE_RADIUS_METRES },
    constraints,
    MAX_DUPLICATE_READ_COUNT,
  );
}
