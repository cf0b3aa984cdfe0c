import {
  isWithinReopenWindow,
  listTransitions,
  REOPEN_WINDOW_MS,
} from '../../../domain/complaints/transitions';
import { processEachDocument } from '../database/processQueryInPages';
import type { ServerContext } from '../runtime/context';
import { buildStatusChange, changeComplaint } from './changeComplaint';
import { readComplaint } from './complaintAccess';

function closeComplaint(
  context: ServerContext,
  complaintId: string,
): Promise<void> {
  return context.firestore.runTransaction(async transaction => {
    // The owner can act between the query and this transaction.
    const complaint = await readComplaint(context, transaction, complaintId);
    const [transition] = listTransitions(complaint.status, 'system');
    if (transition && !isWithinReopenWindow(complaint, context.now)) {
      const fields = { status: transition.toStatus, hasUnansweredReply: false };
      await changeComplaint(
        context,
        transaction,
        complaint,
        buildStatusChange(null, fields, null),
      );
    }
  });
}

export async function closeResolvedComplaints(
  context: ServerContext,
): Promise<void> {
  const query = context.firestore
    .collection('complaints')
    .where('status', '==', 'resolved')
    .where(
      'resolvedAt',
      '<=',
      new Date(context.now.getTime() - REOPEN_WINDOW_MS),
    );
  await processEachDocument(query, snapshot =>
    closeComplaint(context, snapshot.id),
  );
}
