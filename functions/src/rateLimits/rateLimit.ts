import type {
  DocumentReference,
  DocumentSnapshot,
} from 'firebase-admin/firestore';
import {
  findRetryTime,
  listRecentUses,
  usageSchema,
  type RateLimit,
  type Usage,
} from '../../../domain/rateLimit';
import { RefusalError } from '../../../domain/refusal';
import type { User } from '../../../domain/users/user';
import {
  deriveDocumentId,
  parseOptionalDocument,
  type AtomicWriter,
} from '../database/documents';
import { writeIfUnchanged } from '../database/optimisticWrites';
import { readDocument } from '../database/prefetch';
import type { CallerContext, CallerIdContext } from '../runtime/context';

/** Returns the uses inside the window, oldest first. Refuses when the window is full. */
export function checkRateLimit(
  limit: RateLimit,
  usedAt: Date[],
  now: Date,
): Date[] {
  const retryAt = findRetryTime(limit, usedAt, now);
  if (retryAt !== null) {
    throw new RefusalError(
      limit.reason,
      `limit=${limit.name} allows maxCount=${limit.maxCount} in windowMs=${limit.windowMs}`,
      { retryAt },
    );
  }
  return listRecentUses(limit, usedAt, now);
}

export function getUsageReference(
  { firestore, caller }: Pick<CallerIdContext, 'firestore' | 'caller'>,
  limit: Pick<RateLimit, 'name'>,
): DocumentReference {
  return firestore.doc(`rateLimits/${deriveDocumentId(limit.name, caller.id)}`);
}

function parseUses(usageSnapshot: DocumentSnapshot): Date[] {
  return parseOptionalDocument(usageSchema, usageSnapshot)?.usedAt ?? [];
}

/** Refuses before a side effect that the commit with `consumeRateLimit` cannot include. */
export async function requireRemainingQuota(
  context: CallerContext,
  limit: RateLimit,
): Promise<void> {
  const usageSnapshot = await readDocument(
    context,
    getUsageReference(context, limit),
  );
  checkRateLimit(limit, parseUses(usageSnapshot), context.now);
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
  const usedAt = parseUses(usageSnapshot);
  const usage: Usage = {
    userId: caller?.id ?? null,
    limitName: limit.name,
    usedAt: [...checkRateLimit(limit, usedAt, now), now],
    expiresAt: new Date(now.getTime() + limit.windowMs),
  };
  writeIfUnchanged(writer, usageSnapshot, usage);
}
