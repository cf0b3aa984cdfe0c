import type {
  DocumentReference,
  DocumentSnapshot,
} from 'firebase-admin/firestore';
import * as z from 'zod';
import { dateTimeSchema } from '../../../domain/dateTime';
import { RefusalError, type RefusalReason } from '../../../domain/refusal';
import type { User } from '../../../domain/users/user';
import {
  deriveDocumentId,
  parseOptionalDocument,
  type AtomicWriter,
} from '../database/documents';
import { writeIfUnchanged } from '../database/optimisticWrites';
import type { CallerContext } from '../runtime/context';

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

type Usage = z.infer<typeof usageSchema>;

/** Returns the uses inside the window, oldest first. Refuses when the window is full. */
export function checkRateLimit(
  limit: RateLimit,
  usedAt: Date[],
  now: Date,
): Date[] {
  const recentUses = usedAt
    .filter(useTime => now.getTime() - useTime.getTime() < limit.windowMs)
    .sort((first, second) => first.getTime() - second.getTime());
  if (recentUses.length >= limit.maxCount) {
    throw new RefusalError(
      limit.reason,
      `limit=${limit.name} allows maxCount=${limit.maxCount} in windowMs=${limit.windowMs}`,
      {
        retryAt: new Date(
          recentUses[0].getTime() + limit.windowMs,
        ).toISOString(),
      },
    );
  }
  return recentUses;
}

export function getUsageReference(
  { firestore, caller }: Pick<CallerContext, 'firestore' | 'caller'>,
  limit: Pick<RateLimit, 'name'>,
): DocumentReference {
  return firestore.doc(`rateLimits/${deriveDocumentId(limit.name, caller.id)}`);
}

/**
 * Adds one use to the commit, or refuses. Handlers include `usageSnapshot`, the document
 * at `getUsageReference`, in their first read, which saves a round trip.
 */
export function consumeRateLimit(
  { now, caller }: { now: Date; caller?: User },
  writer: AtomicWriter,
  limit: RateLimit,
  usageSnapshot: DocumentSnapshot,
): void {
  const usedAt =
    parseOptionalDocument(usageSchema, usageSnapshot)?.usedAt ?? [];
  const usage: Usage = {
    userId: caller?.id ?? null,
    limitName: limit.name,
    usedAt: [...checkRateLimit(limit, usedAt, now), now],
    expiresAt: new Date(now.getTime() + limit.windowMs),
  };
  writeIfUnchanged(writer, usageSnapshot, usage);
}
