import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { AuthenticatedCallableContract } from '../../../domain/callableContract';
import { RefusalError } from '../../../domain/refusal';
import { hasSameAccess, type User } from '../../../domain/users/user';
import { parseActiveUser } from '../users/findActiveUser';
import type { CallerContext, ServerContext } from './context';
import { guardCommits } from './guardCommits';

function createUnauthenticatedError({
  name,
}: AuthenticatedCallableContract): RefusalError {
  return new RefusalError(
    'unauthenticated',
    `callable=${name} requires an active account`,
  );
}

function requireAuthorisedUser(
  contract: AuthenticatedCallableContract,
  snapshot: DocumentSnapshot,
): User {
  const caller = parseActiveUser(snapshot);
  if (!caller) {
    throw createUnauthenticatedError(contract);
  }
  if (!contract.allowedRoles.includes(caller.role)) {
    throw new RefusalError(
      'permission-denied',
      `role=${caller.role} cannot call callable=${contract.name}`,
    );
  }
  if (caller.suspended && !contract.isAllowedWhenSuspended) {
    throw new RefusalError(
      'account-suspended',
      `uid=${caller.id} is suspended`,
    );
  }
  return caller;
}

/**
 * Reads `users/{uid}`, because an ID token outlives a demotion or deletion by up to an hour.
 * Each commit through the returned context checks the caller again.
 */
export async function authoriseCaller(
  context: ServerContext,
  contract: AuthenticatedCallableContract,
  auth: { uid: string } | undefined,
): Promise<CallerContext> {
  if (!auth) {
    throw createUnauthenticatedError(contract);
  }
  const callerSnapshot = await context.firestore.doc(`users/${auth.uid}`).get();
  const caller = requireAuthorisedUser(contract, callerSnapshot);
  const firestore = guardCommits(context.firestore, {
    callerSnapshot,
    canChangeCaller: contract.canChangeCaller ?? false,
    reauthoriseCaller(snapshot) {
      if (!hasSameAccess(caller, requireAuthorisedUser(contract, snapshot))) {
        throw new RefusalError(
          'permission-denied',
          `the role or department of uid=${caller.id} changed during the call`,
        );
      }
    },
  });
  return { ...context, firestore, caller };
}
