import {
  collection,
  endAt,
  limit,
  orderBy,
  query,
  startAt,
  where,
  type Query,
  type QueryConstraint,
  type Unsubscribe,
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

interface RangeListener {
  rangeQuery: Query;
  /** Null until the query with the current limit responds. */
  result: NearbyComplaints | null;
  unsubscribe?: Unsubscribe;
}

/**
 * Listens to each query, and emits once all of them have responded. They share `maxReadCount`
 * equally; because complaints cluster, the truncated ones then get the reads that remain.
 */
function subscribeToRanges(
  rangeQueries: Query[],
  maxReadCount: number,
  onResult: (result: NearbyComplaints) => void,
  onError: (error: unknown) => void,
): Unsubscribe {
  const listeners = rangeQueries.map<RangeListener>(rangeQuery => ({
    rangeQuery,
    result: null,
  }));
  const initialLimit = Math.floor(maxReadCount / listeners.length);
  let hasRaisedLimits = false;

  function openListener(listener: RangeListener, rangeLimit: number): void {
    listener.unsubscribe?.();
    listener.result = null;
    listener.unsubscribe = subscribeToQuery(
      query(listener.rangeQuery, limit(rangeLimit)),
      publicComplaintSchema,
      items => {
        listener.result = { items, isTruncated: items.length === rangeLimit };
        if (listeners.every(({ result }) => result !== null)) {
          handleResults();
        }
      },
      onError,
    );
  }

  function handleResults(): void {
    const items = listeners.flatMap(({ result }) => result?.items ?? []);
    const truncatedListeners = listeners.filter(
      ({ result }) => result?.isTruncated,
    );
    const isTruncated = truncatedListeners.length > 0;
    const raisedLimit = isTruncated
      ? Math.floor((maxReadCount - items.length) / truncatedListeners.length)
      : 0;
    if (!hasRaisedLimits && raisedLimit > initialLimit) {
      hasRaisedLimits = true;
      truncatedListeners.forEach(listener =>
        openListener(listener, raisedLimit),
      );
    } else {
      onResult({ items, isTruncated });
    }
  }

  listeners.forEach(listener => openListener(listener, initialLimit));
  return () => listeners.forEach(listener => listener.unsubscribe?.());
}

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
    subscribe: (onValue, onError) =>
      subscribeToRanges(
        listGeohashRanges(circle).map(([start, end]) =>
          query(
            collection(firestore, 'publicComplaints'),
            ...constraints,
            orderBy('geohash'),
            startAt(start),
            endAt(end),
          ),
        ),
        maxReadCount,
        ({ items, isTruncated }) =>
          onValue({ items: selectInsideCircle(items, circle), isTruncated }),
        onError,
      ),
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
