import {
  FieldValue,
  type DocumentReference,
  type DocumentSnapshot,
  type Timestamp,
} from 'firebase-admin/firestore';
import { SIGN_IN_CODE_LIFETIME_MS } from '../../../domain/auth/signInCode';
import { HOUR_MS } from '../../../domain/dateTime';
import { parseOptionalDocument } from '../database/documents';
import {
  ignoreWriteConflict,
  retryOnWriteConflict,
  writeIfUnchanged,
} from '../database/optimisticWrites';
import { readDocuments } from '../database/prefetch';
import { consumeRateLimit } from '../rateLimits/rateLimit';
import type { ServerContext } from '../runtime/context';
import { incrementSentCount, type SendCounter } from '../sms/sendCounter';
import { computeHmac } from './computeHmac';
import {
  checkInstallationLimits,
  getNumberUsageReference,
  type SendLimits,
} from './sendLimits';
import {
  getSignInCodeReference,
  signInCodeRecordSchema,
  type SignInClient,
  type SignInCodeRecord,
} from './signInCodeRecord';

interface SendReservation {
  previousCodeSnapshot: DocumentSnapshot;
  codeWriteTime: Timestamp;
  usageReferences: DocumentReference[];
  counters: SendCounter[];
}

/** Stores `code` and counts its send against each limit in one commit, or refuses. */
export function reserveSend(
  context: ServerContext,
  client: SignInClient,
  code: string,
  { numberLimits, budget, addressCounter }: SendLimits,
): Promise<SendReservation> {
  const { firestore, now } = context;
  const counters = addressCounter ? [budget, addressCounter] : [budget];
  const usageReferences = numberLimits.map(limit =>
    getNumberUsageReference(context, limit, client.phone),
  );
  return retryOnWriteConflict(async () => {
    const [previousCodeSnapshot, ...usageSnapshots] = await readDocuments(
      context,
      [getSignInCodeReference(context, client), ...usageReferences],
    );
    const previousRecord = parseOptionalDocument(
      signInCodeRecordSchema,
      previousCodeSnapshot,
    );
    const recentSends = previousRecord
      ? checkInstallationLimits(previousRecord, now)
      : [];
    const record: SignInCodeRecord = {
      codeHmac: computeHmac(context, client.phone, code),
      codeExpiresAt: new Date(now.getTime() + SIGN_IN_CODE_LIFETIME_MS),
      failedAttemptCount: 0,
      isVerified: false,
      sentAt: [...recentSends, now],
      expiresAt: new Date(now.getTime() + HOUR_MS),
    };

    const batch = firestore.batch();
    writeIfUnchanged(batch, previousCodeSnapshot, record);
    numberLimits.forEach((limit, index) =>
      consumeRateLimit(context, batch, limit, usageSnapshots[index]),
    );
    counters.forEach(counter => incrementSentCount(batch, counter, 1));
    const [{ writeTime: codeWriteTime }] = await batch.commit();
    return { previousCodeSnapshot, codeWriteTime, usageReferences, counters };
  });
}

/**
 * Restores the previous code and every count. A code that has had an attempt keeps its
 * reservation, because a failing gateway would otherwise allow unlimited guesses.
 */
export async function revertSend(
  { firestore, now }: ServerContext,
  {
    previousCodeSnapshot,
    codeWriteTime,
    usageReferences,
    counters,
  }: SendReservation,
): Promise<void> {
  const batch = firestore.batch();
  const precondition = { lastUpdateTime: codeWriteTime };
  const previousData = previousCodeSnapshot.data();
  if (previousData) {
    batch.update(previousCodeSnapshot.ref, previousData, precondition);
  } else {
    batch.delete(previousCodeSnapshot.ref, precondition);
  }
  usageReferences.forEach(reference =>
    batch.update(reference, { usedAt: FieldValue.arrayRemove(now) }),
  );
  counters.forEach(counter => incrementSentCount(batch, counter, -1));
  await batch.commit().catch(ignoreWriteConflict);
}
