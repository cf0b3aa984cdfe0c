import type { Complaint } from '../../../domain/complaints/complaint';
import type { ComplaintTransition } from '../../../domain/complaints/transitions';
import { getComplaintReference } from '../complaints/complaintAccess';
import { updateChangedFields } from '../database/changedFields';
import type { AtomicWriter } from '../database/documents';
import type { CallerContext } from '../runtime/context';
import { removeFromGroup } from './groupMembership';
import { addGroupUpdate } from './groupUpdate';

interface SharedText {
  text: string | null;
  isSharedWithGroup?: boolean | null;
}

/** Adds the effect of a transition on the group to its commit. `complaint` already has the new status. */
export async function propagateTransition(
  context: CallerContext,
  writer: AtomicWriter,
  complaint: Complaint,
  { name, actor, toStatus }: ComplaintTransition,
  { text, isSharedWithGroup }: SharedText,
): Promise<void> {
  if (name === 'close') {
    return;
  }
  // After any other transition, a duplicate no longer waits for the primary's outcome.
  if (name !== 'receive' && name !== 'start') {
    await removeFromGroup(context, writer, complaint);
  }
  if (actor === 'owner' || (name === 'reject' && !isSharedWithGroup)) {
    addGroupUpdate(context, writer, complaint, { type: 'promotion' });
    // The successor inherits the mark of an escalated duplicate.
    updateChangedFields(
      writer,
      getComplaintReference(context, complaint.id),
      complaint,
      { escalatedAt: complaint.ownerEscalatedAt },
    );
    return;
  }
  const { resolutionNote, resolutionPhoto } = complaint;
  addGroupUpdate(context, writer, complaint, {
    type: 'transition',
    toStatus,
    content: isSharedWithGroup ? { text, resolutionNote, resolutionPhoto } : {},
  });
}

/** A primary moves with its group, and a duplicate moves alone. The reason is never shared. */
export async function propagateTransfer(
  context: CallerContext,
  writer: AtomicWriter,
  complaint: Complaint,
  { departmentId, categoryId }: Pick<Complaint, 'departmentId' | 'categoryId'>,
): Promise<void> {
  await removeFromGroup(context, writer, complaint);
  addGroupUpdate(context, writer, complaint, {
    type: 'transfer',
    departmentId,
    categoryId,
  });
}
