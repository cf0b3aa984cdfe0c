import {
  dueDateSchema,
  type Complaint,
} from '../../../domain/complaints/complaint';
import type { NotificationKind } from '../../../domain/notifications/notification';
import type { User } from '../../../domain/users/user';
import { deriveAssigneeId } from '../assignments/deriveAssigneeId';
import { addStaffEvents } from '../assignments/staffHistory';
import { addQueueDueDateTask } from '../complaintTasks/complaintTask';
import { updateChangedFields } from '../database/changedFields';
import type { AtomicWriter } from '../database/documents';
import { addNotification } from '../notifications/addNotification';
import { recordVisibilityChange } from '../restore/contentRemoval';
import type { ServerContext } from '../runtime/context';
import { findActiveUser } from '../users/findActiveUser';
import { getComplaintReference } from './complaintAccess';
import {
  addComplaintEvent,
  writePublicProjection,
  type NewComplaintEvent,
} from './complaintWrites';
import { notifyStaff, type StaffNotification } from './notifyStaff';
import { writeOutcomeMarker } from './outcomeMarker';
import { stampModificationTimes } from './stampModificationTimes';

export interface ComplaintChange extends StaffNotification {
  fields: Partial<Complaint>;
  /** The timeline's entry. Its statuses, destination and resolution are derived from `fields`. */
  event?: Pick<
    NewComplaintEvent,
    'id' | 'kind' | 'text' | 'photos' | 'correction' | 'dueLocalDate'
  >;
  ownerNotificationKind?: NotificationKind;
  /** The result of `findOwner`, if the caller has it. Otherwise the owner's notification reads it. */
  owner?: User | null;
  /** The owner gets the inbox item without an alert. */
  isOwnerNotificationSilent?: boolean;
}

function applyChange(
  complaint: Complaint,
  { author, fields, event }: ComplaintChange,
  now: Date,
): Complaint {
  const { status } = fields;
  const changedComplaint = {
    ...complaint,
    ...fields,
    assigneeId: deriveAssigneeId(complaint, fields, author),
    ...(fields.dueAt &&
      complaint.duplicateCount === 0 && {
        queueDueDate: dueDateSchema.parse(fields),
      }),
    ...(event && { updatedAt: now }),
    ...(status && {
      statusHistory: [...complaint.statusHistory, { status, changedAt: now }],
    }),
  };
  return stampModificationTimes(complaint, changedComplaint, now);
}

export async function findOwner(
  context: ServerContext,
  ownerId: string | null,
  author: User | null,
): Promise<User | null> {
  return author?.id === ownerId ? author : findActiveUser(context, ownerId);
}

async function notifyOwner(
  context: ServerContext,
  writer: AtomicWriter,
  { id, refNo, title, userId }: Complaint,
  {
    author,
    event,
    fields: { status },
    owner,
    ownerNotificationKind: kind,
    isOwnerNotificationSilent = false,
  }: ComplaintChange,
): Promise<void> {
  if (!kind) {
    return;
  }
  const isOwnAction = author?.id === userId;
  const recipient =
    owner === undefined ? await findOwner(context, userId, author) : owner;
  addNotification(context, writer, recipient, {
    kind,
    targetId: id,
    targetTitle: title,
    parameters: {
      refNo,
      ...(status && { status }),
      ...(event?.dueLocalDate && { localDate: event.dueLocalDate }),
    },
    isSilent: isOwnAction || isOwnerNotificationSilent,
    read: isOwnAction,
  });
}

/**
 * Gives the owner an event and a silent inbox item for a due date that urgency or a closure moved.
 * A revision and a reopening have their own. `updatedAt` stays, because it orders the unanswered replies.
 */
async function recordRecomputedDueDate(
  context: ServerContext,
  writer: AtomicWriter,
  previous: Complaint,
  next: Complaint,
  { author, fields, event }: ComplaintChange,
): Promise<void> {
  const { dueLocalDate } = next;
  if (
    dueLocalDate === previous.dueLocalDate ||
    event?.dueLocalDate ||
    fields.status
  ) {
    return;
  }
  const dueDateEvent: NewComplaintEvent = {
    kind: 'due_date_change',
    author,
    dueLocalDate,
    dueDateCause: next.isUrgent === previous.isUrgent ? 'closure' : 'urgency',
  };
  // The timeline sorts by `createdAt`, and this event follows its cause.
  const laterContext = { ...context, now: new Date(context.now.getTime() + 1) };
  addComplaintEvent(laterContext, writer, previous, dueDateEvent);
  await notifyOwner(laterContext, writer, next, {
    author,
    fields,
    event: dueDateEvent,
    ownerNotificationKind: 'complaint_due_date_revised',
    isOwnerNotificationSilent: true,
  });
}

/**
 * Adds the changed fields, the public projection, the event and the notifications to one
 * commit, which has a lock or a precondition on `complaint`. Resolves to the changed complaint.
 */
export async function changeComplaint(
  context: ServerContext,
  writer: AtomicWriter,
  complaint: Complaint,
  change: ComplaintChange,
): Promise<Complaint> {
  const { author, event, fields } = change;
  const changedComplaint = applyChange(complaint, change, context.now);
  const reference = getComplaintReference(context, complaint.id);
  if (!updateChangedFields(writer, reference, complaint, changedComplaint)) {
    // `createPreconditionWriter` needs an update, and a reply at `updatedAt` can change no field.
    writer.update(reference, { id: complaint.id });
  }
  writePublicProjection(context, writer, changedComplaint);
  recordVisibilityChange(context, writer, complaint, changedComplaint);
  writeOutcomeMarker(context, writer, complaint, changedComplaint);
  addStaffEvents(context, writer, complaint, changedComplaint, author);
  const { id, primaryComplaintId, duplicateCount } = complaint;
  if (fields.dueAt && (primaryComplaintId !== null || duplicateCount > 0)) {
    addQueueDueDateTask(context, writer, primaryComplaintId ?? id);
  }
  if (event) {
    addComplaintEvent(context, writer, complaint, {
      ...event,
      author,
      fromStatus: fields.status ? complaint.status : null,
      toStatus: fields.status ?? null,
      toDepartmentId: fields.departmentId ?? null,
      resolutionNote: fields.resolutionNote ?? null,
      resolutionPhoto: fields.resolutionPhoto ?? null,
    });
  }
  await Promise.all([
    notifyOwner(context, writer, changedComplaint, change),
    notifyStaff(context, writer, complaint, changedComplaint, change),
    recordRecomputedDueDate(
      context,
      writer,
      complaint,
      changedComplaint,
      change,
    ),
  ]);
  return changedComplaint;
}

/** Every transition has an event and notifies the owner. */
export function buildStatusChange(
  author: User | null,
  fields: Partial<Complaint> & Pick<Complaint, 'status'>,
  text: string | null,
): ComplaintChange {
  return {
    author,
    fields,
    event: { kind: 'status_change', text },
    ownerNotificationKind: 'complaint_status_changed',
  };
}
