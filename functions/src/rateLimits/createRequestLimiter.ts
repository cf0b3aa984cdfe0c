// The package's index also loads a limiter for every other store.
import RateLimiterMemory from 'rate-limiter-flexible/lib/RateLimiterMemory.js';
import { MINUTE_MS, SECOND_MS } from '../../../domain/dateTime';

/**
 * Counts `requestCount` requests, by default 1, for `key`, such as the result of `getSourceAddress`.
 * Resolves to null if they are allowed, and otherwise to the seconds for `Retry-After`.
 * Requests with a null `key` share one count.
 */
type CountRequest = (
  key: string | null,
  requestCount?: number,
) => Promise<number | null>;

/**
 * The counts are in the instance's memory, so a refused request costs no database access and no address
 * is stored. A client's total is at most `maxCountPerMinute` times the function's `maxInstances`.
 */
export function createRequestLimiter(maxCountPerMinute: number): CountRequest {
  const limiter = new RateLimiterMemory({
    points: maxCountPerMinute,
    duration: MINUTE_MS / SECOND_MS,
  });
  return async (key, requestCount = 1) => {
    // Unlike `consume`, `penalty` also resolves above the limit.
    const { consumedPoints, msBeforeNext } = await limiter.penalty(
      key ?? '',
      requestCount,
    );
    return consumedPoints > maxCountPerMinute
      ? Math.ceil(msBeforeNext / SECOND_MS)
      : null;
  };
}
