import type { DocumentReference } from 'firebase-admin/firestore';
import type { CallableInput } from '../../../domain/callableContract';
import { complaintSchema } from '../../../domain/complaints/complaint';
import type { transferComplaintContract } from '../../../domain/complaints/contracts';
import { RefusalError } from '../../../domain/refusal';
import { addAuditEntry } from '../audit/addAuditEntry';
import { listFieldChanges } from '../audit/listFieldChanges';
import { parseDocument, type AtomicWriter } from '../database/documents';
import {
  commitWithLockFallback,
  createPreconditionWriter,
  requireUnchanged,
} from '../database/optimisticWrites';
import { readDocuments } from '../database/prefetch';
import { propagateTransfer } from '../duplicates/propagation';
import type { CallerContext, CallerIdContext } from '../runtime/context';
import { buildUrgencyFields } from '../urgency/buildUrgencyFields';
import { changeComplaint } from './changeComplaint';
import { getChangeEventReference, requireUneditedReplay } from './changeReplay';
import {
  getComplaintReference,
  requireComplaintStaff,
  requireOpenComplaint,
} from './complaintAccess';
import { requireActiveCategory } from './requireActiveCategory';

type Input = CallableInput<typeof transferComplaintContract>;

export function listTransferReads(
  context: CallerIdContext,
  input: Input,
): DocumentReference[] {
  const { firestore } = context;
  return [
    getComplaintReference(context, input.complaintId),
    firestore.doc(`departments/${input.departmentId}`),
    firestore.doc(`categories/${input.categoryId}`),
    ...(input.requestId ? [getChangeEventReference(context, input)] : []),
  ];
}

async function writeTransfer(
  context: CallerContext,
  commitWriter: AtomicWriter,
  input: Input,
): Promise<void> {
  const { caller } = context;
  const { complaintId, departmentId, categoryId, text } = input;
  const [
    complaintSnapshot,
    departmentSnapshot,
    categorySnapshot,
    eventSnapshot,
  ] = await readDocuments(context, listTransferReads(context, input));
  const complaint = parseDocument(complaintSchema, complaintSnapshot);
  // Precedes the access check, because the first attempt ended an officer's access.
  if (input.requestId && eventSnapshot.exists) {
    requireUneditedReplay(
      input,
      eventSnapshot.get('text') === text && complaint.categoryId === categoryId,
    );
    return;
  }

  requireComplaintStaff(complaint, caller);
  requireOpenComplaint(complaint);
  if (complaint.departmentId === departmentId) {
    throw new RefusalError(
      'same-department',
      `complaintId=${complaintId} already has departmentId=${departmentId}`,
      { field: 'departmentId' },
    );
  }
  const category = requireActiveCategory(departmentSnapshot, categorySnapshot);
  const urgencyFields = await buildUrgencyFields(
    context,
    { ...complaint, departmentId, categoryId },
    complaint.isUrgent || category.isUrgent,
  );

  const writer = createPreconditionWriter(commitWriter, complaintSnapshot);
  requireUnchanged(writer, departmentSnapshot);
  requireUnchanged(writer, categorySnapshot);
  await changeComplaint(context, writer, complaint, {
    author: caller,
    fields: { departmentId, categoryId, ...urgencyFields },
    event: {
      id: getChangeEventReference(context, input).id,
      kind: 'transfer',
      text,
    },
    ownerNotificationKind: 'complaint_transferred',
    officerNotificationKind: 'complaint_assigned',
  });
  await propagateTransfer(context, writer, complaint, input);
  addAuditEntry(context, writer, {
    action: 'transferred',
    targetType: 'complaint',
    targetId: complaintId,
    changes: listFieldChanges(complaint, { departmentId }),
    details: { refNo: complaint.refNo, departmentId, reason: text },
  });
}

/** A transfer cannot postpone the date that the owner was given. Only an urgent category changes it. */
export function transferComplaint(
  context: CallerContext,
  input: Input,
): Promise<void> {
  return commitWithLockFallback(
    context.firestore,
    getComplaintReference(context, input.complaintId),
    writer => writeTransfer(context, writer, input),
  );
}
