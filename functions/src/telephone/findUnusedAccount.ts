import type { Transaction } from 'firebase-admin/firestore';
import type { User } from '../../../domain/users/user';
import type { ServerContext } from '../runtime/context';
import { parseActiveUser } from '../users/findActiveUser';

/** What an account can own before it has a name. A sign-in writes `knownInstallations`. */
const OWNED_COLLECTION_IDS = [
  'complaints',
  'appointments',
  'knownInstallations',
];

/** Resolves to the account if only staff have used its number, and it owns nothing except `ignoredComplaintId`. */
export async function findUnusedAccount(
  { firestore }: ServerContext,
  transaction: Transaction,
  userId: string,
  ignoredComplaintId?: string,
): Promise<User | null> {
  const user = parseActiveUser(
    await transaction.get(firestore.doc(`users/${userId}`)),
  );
  if (user?.role !== 'citizen' || user.displayName !== '') {
    return null;
  }
  const results = await Promise.all(
    OWNED_COLLECTION_IDS.map(collectionId =>
      transaction.get(
        firestore
          .collection(collectionId)
          .where('userId', '==', userId)
          .limit(2),
      ),
    ),
  );
  const ownedSnapshots = results.flatMap(({ docs }) => docs);
  return ownedSnapshots.every(({ id }) => id === ignoredComplaintId)
    ? user
    : null;
}
