import type { CallableInput } from '../../../domain/callableContract';
import { complaintSchema } from '../../../domain/complaints/complaint';
import type { transferComplaintContract } from '../../../domain/complaints/contracts';
import { RefusalError } from '../../../domain/refusal';
import { addAuditEntry } from '../audit/addAuditEntry';
import { listFieldChanges } from '../audit/listFieldChanges';
import { parseDocument } from '../database/documents';
import { propagateTransfer } from '../duplicates/propagation';
import type { CallerContext } from '../runtime/context';
import { buildUrgencyFields } from '../urgency/buildUrgencyFields';
import { changeComplaint } from './changeComplaint';
import { getChangeEventReference, requireUneditedReplay } from './changeReplay';
import {
  getComplaintReference,
  requireComplaintStaff,
  requireOpenComplaint,
} from './complaintAccess';
import { requireActiveCategory } from './requireActiveCategory';

/** A transfer cannot postpone the date that the owner was given. Only an urgent category changes it. */
export async function transferComplaint(
  context: CallerContext,
  input: CallableInput<typeof transferComplaintContract>,
): Promise<void> {
  const { firestore, caller } = context;
  const { complaintId, departmentId, categoryId, text } = input;
  await firestore.runTransaction(async transaction => {
    const [
      complaintSnapshot,
      eventSnapshot,
      departmentSnapshot,
      categorySnapshot,
    ] = await transaction.getAll(
      getComplaintReference(context, complaintId),
      getChangeEventReference(context, input),
      firestore.doc(`departments/${departmentId}`),
      firestore.doc(`categories/${categoryId}`),
    );
    const complaint = parseDocument(complaintSchema, complaintSnapshot);
    // Precedes the access check, because the first attempt ended an officer's access.
    if (eventSnapshot.exists) {
      requireUneditedReplay(
        input,
        eventSnapshot.get('text') === text &&
          complaint.categoryId === categoryId,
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
    const category = requireActiveCategory(
      departmentSnapshot,
      categorySnapshot,
    );
    const urgencyFields = await buildUrgencyFields(
      context,
      { ...complaint, departmentId, categoryId },
      complaint.isUrgent || category.isUrgent,
    );

    await changeComplaint(context, transaction, complaint, {
      author: caller,
      fields: { departmentId, categoryId, ...urgencyFields },
      event: { id: eventSnapshot.id, kind: 'transfer', text },
      ownerNotificationKind: 'complaint_transferred',
      officerNotificationKind: 'complaint_assigned',
    });
    await propagateTransfer(context, transaction, complaint, input);
    addAuditEntry(context, transaction, {
      action: 'transferred',
      targetType: 'complaint',
      targetId: complaintId,
      changes: listFieldChanges(complaint, { departmentId }),
      details: { refNo: complaint.refNo, departmentId, reason: text },
    });
  });
}
