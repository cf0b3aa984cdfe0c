import type {
  CallableInput,
  CallableResult,
} from '../../../domain/callableContract';
import { complaintSchema } from '../../../domain/complaints/complaint';
import type { getComplaintOwnerPhoneContract } from '../../../domain/fieldWork/contracts';
import { canCallOwner } from '../../../domain/fieldWork/fieldWorkRules';
import { OWNER_PHONE_QUOTA } from '../../../domain/quotas';
import { RefusalError } from '../../../domain/refusal';
import { addAuditEntry } from '../audit/addAuditEntry';
import {
  getComplaintReference,
  requireComplaintStaff,
} from '../complaints/complaintAccess';
import { parseDocument } from '../database/documents';
import { consumeRateLimit, getUsageReference } from '../rateLimits/rateLimit';
import type { CallerContext } from '../runtime/context';
import { findActiveUser } from '../users/findActiveUser';

type Contract = typeof getComplaintOwnerPhoneContract;

/** Resolves only after its audit entry is committed. */
export function getComplaintOwnerPhone(
  context: CallerContext,
  { complaintId }: CallableInput<Contract>,
): Promise<CallableResult<Contract>> {
  return context.firestore.runTransaction(async transaction => {
    const [complaintSnapshot, usageSnapshot] = await transaction.getAll(
      getComplaintReference(context, complaintId),
      getUsageReference(context, OWNER_PHONE_QUOTA),
    );
    const complaint = parseDocument(complaintSchema, complaintSnapshot);
    requireComplaintStaff(complaint, context.caller);
    const owner = canCallOwner(complaint)
      ? await findActiveUser(context, complaint.userId)
      : null;
    if (!owner?.phone) {
      throw new RefusalError(
        'call-not-allowed',
        `complaintId=${complaintId} has no owner who allows a call`,
      );
    }

    consumeRateLimit(context, transaction, OWNER_PHONE_QUOTA, usageSnapshot);
    addAuditEntry(context, transaction, {
      action: 'phone_viewed',
      targetType: 'complaint',
      targetId: complaintId,
      details: { refNo: complaint.refNo },
    });
    return { phone: owner.phone };
  });
}
