import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { AuthenticatedCallableContract } from '../../../domain/callableContract';
import { RefusalError } from '../../../domain/refusal';
import type { Session } from '../../../domain/users/session';
import { hasSameAccess, type User } from '../../../domain/users/user';
import { prefetchReads, readDocument, type Read } from '../database/prefetch';
import { parseSessionUser } from '../users/findActiveUser';
import type { ServerContext, SessionContext } from './context';
import { guardCommits } from './guardCommits';

function createUnauthenticatedError({
  name,
}: AuthenticatedCallableContract): RefusalError {
  return new RefusalError(
    'unauthenticated',
    `callable=${name} requires an active account and session`,
  );
}

function requireAuthorisedUser(
  contract: AuthenticatedCallableContract,
  session: Session,
  snapshot: DocumentSnapshot,
): User {
  const caller = parseSessionUser(snapshot, session);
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
 * The same round trip prefetches `handlerReads`. Each commit through the returned context
 * checks the caller again.
 */
export async function authoriseCaller(
  context: ServerContext,
  contract: AuthenticatedCallableContract,
  session: Session | null,
  handlerReads: Read[] = [],
): Promise<SessionContext> {
  if (!session) {
    throw createUnauthenticatedError(contract);
  }
  const callerReference = context.firestore.doc(`users/${session.uid}`);
  const prefetchContext = await prefetchReads(context, [
    callerReference,
    ...handlerReads,
  ]);
  const callerSnapshot = await readDocument(prefetchContext, callerReference);
  const caller = requireAuthorisedUser(contract, session, callerSnapshot);
  const firestore = guardCommits(context.firestore, {
    callerSnapshot,
    canChangeCaller: contract.canChangeCaller ?? false,
    reauthoriseCaller(snapshot) {
      const latestCaller = requireAuthorisedUser(contract, session, snapshot);
      if (!hasSameAccess(caller, latestCaller)) {
        throw new RefusalError(
          'permission-denied',
          `the role or department of uid=${caller.id} changed during the call`,
        );
      }
    },
  });
  return { ...prefetchContext, firestore, caller, session };
}
