import type { Complaint } from '../../../domain/complaints/complaint';
import type { ComplaintTransition } from '../../../domain/complaints/transitions';
import type { AtomicWriter } from '../database/documents';
import type { CallerContext } from '../runtime/context';
import { removeFromGroup } from './groupMembership';
import { addGroupUpdate } from './groupUpdate';

interface SharedText {
  text: string | null;
  isSharedWithGroup?: boolean | null;
}

/** Adds the effect of a transition on the group to its commit. `complaint` already has the new status. */
export function propagateTransition(
  context: CallerContext,
  writer: AtomicWriter,
  complaint: Complaint,
  { name, actor, toStatus }: ComplaintTransition,
  { text, isSharedWithGroup }: SharedText,
): void {
  if (name === 'close') {
    return;
  }
  // After any other transition, a duplicate no longer waits for the primary's outcome.
  if (name !== 'receive' && name !== 'start') {
    removeFromGroup(context, writer, complaint);
  }
  if (actor === 'owner' || (name === 'reject' && !isSharedWithGroup)) {
    addGroupUpdate(context, writer, complaint, { type: 'promotion' });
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
export function propagateTransfer(
  context: CallerContext,
  writer: AtomicWriter,
  complaint: Complaint,
  { departmentId, categoryId }: Pick<Complaint, 'departmentId' | 'categoryId'>,
): void {
  removeFromGroup(context, writer, complaint);
  addGroupUpdate(context, writer, complaint, {
    type: 'transfer',
    departmentId,
    categoryId,
  });
}
