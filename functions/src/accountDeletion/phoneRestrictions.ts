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
  isSuspended: z.boolean(),
  /** The users who had blocked the deleted account. */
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
  const isSuspended = deletion.get('wasSuspended') === true;
  const usages = rateLimits.docs.flatMap(
    snapshot => retainedUsageSchema.safeParse(snapshot.data()).data ?? [],
  );
  const expiryTimeMs =
    isSuspended || !blocks.empty
      ? deletion.get('requestedAt').toMillis() + RESTRICTION_LIFETIME_MS
      : Math.max(0, ...usages.map(usage => usage.expiresAt.getTime()));
  return {
    isSuspended,
    blockerIds: blocks.docs.flatMap(snapshot => snapshot.get('userId') ?? []),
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
  const { isSuspended, blockerIds, usages, expiresAt } = restrictions;
  for (const blockerId of blockerIds) {
    const reference = getUserBlockReference(context, blockerId, newUser.id);
    const block: UserBlock = {
      id: reference.id,
      userId: blockerId,
      blockedUserId: newUser.id,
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
  return isSuspended
    ? { ...newUser, suspended: true, suspensionEndsAt: expiresAt }
    : newUser;
}
