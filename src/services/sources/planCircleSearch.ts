import { endAt, limit, query, startAt, type Query } from 'firebase/firestore';
import {
  listGeohashRanges,
  type Circle,
} from '../../../domain/geography/circle';
import { fetchCount } from './fetchQuery';

const RADIUS_DIVISOR = 3;
/** Each radius adds one count read for each of its at most 9 geohash ranges. */
const MAX_NARROWING_STEP_COUNT = 4;

interface CountedRange {
  rangeQuery: Query;
  /** At most the search's `maxReadCount`. */
  documentCount: number;
}

interface LimitedRange {
  rangeQuery: Query;
  rangeLimit: number;
}

export interface SearchPlan {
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
export async function planCircleSearch(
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
  // The extra reads are for complaints that arrive while the listeners are open.
  const extraReadsPerRange = Math.floor(
    (maxReadCount - sumLimits(ranges)) / ranges.length,
  );
  return {
    ranges: ranges.map(range => ({
      ...range,
      rangeLimit: range.rangeLimit + extraReadsPerRange,
    })),
    isNarrowed: outerRanges.length > 0,
  };
}
