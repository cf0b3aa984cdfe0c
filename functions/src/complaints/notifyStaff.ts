import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Complaint } from '../../../domain/complaints/complaint';
import type { NotificationKind } from '../../../domain/notifications/notification';
import type { User } from '../../../domain/users/user';
import type { AtomicWriter } from '../database/documents';
import {
  addFollowUpNotification,
  listUnreadNotifications,
} from '../notifications/followUps';
import type { ServerContext } from '../runtime/context';
import { listUrgentRecipientsOfChange } from '../urgency/urgentAlerts';
import { listAdmins, listOfficers } from '../users/listStaff';

export interface StaffNotification {
  /** Null for a job. */
  author: User | null;
  /** For the officers of the department that has the complaint after the change. */
  officerNotificationKind?: NotificationKind;
  /** Raises no alert for an officer who has an unread notification about the complaint. */
  isFollowUp?: boolean;
}

export function addStaffNotifications(
  context: ServerContext,
  writer: AtomicWriter,
  { id, refNo, title }: Complaint,
  kind: NotificationKind,
  recipients: User[],
  unreadSnapshots: QueryDocumentSnapshot[] = [],
): void {
  for (const recipient of recipients) {
    addFollowUpNotification(
      context,
      writer,
      recipient,
      { kind, targetId: id, targetTitle: title, parameters: { refNo } },
      unreadSnapshots,
    );
  }
}

/** An urgent alert replaces its recipient's other notification of the same change. */
export async function notifyStaff(
  context: ServerContext,
  writer: AtomicWriter,
  previous: Complaint,
  next: Complaint,
  { author, officerNotificationKind: kind, isFollowUp }: StaffNotification,
): Promise<void> {
  const [urgentRecipients, officers, unreadSnapshots] = await Promise.all([
    listUrgentRecipientsOfChange(context, previous, next, author?.id),
    kind ? listOfficers(context, next.departmentId) : [],
    kind && isFollowUp ? listUnreadNotifications(context, next.id) : [],
  ]);
  addStaffNotifications(
    context,
    writer,
    next,
    'complaint_urgent',
    urgentRecipients,
  );
  if (!kind) {
    return;
  }
  const skippedIds = urgentRecipients.map(({ id }) => id);
  const recipients = officers.filter(({ id }) => !skippedIds.includes(id));
  addStaffNotifications(
    context,
    writer,
    next,
    kind,
    recipients,
    unreadSnapshots,
  );

  const isTransfer = previous.departmentId !== next.departmentId;
  if (isTransfer && officers.every(officer => officer.suspended)) {
    const admins = await listAdmins(context);
    addStaffNotifications(context, writer, next, 'complaint_unstaffed', admins);
  }
}
