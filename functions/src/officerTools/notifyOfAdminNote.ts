import type { Complaint } from '../../../domain/complaints/complaint';
import { listActiveOfficers } from '../assignments/departmentStaff';
import { addStaffNotifications } from '../complaints/notifyStaff';
import type { AtomicWriter } from '../database/documents';
import type { ServerContext } from '../runtime/context';

/**
 * Notifies the assignee, or every officer who can read the note if there is none. With
 * `channel=staff` it notifies all of them: the assignee can be the owner, who cannot read
 * the note, and recipients that depended on that would reveal the owner.
 */
export async function notifyOfAdminNote(
  context: ServerContext,
  writer: AtomicWriter,
  complaint: Complaint,
): Promise<void> {
  const officers = await listActiveOfficers(context, complaint.departmentId);
  const readers = officers.filter(({ id }) => id !== complaint.userId);
  const assignee = readers.find(({ id }) => id === complaint.assigneeId);
  addStaffNotifications(
    context,
    writer,
    complaint,
    'complaint_admin_note',
    assignee && complaint.channel !== 'staff' ? [assignee] : readers,
  );
}
