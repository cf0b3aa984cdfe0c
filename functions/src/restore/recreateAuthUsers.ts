import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { processQueryInPages } from '../database/processQueryInPages';
import type { AccountContext } from '../users/accountContext';
import { findAuthUid } from '../users/accounts';

/** The most identifiers that `getUsers` accepts. */
const AUTH_LOOKUP_PAGE_SIZE = 100;

async function recreateMissingAuthUsers(
  context: AccountContext,
  userSnapshots: QueryDocumentSnapshot[],
): Promise<void> {
  const { auth } = context;
  const { users } = await auth.getUsers(
    userSnapshots.map(({ id }) => ({ uid: id })),
  );
  const existingUids = new Set(users.map(({ uid }) => uid));
  const orphanedSnapshots = userSnapshots.filter(
    snapshot => !existingUids.has(snapshot.id) && !snapshot.get('deleted'),
  );
  for (const snapshot of orphanedSnapshots) {
    const phoneNumber: string = snapshot.get('phone');
    if ((await findAuthUid(context, phoneNumber)) === null) {
      await auth.createUser({ uid: snapshot.id, phoneNumber });
    }
  }
}

/**
 * An account can be newer than the imported auth users. Staff would file and book for it
 * by its number, while that number signs in to a new account.
 */
export function recreateAuthUsers(context: AccountContext): Promise<void> {
  return processQueryInPages(
    context.firestore.collection('users').select('phone', 'deleted'),
    snapshots => recreateMissingAuthUsers(context, snapshots),
    AUTH_LOOKUP_PAGE_SIZE,
  );
}
