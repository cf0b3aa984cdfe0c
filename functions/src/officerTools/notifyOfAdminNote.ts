import type { Complaint } from '../../../domain/complaints/complaint';
import { listActiveOfficers } from '../assignments/departmentStaff';
import { addStaffNotifications } from '../complaints/notifyStaff';
import type { AtomicWriter } from '../database/documents';
import type { ServerContext } from '../runtime/context';

/** Notifies the assignee, or every officer who can act on `complaint` if it has none. */
export async function notifyOfAdminNote(
  context: ServerContext,
  writer: AtomicWriter,
  complaint: Complaint,
): Promise<void> {
  const officers = await listActiveOfficers(context, complaint.departmentId);
  const assignee = officers.find(({ id }) => id === complaint.assigneeId);
  addStaffNotifications(
    context,
    writer,
    complaint,
    'complaint_admin_note',
    assignee
      ? [assignee]
      : officers.filter(({ id }) => id !== complaint.userId),
  );
}
