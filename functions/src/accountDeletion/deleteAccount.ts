import type { CallableInput } from '../../../domain/callableContract';
import type { deleteAccountContract } from '../../../domain/users/contracts';
import { userSchema } from '../../../domain/users/user';
import { addAuditEntry, type AuditContext } from '../audit/addAuditEntry';
import { parseDocument } from '../database/documents';
import type { CallerContext } from '../runtime/context';
import { requireAnotherAdmin } from '../users/requireAnotherAdmin';

/** Ends the account's access and removes its profile. `eraseAccountData` does the rest. */
export function commitAccountDeletion(
  context: AuditContext,
  userId: string,
  shouldMakeComplaintsPrivate = false,
): Promise<void> {
  const { firestore, caller, now } = context;
  const userReference = firestore.doc(`users/${userId}`);
  return firestore.runTransaction(async transaction => {
    const { role, language, suspended, suspensionEndsAt, createdAt } =
      parseDocument(userSchema, await transaction.get(userReference));
    if (role === 'admin') {
      await requireAnotherAdmin(firestore, transaction, userId);
    }
    // The document stays without personal fields, because the rules read `deleted` from it.
    transaction.set(
      userReference,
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
