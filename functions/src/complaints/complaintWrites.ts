import type { Complaint } from '../../../domain/complaints/complaint';
import type { ComplaintEvent } from '../../../domain/complaints/complaintEvent';
import {
  buildPublicComplaint,
  isPubliclyVisible,
} from '../../../domain/complaints/publicComplaint';
import { listAttachmentUrls } from '../../../domain/media/attachment';
import type { User } from '../../../domain/users/user';
import { writeStaffName } from '../assignments/staffHistory';
import { addComplaintTask } from '../complaintTasks/complaintTask';
import { upsertFields } from '../database/changedFields';
import type { AtomicWriter } from '../database/documents';
import type { ServerContext } from '../runtime/context';
import {
  getComplaintReference,
  getPublicComplaintReference,
} from './complaintAccess';
import { findSupporterUpdate } from './supporterUpdate';

export interface NewComplaintEvent extends Partial<
  Pick<
    ComplaintEvent,
    | 'id'
    | 'fromStatus'
    | 'toStatus'
    | 'toDepartmentId'
    | 'text'
    | 'photos'
    | 'resolutionNote'
    | 'resolutionPhoto'
    | 'correction'
    | 'dueLocalDate'
    | 'dueDateCause'
  >
> {
  kind: ComplaintEvent['kind'];
  /** Null for the system. */
  author: Pick<User, 'id' | 'role' | 'displayName'> | null;
}

export function writePublicProjection(
  context: Pick<ServerContext, 'firestore'>,
  writer: AtomicWriter,
  complaint: Complaint,
): void {
  const reference = getPublicComplaintReference(context, complaint.id);
  if (isPubliclyVisible(complaint)) {
    upsertFields(writer, reference, buildPublicComplaint(complaint));
  } else {
    writer.delete(reference);
  }
}

/** `complaint` is the state before the event. */
export function addComplaintEvent(
  context: ServerContext,
  writer: AtomicWriter,
  complaint: Complaint,
  { author, ...newEvent }: NewComplaintEvent,
): void {
  const complaintReference = getComplaintReference(context, complaint.id);
  const events = complaintReference.collection('events');
  const event: ComplaintEvent = {
    id: events.doc().id,
    complaintId: complaint.id,
    departmentId: complaint.departmentId,
    authorId: author?.id ?? null,
    authorRole: author?.role ?? 'system',
    fromStatus: null,
    toStatus: null,
    toDepartmentId: null,
    text: null,
    photos: [],
    resolutionNote: null,
    resolutionPhoto: null,
    createdAt: context.now,
    ...newEvent,
  };
  writer.create(events.doc(event.id), {
    ...event,
    // Media storage finds a photo's event by this field.
    photoUrls: listAttachmentUrls(event.photos),
  });
  if (author && author.role !== 'citizen') {
    writeStaffName(writer, complaintReference, author);
  }
  const update = findSupporterUpdate(event);
  if (update && complaint.supportCount > 0 && isPubliclyVisible(complaint)) {
    addComplaintTask(context, writer, { kind: 'notify_supporters', update });
  }
}
