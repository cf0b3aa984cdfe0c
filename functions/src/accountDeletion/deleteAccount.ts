import { userSchema } from '../../../domain/users/user';
import { parseDocument } from '../database/documents';
import type { CallerContext } from '../runtime/context';
import { requireAnotherAdmin } from '../users/requireAnotherAdmin';

/** Refuses the account's live tokens. `eraseAccountData` does the rest. */
export async function deleteAccount(context: CallerContext): Promise<void> {
  const { firestore, caller, now } = context;
  const userReference = firestore.doc(`users/${caller.id}`);
  await firestore.runTransaction(async transaction => {
    const { role, language, createdAt } = parseDocument(
      userSchema,
      await transaction.get(userReference),
    );
    if (role === 'admin') {
      await requireAnotherAdmin(firestore, transaction, caller.id);
    }
    // The document stays without personal fields, because the rules read `deleted` from it.
    transaction.set(
      userReference,
      userSchema.parse({
        id: caller.id,
        displayName: '',
        phone: '',
        role: 'citizen',
        language,
        createdAt,
        deleted: true,
      }),
    );
    transaction.set(firestore.doc(`accountDeletions/${caller.id}`), {
      requestedAt: now,
    });
  });
}
