import { RateLimiterMemory } from 'rate-limiter-flexible';
import { MINUTE_MS, SECOND_MS } from '../../../domain/dateTime';

/**
 * Counts one request for `key`, such as the result of `getSourceAddress`. Resolves to null if it is
 * allowed, and otherwise to the seconds for `Retry-After`. Requests with a null `key` share one count.
 */
export type CountRequest = (key: string | null) => Promise<number | null>;

/**
 * The counts are in the instance's memory, so a refused request costs no database access and no address
 * is stored. A client's total is at most `maxCountPerMinute` times the function's `maxInstances`.
 */
export function createRequestLimiter(maxCountPerMinute: number): CountRequest {
  const limiter = new RateLimiterMemory({
    points: maxCountPerMinute,
    duration: MINUTE_MS / SECOND_MS,
  });
  return async key => {
    // Unlike `consume`, `penalty` also resolves above the limit.
    const { consumedPoints, msBeforeNext } = await limiter.penalty(key ?? '');
    return consumedPoints > maxCountPerMinute
      ? Math.ceil(msBeforeNext / SECOND_MS)
      : null;
  };
}
