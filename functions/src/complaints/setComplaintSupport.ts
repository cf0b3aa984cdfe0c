import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import type { CallableInput } from '../../../domain/callableContract';
import { complaintSchema } from '../../../domain/complaints/complaint';
import type { setComplaintSupportContract } from '../../../domain/complaints/contracts';
import { isPubliclyVisible } from '../../../domain/complaints/publicComplaint';
import { COMPLAINT_SUPPORT_QUOTA } from '../../../domain/quotas';
import { RefusalError } from '../../../domain/refusal';
import { deriveDocumentId, parseOptionalDocument } from '../database/documents';
import { hasGrpcStatus } from '../database/optimisticWrites';
import { consumeRateLimit, getUsageReference } from '../rateLimits/rateLimit';
import type { CallerContext } from '../runtime/context';
import {
  getComplaintReference,
  getPublicComplaintReference,
  requireOpenComplaint,
} from './complaintAccess';

/** Counts additions only. Each removal needs one, so removals are bounded without being refused. */
export async function setComplaintSupport(
  context: CallerContext,
  {
    complaintId,
    hasComplaintSupport,
  }: CallableInput<typeof setComplaintSupportContract>,
): Promise<void> {
  const { firestore, caller, now } = context;
  const complaintReference = getComplaintReference(context, complaintId);
  // The same refusal for an absent and a private complaint, so that it reveals neither.
  const notPublicError = new RefusalError(
    'not-found',
    `complaintId=${complaintId} is not public`,
  );

  // Read outside the transaction: a lock on the complaint would serialise all its supporters.
  const complaint = parseOptionalDocument(
    complaintSchema,
    await complaintReference.get(),
  );
  if (!complaint || !isPubliclyVisible(complaint)) {
    throw notPublicError;
  }
  if (complaint.userId === caller.id) {
    throw new RefusalError(
      'own-complaint',
      `the caller owns complaintId=${complaintId}`,
    );
  }
  requireOpenComplaint(complaint);

  const supportReference = firestore.doc(
    `complaintSupports/${deriveDocumentId(complaintId, caller.id)}`,
  );
  try {
    await firestore.runTransaction(async transaction => {
      const [supportSnapshot, usageSnapshot] = await transaction.getAll(
        supportReference,
        getUsageReference(context, COMPLAINT_SUPPORT_QUOTA),
      );
      if (supportSnapshot.exists === hasComplaintSupport) {
        return;
      }
      if (hasComplaintSupport) {
        consumeRateLimit(
          context,
          transaction,
          COMPLAINT_SUPPORT_QUOTA,
          usageSnapshot,
        );
        transaction.create(supportReference, {
          complaintId,
          userId: caller.id,
          refNo: complaint.refNo,
          categoryId: complaint.categoryId,
          createdAt: now,
        });
      } else {
        transaction.delete(supportReference);
      }
      const countChange = {
        supportCount: FieldValue.increment(hasComplaintSupport ? 1 : -1),
      };
      transaction.update(complaintReference, countChange);
      // `update` fails, and so cannot recreate the projection, if the complaint has just been hidden.
      transaction.update(
        getPublicComplaintReference(context, complaintId),
        countChange,
      );
    });
  } catch (error) {
    throw hasGrpcStatus(error, GrpcStatus.NOT_FOUND) ? notPublicError : error;
  }
}
