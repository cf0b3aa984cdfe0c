import type { CallableInput } from '../../../domain/callableContract';
import type { transferComplaintContract } from '../../../domain/complaints/contracts';
import { RefusalError } from '../../../domain/refusal';
import { addAuditEntry } from '../audit/addAuditEntry';
import type { CallerContext } from '../runtime/context';
import { changeComplaint } from './changeComplaint';
import {
  readComplaint,
  requireComplaintStaff,
  requireOpenComplaint,
} from './complaintAccess';
import { requireActiveCategory } from './requireActiveCategory';

/** The due date stays, so that passing a complaint on cannot postpone the date that its owner was given. */
export async function transferComplaint(
  context: CallerContext,
  {
    complaintId,
    departmentId,
    categoryId,
    text,
  }: CallableInput<typeof transferComplaintContract>,
): Promise<void> {
  const { firestore, caller } = context;
  await firestore.runTransaction(async transaction => {
    const [complaint, [departmentSnapshot, categorySnapshot]] =
      await Promise.all([
        readComplaint(context, transaction, complaintId),
        transaction.getAll(
          firestore.doc(`departments/${departmentId}`),
          firestore.doc(`categories/${categoryId}`),
        ),
      ]);
    requireComplaintStaff(complaint, caller);
    requireOpenComplaint(complaint);
    if (complaint.departmentId === departmentId) {
      throw new RefusalError(
        'same-department',
        `complaintId=${complaintId} already has departmentId=${departmentId}`,
        { field: 'departmentId' },
      );
    }
    requireActiveCategory(departmentSnapshot, categorySnapshot);

    await changeComplaint(context, transaction, complaint, {
      author: caller,
      fields: { departmentId, categoryId },
      event: { kind: 'transfer', text },
      ownerNotificationKind: 'complaint_transferred',
      officerNotificationKind: 'complaint_assigned',
    });
    addAuditEntry(context, transaction, {
      action: 'transferred',
      targetType: 'complaint',
      targetId: complaintId,
      details: { refNo: complaint.refNo, departmentId },
    });
  });
}
