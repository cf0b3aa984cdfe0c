import type {
  DocumentReference,
  DocumentSnapshot,
  Query,
  WriteBatch,
} from 'firebase-admin/firestore';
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
import {
  commitOptimisticBatch,
  createPreconditionWriter,
} from '../database/optimisticWrites';
import {
  readDocuments,
  readGuardedQuery,
  type Read,
} from '../database/prefetch';
import { consumeRateLimit, getUsageReference } from '../rateLimits/rateLimit';
import type { CallerContext, CallerIdContext } from '../runtime/context';
import {
  getPublicSettingsReference,
  requirePublicSettings,
} from '../settings/loadSettings';
import {
  findOrCreateCallerAccount,
  listCallerAccountReads,
} from './findOrCreateCallerAccount';
import { addReferenceSms } from './referenceSms';
import { requireOwnerChangeAccess } from './requireOwnerChangeAccess';

type Input = CallableInput<typeof attachComplaintOwnerContract>;

function buildOwnerEventsQuery(
  context: CallerIdContext,
  complaintId: string,
): Query {
  return getComplaintReference(context, complaintId)
    .collection('events')
    .where('authorRole', '==', 'citizen')
    .limit(1);
}

/** The new owner reads the whole timeline, so it must have no event by the previous owner. */
async function requireAttachable(
  context: CallerContext,
  complaint: Complaint,
  complaintSnapshot: DocumentSnapshot,
): Promise<void> {
  if (!hasDetachedOwner(complaint)) {
    throw new RefusalError(
      'owner-not-detached',
      `complaintId=${complaint.id} has no detached owner`,
    );
  }
  const ownerEvents = await readGuardedQuery(
    context,
    buildOwnerEventsQuery(context, complaint.id),
    complaintSnapshot,
  );
  if (!ownerEvents.empty) {
    throw new RefusalError(
      'previous-owner-has-events',
      `complaintId=${complaint.id} has an event with authorRole=citizen`,
    );
  }
}

function listOwnerAttachmentReferences(
  context: CallerIdContext,
  { requestId, complaintId }: Input,
): DocumentReference[] {
  const { firestore, caller } = context;
  const complaintReference = getComplaintReference(context, complaintId);
  return [
    complaintReference,
    complaintReference.collection('events').doc('submission'),
    getIdempotentReference(
      firestore.collection('auditLog'),
      caller.id,
      requestId,
    ),
    getUsageReference(context, STAFF_COMPLAINT_QUOTA),
    getPublicSettingsReference(context),
  ];
}

export function listOwnerAttachmentReads(
  context: CallerIdContext,
  input: Input,
): Read[] {
  return [
    ...listOwnerAttachmentReferences(context, input),
    buildOwnerEventsQuery(context, input.complaintId),
    ...listCallerAccountReads(context, input.phone),
  ];
}

async function writeOwnerAttachment(
  context: CallerContext,
  batch: WriteBatch,
  input: Input,
): Promise<void> {
  const { caller, now } = context;
  const { complaintId, phone, displayName } = input;
  const [
    complaintSnapshot,
    submissionSnapshot,
    auditSnapshot,
    usageSnapshot,
    settingsSnapshot,
  ] = await readDocuments(
    context,
    listOwnerAttachmentReferences(context, input),
  );
  if (auditSnapshot.exists) {
    return;
  }
  const complaint = parseDocument(complaintSchema, complaintSnapshot);
  requireOwnerChangeAccess(complaint, submissionSnapshot, caller);
  const settings = requirePublicSettings(settingsSnapshot);
  await requireAttachable(context, complaint, complaintSnapshot);
  const writer = createPreconditionWriter(batch, complaintSnapshot);
  consumeRateLimit(context, writer, STAFF_COMPLAINT_QUOTA, usageSnapshot);

  // After every refusal, so that a refused call does not store the number.
  const owner = await findOrCreateCallerAccount(context, phone, settings);
  await changeComplaint(context, writer, complaint, {
    author: caller,
    fields: { userId: owner.id, displayName, updatedAt: now },
  });
  addReferenceSms(context, writer, owner, complaint);
  addAuditEntry(context, writer, {
    id: auditSnapshot.id,
    action: 'owner_attached',
    targetType: 'complaint',
    targetId: complaintId,
    details: { refNo: complaint.refNo },
  });
}

/** Replaces a detached number. Like a filing, it texts the reference, uses the quota and is audited. */
export function attachComplaintOwner(
  context: CallerContext,
  input: Input,
): Promise<void> {
  return commitOptimisticBatch(context.firestore, batch =>
    writeOwnerAttachment(context, batch, input),
  );
}
