import type { Complaint } from '../../../domain/complaints/complaint';
import {
  isOpenComplaintStatus,
  type ComplaintStatus,
} from '../../../domain/complaints/complaintStatus';
import {
  listForwardTransitions,
  listTransitions,
  type ComplaintTransition,
} from '../../../domain/complaints/transitions';
import {
  listAttachmentUrls,
  type AttachmentOwner,
} from '../../../domain/media/attachment';
import { getDisclosedOwnerId } from '../../../domain/telephone/getDisclosedOwnerId';
import { applyTransitions } from '../complaints/applyTransitions';
import { changeComplaint } from '../complaints/changeComplaint';
import {
  getComplaintReference,
  readComplaint,
} from '../complaints/complaintAccess';
import type { AtomicWriter } from '../database/documents';
import { buildRevisedDeadline } from '../deadlines/computeDeadline';
import { buildDueDateChange } from '../fieldWork/buildDueDateChange';
import { copyAttachment } from '../media/attachments';
import {
  findPhoto,
  writePhotoVisibility,
} from '../moderation/writePhotoVisibility';
import type { CallerContext } from '../runtime/context';
import { removeFromGroup } from './groupMembership';
import {
  isNextUpdate,
  type GroupChange,
  type GroupUpdate,
} from './groupUpdate';

function listOfficerTransitions(
  { status }: Complaint,
  toStatus: ComplaintStatus,
): ComplaintTransition[] {
  return toStatus === 'rejected'
    ? listTransitions(status, 'officer').filter(({ name }) => name === 'reject')
    : listForwardTransitions(status, toStatus);
}

function canFollow(
  duplicate: Complaint,
  { change, authorId }: GroupUpdate,
): boolean {
  if (change.type !== 'transition') {
    return true;
  }
  // An officer must not decide a complaint that they filed as a citizen. One that staff filed
  // for their number follows, because unlinking it would reveal its owner.
  if (getDisclosedOwnerId(duplicate) === authorId) {
    return false;
  }
  return (
    change.toStatus !== 'rejected' ||
    listOfficerTransitions(duplicate, 'rejected').length > 0
  );
}

async function applyChange(
  context: CallerContext,
  writer: AtomicWriter,
  duplicate: Complaint,
  change: GroupChange,
): Promise<void> {
  const author = context.caller;
  const owner: AttachmentOwner = {
    ownerType: 'complaint',
    ownerId: duplicate.id,
  };
  if (change.type === 'transition') {
    const { resolutionPhoto } = change.content;
    await applyTransitions(
      context,
      writer,
      duplicate,
      listOfficerTransitions(duplicate, change.toStatus),
      {
        ...change.content,
        resolutionPhoto:
          resolutionPhoto &&
          (await copyAttachment(context, resolutionPhoto, owner)),
      },
    );
  } else if (change.type === 'reply' && duplicate.status !== 'closed') {
    const photoCopies = await Promise.all(
      change.photos.map(photo => copyAttachment(context, photo, owner)),
    );
    await changeComplaint(context, writer, duplicate, {
      author,
      fields: {},
      event: {
        kind: 'reply',
        text: change.text,
        photos: photoCopies.filter(photo => photo !== null),
      },
      ownerNotificationKind: 'complaint_replied',
    });
  } else if (
    change.type === 'dueDate' &&
    isOpenComplaintStatus(duplicate.status)
  ) {
    const { dueLocalDate, timeZone, text } = change;
    const deadline = buildRevisedDeadline(duplicate, dueLocalDate, timeZone);
    await changeComplaint(
      context,
      writer,
      duplicate,
      buildDueDateChange(author, deadline, text),
    );
  } else if (change.type === 'photoVisibility') {
    const photo = findPhoto(duplicate, change.attachmentId);
    if (photo) {
      await writePhotoVisibility(
        context,
        writer,
        duplicate,
        { attachmentIds: [photo.id], urls: listAttachmentUrls([photo]) },
        change.hidden,
      );
    }
  } else if (change.type === 'transfer') {
    const { departmentId, categoryId } = change;
    await changeComplaint(context, writer, duplicate, {
      author,
      fields: { departmentId, categoryId },
      event: { kind: 'transfer', text: null },
      ownerNotificationKind: 'complaint_transferred',
    });
  }
}

/** Applies an officer's change of the primary to one duplicate, at most once. `context.caller` is that officer. */
export function updateDuplicate(
  context: CallerContext,
  update: GroupUpdate,
  complaintId: string,
): Promise<void> {
  return context.firestore.runTransaction(async transaction => {
    const duplicate = await readComplaint(context, transaction, complaintId);
    if (!isNextUpdate(duplicate, update)) {
      return;
    }
    if (!canFollow(duplicate, update)) {
      await removeFromGroup(context, transaction, duplicate);
      return;
    }
    // One run can apply several updates, and the timeline sorts by `createdAt`.
    const now = new Date(
      Math.max(context.now.getTime(), duplicate.updatedAt.getTime() + 1),
    );
    await applyChange(
      { ...context, now },
      transaction,
      duplicate,
      update.change,
    );
    transaction.update(getComplaintReference(context, complaintId), {
      appliedGroupUpdateCount: update.sequenceNumber,
      // The officer acted on the primary, so they have not read this owner's reply.
      hasUnansweredReply: duplicate.hasUnansweredReply,
    });
  });
}
