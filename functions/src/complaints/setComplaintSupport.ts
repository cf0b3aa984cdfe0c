import {
  FieldValue,
  GrpcStatus,
  type DocumentReference,
} from 'firebase-admin/firestore';
import type { CallableInput } from '../../../domain/callableContract';
import { complaintSchema } from '../../../domain/complaints/complaint';
import type { setComplaintSupportContract } from '../../../domain/complaints/contracts';
import { isPubliclyVisible } from '../../../domain/complaints/publicComplaint';
import { COMPLAINT_SUPPORT_QUOTA } from '../../../domain/quotas';
import { RefusalError } from '../../../domain/refusal';
import { deriveDocumentId, parseOptionalDocument } from '../database/documents';
import {
  hasGrpcStatus,
  retryOnWriteConflict,
} from '../database/optimisticWrites';
import { readDocuments } from '../database/prefetch';
import { consumeRateLimit, getUsageReference } from '../rateLimits/rateLimit';
import type { CallerContext, CallerIdContext } from '../runtime/context';
import {
  getComplaintReference,
  getPublicComplaintReference,
  requireOpenComplaint,
} from './complaintAccess';
import {
  getOutcomeMarkerReference,
  requireNoNewOutcome,
} from './outcomeMarker';

type Input = CallableInput<typeof setComplaintSupportContract>;

export function listComplaintSupportReads(
  context: CallerIdContext,
  { complaintId }: Pick<Input, 'complaintId'>,
): DocumentReference[] {
  const { firestore, caller } = context;
  return [
    getComplaintReference(context, complaintId),
    firestore.doc(
      `complaintSupports/${deriveDocumentId(complaintId, caller.id)}`,
    ),
    getUsageReference(context, COMPLAINT_SUPPORT_QUOTA),
    getOutcomeMarkerReference(context, complaintId),
  ];
}

async function commitComplaintSupport(
  context: CallerContext,
  { complaintId, hasComplaintSupport }: Input,
): Promise<void> {
  const { firestore, caller, now } = context;
  const complaintReference = getComplaintReference(context, complaintId);
  // The same refusal for an absent and a private complaint, so that it reveals neither.
  const notPublicError = new RefusalError(
    'not-found',
    `complaintId=${complaintId} is not public`,
  );

  const [complaintSnapshot, supportSnapshot, usageSnapshot, markerSnapshot] =
    await readDocuments(
      context,
      listComplaintSupportReads(context, { complaintId }),
    );
  const complaint = parseOptionalDocument(complaintSchema, complaintSnapshot);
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
  if (supportSnapshot.exists === hasComplaintSupport) {
    return;
  }

  const batch = firestore.batch();
  if (hasComplaintSupport) {
    consumeRateLimit(context, batch, COMPLAINT_SUPPORT_QUOTA, usageSnapshot);
    batch.create(supportSnapshot.ref, {
      complaintId,
      userId: caller.id,
      refNo: complaint.refNo,
      categoryId: complaint.categoryId,
      createdAt: now,
    });
  } else {
    batch.delete(supportSnapshot.ref, {
      lastUpdateTime: supportSnapshot.updateTime,
    });
  }
  const countChange = {
    supportCount: FieldValue.increment(hasComplaintSupport ? 1 : -1),
  };
  batch.update(complaintReference, countChange);
  // `update` fails, and so cannot recreate the projection, if the complaint has just been hidden.
  batch.update(getPublicComplaintReference(context, complaintId), countChange);
  requireNoNewOutcome(batch, markerSnapshot);
  try {
    await batch.commit();
  } catch (error) {
    throw hasGrpcStatus(error, GrpcStatus.NOT_FOUND) ? notPublicError : error;
  }
}

/**
 * The quota counts additions only. Each removal needs one, so removals are bounded without being
 * refused. A transaction would lock the complaint, and so serialise all its supporters.
 */
export function setComplaintSupport(
  context: CallerContext,
  input: Input,
): Promise<void> {
  return retryOnWriteConflict(() => commitComplaintSupport(context, input));
}
