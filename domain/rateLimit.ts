import * as z from 'zod';
import { dateTimeSchema } from './dateTime';
import type { RefusalReason } from './refusal';

/** At most `maxCount` uses in any window of `windowMs`. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
  reason: RefusalReason;
}

/** `rateLimits/{id}`. A TTL policy deletes it after `expiresAt`. */
export const usageSchema = z.object({
  /** Null for a limit on guests. */
  userId: z.string().nullable().default(null),
  limitName: z.string().nullable().default(null),
  usedAt: z.array(dateTimeSchema),
  expiresAt: dateTimeSchema,
});

export type Usage = z.infer<typeof usageSchema>;

/** Returns the uses inside the window, oldest first. */
export function listRecentUses(
  limit: RateLimit,
  usedAt: Date[],
  now: Date,
): Date[] {
  return usedAt
    .filter(useTime => now.getTime() - useTime.getTime() < limit.windowMs)
    .sort((first, second) => first.getTime() - second.getTime());
}

/** Returns when the next use is allowed, in ISO 8601, or null if it is allowed at `now`. */
export function findRetryTime(
  limit: RateLimit,
  usedAt: Date[],
  now: Date,
): string | null {
  const recentUses = listRecentUses(limit, usedAt, now);
  return recentUses.length < limit.maxCount
    ? null
    : new Date(recentUses[0].getTime() + limit.windowMs).toISOString();
}
