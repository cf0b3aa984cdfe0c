import type { Transaction } from 'firebase-admin/firestore';
import type { CallableInput } from '../../../domain/callableContract';
import {
  complaintSchema,
  type Complaint,
} from '../../../domain/complaints/complaint';
import { STAFF_COMPLAINT_QUOTA } from '../../../domain/quotas';
import { RefusalError } from '../../../domain/refusal';
import type { attachComplaintOwnerContract } from '../../../domain/telephone/contracts';
import { hasDetachedOwner } from '../../../domain/telephone/hasDetachedOwner';
import { addAuditEntry } from '../audit/addAuditEntry';
import { changeComplaint } from '../complaints/changeComplaint';
import { getComplaintReference } from '../complaints/complaintAccess';
import { parseDocument } from '../database/documents';
import { getIdempotentReference } from '../database/getIdempotentReference';
import { consumeRateLimit, getUsageReference } from '../rateLimits/rateLimit';
import type { CallerContext } from '../runtime/context';
import { loadPublicSettings } from '../settings/loadSettings';
import { findOrCreateCallerAccount } from './findOrCreateCallerAccount';
import { addReferenceSms } from './referenceSms';
import { requireOwnerChangeAccess } from './requireOwnerChangeAccess';

/** The new owner reads the whole timeline, so it must have no event by the previous owner. */
async function requireAttachable(
  context: CallerContext,
  transaction: Transaction,
  complaint: Complaint,
): Promise<void> {
  if (!hasDetachedOwner(complaint)) {
    throw new RefusalError(
      'owner-not-detached',
      `complaintId=${complaint.id} has no detached owner`,
    );
  }
  const ownerEvents = await transaction.get(
    getComplaintReference(context, complaint.id)
      .collection('events')
      .where('authorRole', '==', 'citizen')
      .limit(1),
  );
  if (!ownerEvents.empty) {
    throw new RefusalError(
      'previous-owner-has-events',
      `complaintId=${complaint.id} has an event with authorRole=citizen`,
    );
  }
}

/** Replaces a detached number. Like a filing, it texts the reference, uses the quota and is audited. */
export async function attachComplaintOwner(
  context: CallerContext,
  {
    requestId,
    complaintId,
    phone,
    displayName,
  }: CallableInput<typeof attachComplaintOwnerContract>,
): Promise<void> {
  const { firestore, caller, now } = context;
  const complaintReference = getComplaintReference(context, complaintId);
  await firestore.runTransaction(async transaction => {
    const [
      complaintSnapshot,
      submissionSnapshot,
      auditSnapshot,
      usageSnapshot,
    ] = await transaction.getAll(
      complaintReference,
      complaintReference.collection('events').doc('submission'),
      getIdempotentReference(
        firestore.collection('auditLog'),
        caller.id,
        requestId,
      ),
      getUsageReference(context, STAFF_COMPLAINT_QUOTA),
    );
    if (auditSnapshot.exists) {
      return;
    }
    const complaint = parseDocument(complaintSchema, complaintSnapshot);
    requireOwnerChangeAccess(complaint, submissionSnapshot, caller);
    const [settings] = await Promise.all([
      loadPublicSettings(context),
      requireAttachable(context, transaction, complaint),
    ]);
    consumeRateLimit(
      context,
      transaction,
      STAFF_COMPLAINT_QUOTA,
      usageSnapshot,
    );

    // After every refusal, so that a refused call does not store the number.
    const owner = await findOrCreateCallerAccount(context, phone, settings);
    await changeComplaint(context, transaction, complaint, {
      author: caller,
      fields: { userId: owner.id, displayName, updatedAt: now },
    });
    addReferenceSms(context, transaction, owner, complaint);
    addAuditEntry(context, transaction, {
      id: auditSnapshot.id,
      action: 'owner_attached',
      targetType: 'complaint',
      targetId: complaintId,
      details: { refNo: complaint.refNo },
    });
  });
}
