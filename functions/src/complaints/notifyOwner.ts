import type { Complaint } from '../../../domain/complaints/complaint';
import type { NotificationKind } from '../../../domain/notifications/notification';
import type { AtomicWriter } from '../database/documents';
import { addNotification } from '../notifications/addNotification';
import type { ServerContext } from '../runtime/context';
import { findActiveUser } from '../users/findActiveUser';

export async function notifyOwner(
  context: ServerContext,
  writer: AtomicWriter,
  complaint: Complaint,
  kind: NotificationKind,
): Promise<void> {
  const owner = await findActiveUser(context, complaint.userId);
  addNotification(context, writer, owner, {
    kind,
    targetId: complaint.id,
    parameters: { refNo: complaint.refNo },
  });
}
