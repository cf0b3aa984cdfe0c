import type { Complaint } from '../../../domain/complaints/complaint';
import type { NotificationKind } from '../../../domain/notifications/notification';
import type { AtomicWriter } from '../database/documents';
import { addNotification } from '../notifications/addNotification';
import type { ServerContext } from '../runtime/context';
import { listOfficers } from '../users/listStaff';

export async function notifyOfficers(
  context: ServerContext,
  writer: AtomicWriter,
  complaint: Complaint,
  kind: NotificationKind,
): Promise<void> {
  for (const officer of await listOfficers(context, complaint.departmentId)) {
    addNotification(context, writer, officer, {
      kind,
      targetId: complaint.id,
      parameters: { refNo: complaint.refNo },
    });
  }
}
