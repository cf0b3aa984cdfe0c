import type { CallableInput } from '../../../domain/callableContract';
import type { setUserSuspendedContract } from '../../../domain/moderation/contracts';
import { RefusalError } from '../../../domain/refusal';
import { userSchema } from '../../../domain/users/user';
import { addAuditEntry } from '../audit/addAuditEntry';
import { addComplaintTask } from '../complaintTasks/complaintTask';
import { parseDocument } from '../database/documents';
import type { CallerContext } from '../runtime/context';

export async function setUserSuspended(
  context: CallerContext,
  { userId, suspended }: CallableInput<typeof setUserSuspendedContract>,
): Promise<void> {
  const userReference = context.firestore.doc(`users/${userId}`);
  await context.firestore.runTransaction(async transaction => {
    const user = parseDocument(
      userSchema,
      await transaction.get(userReference),
    );
    if (user.deleted) {
      throw new RefusalError('not-found', `userId=${userId} is deleted`);
    }
    // Otherwise the governorate could be left without an admin who can write.
    if (user.role === 'admin' && suspended) {
      throw new RefusalError(
        'cannot-suspend-admin',
        `userId=${userId} has role=admin`,
      );
    }
    if (user.role === 'officer' && suspended && !user.suspended) {
      addComplaintTask(context, transaction, {
        kind: 'release_assignments',
        userId,
      });
    }
    if (user.suspended !== suspended || user.suspensionEndsAt !== null) {
      transaction.update(userReference, { suspended, suspensionEndsAt: null });
      addAuditEntry(context, transaction, {
        action: suspended ? 'suspended' : 'unsuspended',
        targetType: 'user',
        targetId: userId,
      });
    }
  });
}
