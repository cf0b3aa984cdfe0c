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
import { fetchCount } from './sources/fetchQuery';
import { getEqualityConstraints } from './sources/getEqualityConstraints';
import { subscribeToQuery } from './sources/subscribeToQuery';
import type { ValueSource } from './sources/valueSource';

const MAX_NEARBY_READ_COUNT = 250;
const MAX_DUPLICATE_READ_COUNT = 45;
const RADIUS_DIVISOR = 3;
/** Each radius adds one count read for each of its at most 9 geohash ranges. */
const MAX_NARROWING_STEP_COUNT = 4;

const nearbyComplaintsSchema = z.object({
  /** Nearest first. */
  items: z.array(publicComplaintSchema),
  /** True when the read limit may have left complaints out. */
  isTruncated: z.boolean(),
});

export type NearbyComplaints = z.infer<typeof nearbyComplaintsSchema>;

interface CountedRange {
  rangeQuery: Query;
  /** At most the search's `maxReadCount`. */
  documentCount: number;
}

interface LimitedRange {
  rangeQuery: Query;
  rangeLimit: number;
}

interface SearchPlan {
  ranges: LimitedRange[];
  /** True when the whole circle has more documents than can be read. */
  isNarrowed: boolean;
}

function sumLimits(ranges: LimitedRange[]): number {
  return ranges.reduce((sum, { rangeLimit }) => sum + rangeLimit, 0);
}

/** Shares `readCount`, smallest range first. A limit above `documentCount` shows that a result is complete. */
function allocateReads(
  ranges: CountedRange[],
  readCount: number,
): LimitedRange[] {
  let remainingCount = readCount;
  return [...ranges]
    .sort((first, second) => first.documentCount - second.documentCount)
    .map(({ rangeQuery, documentCount }, index) => {
      const equalShare = Math.floor(remainingCount / (ranges.length - index));
      const rangeLimit = Math.min(documentCount + 1, equalShare);
      remainingCount -= rangeLimit;
      return { rangeQuery, rangeLimit };
    })
    .filter(({ rangeLimit }) => rangeLimit > 0);
}

/**
 * A limited range returns its lowest geohashes, not the nearest complaints. So the radius shrinks
 * until its ranges can be read whole, and the previous radius gets the reads that remain.
 */
async function planSearch(
  orderedQuery: Query,
  { center, radiusMetres }: Circle,
  maxReadCount: number,
): Promise<SearchPlan> {
  function countRanges(step: number): Promise<CountedRange[]> {
    const circle = {
      center,
      radiusMetres: radiusMetres / RADIUS_DIVISOR ** step,
    };
    return Promise.all(
      listGeohashRanges(circle).map(async ([start, end]) => {
        const rangeQuery = query(orderedQuery, startAt(start), endAt(end));
        const documentCount = await fetchCount(
          query(rangeQuery, limit(maxReadCount)),
        );
        return { rangeQuery, documentCount };
      }),
    );
  }

  function exceedsReadLimit(ranges: CountedRange[]): boolean {
    return (
      ranges.reduce((sum, { documentCount }) => sum + documentCount + 1, 0) >
      maxReadCount
    );
  }

  let outerRanges: CountedRange[] = [];
  let innerRanges = await countRanges(0);
  for (
    let step = 1;
    step <= MAX_NARROWING_STEP_COUNT && exceedsReadLimit(innerRanges);
    step += 1
  ) {
    outerRanges = innerRanges;
    innerRanges = await countRanges(step);
  }

  const ranges = allocateReads(innerRanges, maxReadCount);
  ranges.push(...allocateReads(outerRanges, maxReadCount - sumLimits(ranges)));
  // The spare reads are for complaints that arrive while the listeners are open.
  const spareCount = Math.floor(
    (maxReadCount - sumLimits(ranges)) / ranges.length,
  );
  return {
    ranges: ranges.map(range => ({
      ...range,
      rangeLimit: range.rangeLimit + spareCount,
    })),
    isNarrowed: outerRanges.length > 0,
  };
}

/** Listens to each range, and emits once all of them have responded. */
function subscribeToRanges(
  { ranges, isNarrowed }: SearchPlan,
  circle: Circle,
  onValue: (value: NearbyComplaints) => void,
  onError: (error: unknown) => void,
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
      items => {
        resultsByIndex.set(index, {
          items,
          isTruncated: items.length === rangeLimit,
        });
        if (resultsByIndex.size === ranges.length) {
          emitResults();
        }
      },
      onError,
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
    schema: nearbyComplaintsSchema,
    // The key holds the user's position, and no later search would have the same one.
    isPersisted: false,
    subscribe(onValue, onError) {
      const orderedQuery = query(
        collection(firestore, 'publicComplaints'),
        ...constraints,
        orderBy('geohash'),
      );
      let isSubscribed = true;
      let unsubscribe: Unsubscribe | undefined;
      planSearch(orderedQuery, circle, maxReadCount)
        .then(plan => {
          if (isSubscribed) {
            unsubscribe = subscribeToRanges(plan, circle, onValue, onError);
          }
        })
        .catch((error: unknown) => isSubscribed && onError(error));
      return () => {
        isSubscribed = false;
        unsubscribe?.();
      };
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
