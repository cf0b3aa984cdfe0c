import { randomUUID } from 'node:crypto';
import type { CallableInput } from '../../../domain/callableContract';
import { RefusalError } from '../../../domain/refusal';
import type { revokeSessionsContract } from '../../../domain/users/contracts';
import type { User } from '../../../domain/users/user';
import { addAuditEntry } from '../audit/addAuditEntry';
import { describeUserTarget } from '../audit/auditTargets';
import { getIdempotentReference } from '../database/getIdempotentReference';
import {
  retryOnWriteConflict,
  writeIfUnchanged,
} from '../database/optimisticWrites';
import type { SessionContext } from '../runtime/context';
import { parseActiveUser } from './findActiveUser';

type Input = CallableInput<typeof revokeSessionsContract>;

/** Removes the push token, which can be that of a revoked session. */
function buildRevocation(
  now: Date,
  exemptSessionStartedAtMs: number | null,
): Partial<User> {
  return {
    sessionsRevokedAtMs: now.getTime(),
    exemptSessionStartedAtMs,
    pushToken: null,
  };
}

async function revokeAllSessions(
  context: SessionContext,
  { userId, requestId }: Input,
): Promise<void> {
  const { firestore, caller, now } = context;
  const [userSnapshot, entrySnapshot] = await firestore.getAll(
    firestore.doc(`users/${userId}`),
    getIdempotentReference(
      firestore.collection('auditLog'),
      caller.id,
      `${userId}/${requestId ?? randomUUID()}`,
    ),
  );
  // A replay must not end a session that started after the first attempt.
  if (entrySnapshot.exists) {
    return;
  }
  const user = parseActiveUser(userSnapshot);
  if (!user) {
    throw new RefusalError(
      'not-found',
      `userId=${userId} is absent or deleted`,
    );
  }
  const batch = firestore.batch();
  writeIfUnchanged(batch, userSnapshot, buildRevocation(now, null));
  addAuditEntry(context, batch, {
    id: entrySnapshot.id,
    action: 'sessions_revoked',
    ...describeUserTarget(user),
  });
  await batch.commit();
}

export async function revokeSessions(
  context: SessionContext,
  input: Input,
): Promise<void> {
  const { firestore, caller, session, now } = context;
  if (input.userId === caller.id) {
    await firestore
      .batch()
      .update(
        firestore.doc(`users/${caller.id}`),
        buildRevocation(now, session.startedAtMs),
      )
      .commit();
  } else if (caller.role === 'admin') {
    await retryOnWriteConflict(() => revokeAllSessions(context, input));
  } else {
    throw new RefusalError(
      'permission-denied',
      `role=${caller.role} cannot revoke the sessions of userId=${input.userId}`,
    );
  }
}
