import type { AuthenticatedCallableContract } from '../../../domain/callableContract';
import { RefusalError } from '../../../domain/refusal';
import type { User } from '../../../domain/users/user';
import { findActiveUser } from '../users/findActiveUser';
import type { ServerContext } from './context';

/** Reads `users/{uid}`, because an ID token outlives a demotion or deletion by up to an hour. */
export async function authoriseCaller(
  context: ServerContext,
  contract: AuthenticatedCallableContract,
  uid: string | null,
): Promise<User> {
  const caller = await findActiveUser(context, uid);
  if (!caller) {
    throw new RefusalError(
      'unauthenticated',
      `callable=${contract.name} requires an active account`,
    );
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
