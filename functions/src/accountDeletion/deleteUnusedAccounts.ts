import { DAY_MS, HOUR_MS } from '../../../domain/dateTime';
import { processEachDocument } from '../database/processQueryInPages';
import type { ServerContext } from '../runtime/context';
import { findUnusedAccount } from '../telephone/findUnusedAccount';
import { addAccountDeletion } from './deleteAccount';

/** Exceeds a callable's timeout, so the call that created the account has ended. */
const MIN_ACCOUNT_AGE_MS = HOUR_MS;
/** Covers two daily runs, so that one failed run misses no account. */
const MAX_ACCOUNT_AGE_MS = MIN_ACCOUNT_AGE_MS + 2 * DAY_MS;

async function deleteAccountIfUnused(
  context: ServerContext,
  userId: string,
): Promise<void> {
  const { users } = await context.auth.getUsers([{ uid: userId }]);
  // Every sign-in sets this time, also one from version 0.1.0, which records no installation.
  if (users.some(({ metadata }) => metadata.lastRefreshTime)) {
    return;
  }
  await context.firestore.runTransaction(async transaction => {
    const account = await findUnusedAccount(context, transaction, userId);
    if (account) {
      addAccountDeletion(context, transaction, account);
    }
  });
}

/** A staff member's call creates a number's account before its own commit, which can be refused or fail. */
export function deleteUnusedAccounts(context: ServerContext): Promise<void> {
  const nowMs = context.now.getTime();
  return processEachDocument(
    context.firestore
      .collection('users')
      .where('createdAt', '>', new Date(nowMs - MAX_ACCOUNT_AGE_MS))
      .where('createdAt', '<', new Date(nowMs - MIN_ACCOUNT_AGE_MS)),
    async snapshot => {
      if (snapshot.get('displayName') === '') {
        await deleteAccountIfUnused(context, snapshot.id);
      }
    },
  );
}
