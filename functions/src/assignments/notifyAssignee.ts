import type { Complaint } from '../../../domain/complaints/complaint';
import { isOpenComplaintStatus } from '../../../domain/complaints/complaintStatus';
import type { User } from '../../../domain/users/user';
import { getComplaintReference } from '../complaints/complaintAccess';
import type { AtomicWriter } from '../database/documents';
import {
  addNotification,
  type NewNotification,
} from '../notifications/addNotification';
import type { ServerContext } from '../runtime/context';
import { writeStaffName } from './staffHistory';

/** For an assignment that `assignee` did not make: stores their name, and notifies them if `complaint` is open. */
export function notifyAssignee(
  context: ServerContext,
  writer: AtomicWriter,
  { id, title, refNo, status }: Complaint,
  assignee: User,
  notificationFields: Pick<NewNotification, 'id' | 'isSilent'> = {},
): void {
  writeStaffName(writer, getComplaintReference(context, id), assignee);
  if (isOpenComplaintStatus(status)) {
    addNotification(context, writer, assignee, {
      kind: 'complaint_assigned_to_officer',
      targetId: id,
      targetTitle: title,
      parameters: { refNo },
      ...notificationFields,
    });
  }
}
