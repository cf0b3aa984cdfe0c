import {
  collection,
  limit,
  orderBy,
  query,
  where,
  type QueryConstraint,
  type Unsubscribe,
} from 'firebase/firestore';
import * as z from 'zod';
import { OPEN_COMPLAINT_STATUSES } from '../../domain/complaints/complaintStatus';
import { publicComplaintSchema } from '../../domain/complaints/publicComplaint';
import {
  DUPLICATE_RADIUS_METRES,
  selectInsideCircle,
  type Circle,
} from '../../domain/geography/circle';
import type { Coordinates } from '../../domain/geography/coordinates';
import type { FirebaseClients } from '../platform/AppDependencies';
import type { ParseErrorHandler } from './parseError';
import {
  getFilterConstraints,
  getFilterKey,
  type PublicComplaintFilter,
} from './publicComplaintFilter';
import { findDocumentOrigin } from './sources/documentOrigin';
import { planCircleSearch, type SearchPlan } from './sources/planCircleSearch';
import { subscribeAfterRequest } from './sources/subscribeAfterRequest';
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

/** Listens to each range, and emits once all of them have responded. */
function subscribeToRanges(
  { ranges, isNarrowed }: SearchPlan,
  circle: Circle,
  onValue: (value: NearbyComplaints) => void,
  onError: (error: unknown) => void,
  onParseError: ParseErrorHandler,
): Unsubscribe {
  const resultsByIndex = new Map<number, NearbyComplaints>();

  function emitResults(): void {
    const results = [...resultsByIndex.values()];
    // The ranges of two radii overlap.
    const itemsById = new Map(
      results.flatMap(({ items }) => items).map(item => [item.id, item]),
    );
    onValue({
      items: selectInsideCircle([...itemsById.values()], circle),
      isTruncated: isNarrowed || results.some(result => result.isTruncated),
    });
  }

  const subscriptions = ranges.map(({ rangeQuery, rangeLimit }, index) =>
    subscribeToQuery(
      query(rangeQuery, limit(rangeLimit)),
      publicComplaintSchema,
      (items, snapshot) => {
        resultsByIndex.set(index, {
          items,
          isTruncated: snapshot.size === rangeLimit,
        });
        if (resultsByIndex.size === ranges.length) {
          emitResults();
        }
      },
      onError,
      onParseError,
    ),
  );
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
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
    getSchema: () => nearbyComplaintsSchema,
    origin: findDocumentOrigin(publicComplaintSchema),
    // The key holds the user's position, and no later search would have the same one.
    isPersisted: false,
    subscribe(onValue, onError, onParseError) {
      const orderedQuery = query(
        collection(firestore, 'publicComplaints'),
        ...constraints,
        orderBy('geohash'),
      );
      return subscribeAfterRequest(
        planCircleSearch(orderedQuery, circle, maxReadCount),
        plan => subscribeToRanges(plan, circle, onValue, onError, onParseError),
        onError,
      );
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
    `nearbyComplaints/${getFilterKey(filter)}`,
    circle,
    getFilterConstraints(filter),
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
