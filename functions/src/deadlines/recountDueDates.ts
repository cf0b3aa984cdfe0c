import { isDeepStrictEqual } from 'node:util';
import {
  isOpenComplaintStatus,
  OPEN_COMPLAINT_STATUSES,
} from '../../../domain/complaints/complaintStatus';
import { getOriginalDueAt } from '../../../domain/complaints/dueDate';
import { changeComplaint } from '../complaints/changeComplaint';
import { readComplaint } from '../complaints/complaintAccess';
import { processEachDocument } from '../database/processQueryInPages';
import type { ServerContext } from '../runtime/context';
import { loadOfficeCalendar } from './officeCalendar';
import { recountDeadline } from './recountDeadline';

function recountDueDate(
  context: ServerContext,
  complaintId: string,
): Promise<void> {
  return context.firestore.runTransaction(async transaction => {
    const complaint = await readComplaint(context, transaction, complaintId);
    const { status, isUrgent, departmentId, createdAt, dueAt } = complaint;
    if (isUrgent || !isOpenComplaintStatus(status)) {
      return;
    }
    // Read while the complaint is locked, so that of two concurrent tasks the later has the newer closures.
    const calendar = await loadOfficeCalendar(context, departmentId, createdAt);
    const deadline = recountDeadline(complaint, calendar, context.now);
    const skippedPeriods = complaint.deadlineBasis?.closedPeriods ?? [];
    if (
      isDeepStrictEqual(deadline.deadlineBasis.closedPeriods, skippedPeriods)
    ) {
      return;
    }
    const originalDueAt = getOriginalDueAt(complaint);
    const isFirstDueDate = originalDueAt.getTime() === dueAt.getTime();
    await changeComplaint(context, transaction, complaint, {
      author: null,
      fields: {
        ...deadline,
        originalDueAt: isFirstDueDate ? deadline.dueAt : originalDueAt,
      },
    });
  });
}

/** Applies the current closures to each open complaint that is due on or after `fromLocalDate`. */
export function recountDueDates(
  context: ServerContext,
  fromLocalDate: string,
): Promise<void> {
  return processEachDocument(
    context.firestore
      .collection('complaints')
      .where('status', 'in', OPEN_COMPLAINT_STATUSES)
      // In every time zone, a local day ends after the UTC day of the same date starts.
      .where('dueAt', '>', new Date(fromLocalDate)),
    snapshot => recountDueDate(context, snapshot.id),
  );
}
