import type { Complaint } from '../../../domain/complaints/complaint';
import type { ComplaintStatus } from '../../../domain/complaints/complaintStatus';
import type { User } from '../../../domain/users/user';
import type { AtomicWriter } from '../database/documents';
import { addNotification } from '../notifications/addNotification';
import type { ServerContext } from '../runtime/context';
import { findActiveUser } from '../users/findActiveUser';
import { addComplaintEvent, saveComplaint } from './complaintWrites';

interface StatusChange {
  toStatus: ComplaintStatus;
  /** Null for the auto-close job. */
  author: User | null;
  text: string | null;
}

/** Adds a transition's complaint, public projection, event and owner notification to one commit. */
export async function writeStatusChange(
  context: ServerContext,
  writer: AtomicWriter,
  complaint: Complaint,
  { toStatus, author, text }: StatusChange,
): Promise<void> {
  const { now } = context;
  const isOwnAction = author !== null && author.id === complaint.userId;
  const owner = isOwnAction
    ? author
    : await findActiveUser(context, complaint.userId);

  saveComplaint(context, writer, {
    ...complaint,
    status: toStatus,
    statusHistory: [
      ...complaint.statusHistory,
      { status: toStatus, changedAt: now },
    ],
    updatedAt: now,
  });
  addComplaintEvent(context, writer, complaint, {
    kind: 'status_change',
    authorId: author?.id ?? null,
    authorRole: author?.role ?? 'system',
    fromStatus: complaint.status,
    toStatus,
    text,
  });
  addNotification(context, writer, owner, {
    kind: 'complaint_status_changed',
    targetId: complaint.id,
    parameters: { refNo: complaint.refNo, status: toStatus },
    isSilent: isOwnAction,
    read: isOwnAction,
  });
}
