import type { CallableInput } from '../../../domain/callableContract';
import type { setUserSuspendedContract } from '../../../domain/moderation/contracts';
import { RefusalError } from '../../../domain/refusal';
import { userSchema } from '../../../domain/users/user';
import { addAuditEntry } from '../audit/addAuditEntry';
import { describeUserTarget } from '../audit/auditTargets';
import { addComplaintTask } from '../complaintTasks/complaintTask';
import { parseDocument } from '../database/documents';
import type { CallerContext } from '../runtime/context';
import { addCaseAction, findCase } from './caseDocuments';

export async function setUserSuspended(
  context: CallerContext,
  {
    userId,
    suspended,
    moderationReason,
    caseId,
    seenReportCount,
  }: CallableInput<typeof setUserSuspendedContract>,
): Promise<void> {
  const userReference = context.firestore.doc(`users/${userId}`);
  await context.firestore.runTransaction(async transaction => {
    const user = parseDocument(
      userSchema,
      await transaction.get(userReference),
    );
    const moderationCase = caseId
      ? await findCase(context, transaction, caseId)
      : null;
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
    const suspensionReason = suspended ? moderationReason : null;
    if (
      user.suspended !== suspended ||
      user.suspensionReason !== suspensionReason ||
      user.suspensionEndsAt !== null
    ) {
      transaction.update(userReference, {
        suspended,
        suspensionReason,
        suspensionEndsAt: null,
      });
      if (moderationCase?.authorId === userId) {
        addCaseAction(
          context,
          transaction,
          moderationCase,
          {
            kind: suspended ? 'suspended' : 'unsuspended',
            reason: suspensionReason,
          },
          seenReportCount,
        );
      }
      addAuditEntry(context, transaction, {
        action: suspended ? 'suspended' : 'unsuspended',
        ...describeUserTarget(user),
        details: {
          moderationReason: suspensionReason ?? user.suspensionReason,
        },
      });
    }
  });
}
