import type { Transaction } from 'firebase-admin/firestore';
import type { CallableInput } from '../../../domain/callableContract';
import type { deleteAccountContract } from '../../../domain/users/contracts';
import { userSchema, type User } from '../../../domain/users/user';
import { addAuditEntry, type AuditContext } from '../audit/addAuditEntry';
import { parseDocument } from '../database/documents';
import type { CallerContext } from '../runtime/context';
import { requireAnotherAdmin } from '../users/requireAnotherAdmin';

/** Ends the account's access and removes its profile. `eraseAccountData` does the rest. */
export function addAccountDeletion(
  { firestore, now }: Pick<AuditContext, 'firestore' | 'now'>,
  transaction: Transaction,
  { id: userId, language, suspended, suspensionEndsAt, createdAt }: User,
  shouldMakeComplaintsPrivate = false,
): void {
  // The document stays without personal fields, because the rules read `deleted` from it.
  transaction.set(
    firestore.doc(`users/${userId}`),
    userSchema.parse({
      id: userId,
      displayName: '',
      phone: '',
      role: 'citizen',
      language,
      createdAt,
      deleted: true,
      deletedAt: now,
    }),
  );
  transaction.set(firestore.doc(`accountDeletions/${userId}`), {
    requestedAt: now,
    shouldMakeComplaintsPrivate,
    wasSuspended: suspended,
    suspensionEndsAt,
  });
}

export function commitAccountDeletion(
  context: AuditContext,
  userId: string,
  shouldMakeComplaintsPrivate = false,
): Promise<void> {
  const { firestore, caller } = context;
  const userReference = firestore.doc(`users/${userId}`);
  return firestore.runTransaction(async transaction => {
    const user = parseDocument(
      userSchema,
      await transaction.get(userReference),
    );
    if (user.role === 'admin') {
      await requireAnotherAdmin(firestore, transaction, userId);
    }
    addAccountDeletion(context, transaction, user, shouldMakeComplaintsPrivate);
    if (caller?.id !== userId) {
      addAuditEntry(context, transaction, {
        action: 'deleted',
        targetType: 'user',
        targetId: userId,
      });
    }
  });
}

export function deleteAccount(
  context: CallerContext,
  input?: CallableInput<typeof deleteAccountContract>,
): Promise<void> {
  return commitAccountDeletion(
    context,
    context.caller.id,
    input?.shouldMakeComplaintsPrivate ?? false,
  );
}
