import type {
  DocumentReference,
  DocumentSnapshot,
  WriteBatch,
} from 'firebase-admin/firestore';
import * as z from 'zod';
import { dateTimeSchema, DAY_MS } from '../../../domain/dateTime';
import { usageSchema } from '../../../domain/rateLimit';
import type { UserBlock } from '../../../domain/threads/userBlock';
import type { User } from '../../../domain/users/user';
import { computeHmac } from '../auth/computeHmac';
import { parseOptionalDocument } from '../database/documents';
import {
  retryOnWriteConflict,
  writeIfUnchanged,
} from '../database/optimisticWrites';
import { getUsageReference } from '../rateLimits/rateLimit';
import { getUserBlockReference } from '../threads/threadReferences';
import type { AccountContext } from '../users/accountContext';

/** Carriers give unused numbers to other people. The privacy policy states this period. */
const RESTRICTION_LIFETIME_MS = 90 * DAY_MS;

const retainedUsageSchema = usageSchema
  .omit({ userId: true })
  .extend({ limitName: z.string() });

/**
 * `phoneRestrictions/{HMAC of the number}` holds what the number's next account inherits
 * from a deleted one. A TTL policy deletes it after `expiresAt`.
 */
const phoneRestrictionsSchema = z.object({
  /** Null if the deleted account was not suspended. */
  suspensionEndsAt: dateTimeSchema.nullable(),
  /** Has a key for each user who had blocked the deleted account. */
  blockExpiryByBlockerId: z.record(z.string(), dateTimeSchema),
  /** Those keys, by which a blocker's erasure queries the record. */
  blockerIds: z.array(z.string()),
  usages: z.array(retainedUsageSchema),
  expiresAt: dateTimeSchema,
});

type PhoneRestrictions = z.infer<typeof phoneRestrictionsSchema>;

function findRestrictionsReference(
  { firestore, getSignInCodeKey }: AccountContext,
  phone: string,
): DocumentReference | null {
  if (!getSignInCodeKey) {
    return null;
  }
  const id = computeHmac({ getSignInCodeKey }, 'restrictions', phone);
  return firestore.doc(`phoneRestrictions/${id}`);
}

/** An inherited restriction keeps its end date, so that a further deletion does not extend it. */
async function collectRestrictions(
  { firestore }: AccountContext,
  deletion: DocumentSnapshot,
): Promise<PhoneRestrictions> {
  const [blocks, rateLimits] = await Promise.all([
    firestore
      .collection('userBlocks')
      .where('blockedUserId', '==', deletion.id)
      .get(),
    firestore.collection('rateLimits').where('userId', '==', deletion.id).get(),
  ]);
  const defaultExpiry = new Date(
    deletion.get('requestedAt').toMillis() + RESTRICTION_LIFETIME_MS,
  );
  const suspensionEndsAt: Date | null = deletion.get('wasSuspended')
    ? (deletion.get('suspensionEndsAt')?.toDate() ?? defaultExpiry)
    : null;
  const blockExpiryByBlockerId: Record<string, Date> = Object.fromEntries(
    blocks.docs
      .filter(block => block.get('userId'))
      .map(block => [
        block.get('userId'),
        block.get('expiresAt')?.toDate() ?? defaultExpiry,
      ]),
  );
  const usages = rateLimits.docs.flatMap(
    snapshot => retainedUsageSchema.safeParse(snapshot.data()).data ?? [],
  );
  const expiryTimeMs = Math.max(
    suspensionEndsAt?.getTime() ?? 0,
    ...Object.values(blockExpiryByBlockerId).map(expiry => expiry.getTime()),
    ...usages.map(usage => usage.expiresAt.getTime()),
  );
  return {
    suspensionEndsAt,
    blockExpiryByBlockerId,
    blockerIds: Object.keys(blockExpiryByBlockerId),
    usages,
    expiresAt: new Date(expiryTimeMs),
  };
}

/** Takes effect once for each deletion, because a later call would find the blocks and quotas erased. */
export function savePhoneRestrictions(
  context: AccountContext,
  userId: string,
  phone: string,
): Promise<void> {
  const { firestore, now } = context;
  return retryOnWriteConflict(async () => {
    const reference = findRestrictionsReference(context, phone);
    const deletion = await firestore.doc(`accountDeletions/${userId}`).get();
    if (
      !reference ||
      !deletion.exists ||
      deletion.get('areRestrictionsSaved')
    ) {
      return;
    }
    const restrictions = await collectRestrictions(context, deletion);
    const batch = firestore.batch();
    writeIfUnchanged(batch, deletion, { areRestrictionsSaved: true });
    if (restrictions.expiresAt > now) {
      batch.set(reference, restrictions);
    }
    await batch.commit();
  });
}

/** Moves the number's restrictions into `batch`, which creates `newUser`. Resolves to the user to store. */
export async function inheritPhoneRestrictions(
  context: AccountContext,
  batch: WriteBatch,
  newUser: User,
): Promise<User> {
  const snapshot = await findRestrictionsReference(
    context,
    newUser.phone,
  )?.get();
  const restrictions =
    snapshot && parseOptionalDocument(phoneRestrictionsSchema, snapshot);
  if (!restrictions || restrictions.expiresAt <= context.now) {
    return newUser;
  }
  const { suspensionEndsAt, blockExpiryByBlockerId, usages } = restrictions;
  const activeBlocks = Object.entries(blockExpiryByBlockerId).filter(
    ([, expiresAt]) => expiresAt > context.now,
  );
  for (const [blockerId, expiresAt] of activeBlocks) {
    const reference = getUserBlockReference(context, blockerId, newUser.id);
    const block: UserBlock = {
      id: reference.id,
      userId: blockerId,
      blockedUserId: newUser.id,
      blockedUserName: null,
      postTitle: null,
      createdAt: context.now,
      expiresAt,
    };
    batch.set(reference, block);
  }
  for (const usage of usages) {
    batch.set(
      getUsageReference(
        { ...context, caller: newUser },
        { name: usage.limitName },
      ),
      { ...usage, userId: newUser.id },
    );
  }
  batch.delete(snapshot.ref);
  return suspensionEndsAt && suspensionEndsAt > context.now
    ? { ...newUser, suspended: true, suspensionEndsAt }
    : newUser;
}
