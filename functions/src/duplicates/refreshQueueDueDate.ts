import {
  complaintSchema,
  dueDateSchema,
} from '../../../domain/complaints/complaint';
import { getComplaintReference } from '../complaints/complaintAccess';
import { updateChangedFields } from '../database/changedFields';
import { parseDocument, parseDocuments } from '../database/documents';
import type { ServerContext } from '../runtime/context';

/** Sets `queueDueDate` to the earliest due date of the complaint and its duplicates. */
export function refreshQueueDueDate(
  context: ServerContext,
  complaintId: string,
): Promise<void> {
  const { firestore } = context;
  const reference = getComplaintReference(context, complaintId);
  return firestore.runTransaction(async transaction => {
    const complaint = parseDocument(
      complaintSchema,
      await transaction.get(reference),
    );
    // Each later change of a duplicate adds another task, so the query needs no lock.
    const [duplicateDueDate] = parseDocuments(
      dueDateSchema,
      await firestore
        .collection('complaints')
        .where('primaryComplaintId', '==', complaintId)
        .orderBy('dueAt')
        .limit(1)
        .get(),
    );
    updateChangedFields(transaction, reference, complaint, {
      queueDueDate:
        duplicateDueDate && duplicateDueDate.dueAt < complaint.dueAt
          ? duplicateDueDate
          : dueDateSchema.parse(complaint),
    });
  });
}
