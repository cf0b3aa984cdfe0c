import type { DocumentReference } from 'firebase-admin/firestore';
import * as z from 'zod';
import type { Complaint } from '../../../domain/complaints/complaint';
import { complaintStatusSchema } from '../../../domain/complaints/complaintStatus';
import { attachmentSchema } from '../../../domain/media/attachment';
import { roleSchema } from '../../../domain/users/user';
import { getComplaintReference } from '../complaints/complaintAccess';
import type { AtomicWriter } from '../database/documents';
import type { CallerContext, ServerContext } from '../runtime/context';

/** Holds only what the officer chose to share, because every duplicate's owner will read it. */
const groupChangeSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('transition'),
    toStatus: complaintStatusSchema,
    content: z
      .object({
        text: z.string().nullable(),
        resolutionNote: z.string().nullable(),
        resolutionPhoto: attachmentSchema.nullable(),
      })
      .partial(),
  }),
  z.object({
    type: z.literal('reply'),
    text: z.string().nullable(),
    photos: z.array(attachmentSchema),
  }),
  z.object({
    type: z.literal('transfer'),
    departmentId: z.string(),
    categoryId: z.string(),
  }),
  z.object({
    type: z.literal('dueDate'),
    dueLocalDate: z.string(),
    timeZone: z.string(),
    text: z.string().nullable(),
  }),
  z.object({
    type: z.literal('photoVisibility'),
    attachmentId: z.string(),
    hidden: z.boolean(),
  }),
  /** The primary has left the group, and the oldest duplicate replaces it. */
  z.object({ type: z.literal('promotion') }),
]);

export type GroupChange = z.infer<typeof groupChangeSchema>;

/**
 * `groupUpdates/{primaryComplaintId}-{sequenceNumber}`: a change of a primary that some of
 * its duplicates have not applied yet. Only the server reads it, and deletes it afterwards.
 */
export const groupUpdateSchema = z.object({
  id: z.string(),
  primaryComplaintId: z.string(),
  /** The primary's `groupUpdateCount` after the change. */
  sequenceNumber: z.number(),
  authorId: z.string(),
  authorRole: roleSchema,
  change: groupChangeSchema,
  /** For a promotion: the new primary, once a page has been committed. */
  successorId: z.string().nullable(),
});

export type GroupUpdate = z.infer<typeof groupUpdateSchema>;

export function getGroupUpdateReference(
  { firestore }: ServerContext,
  { id }: GroupUpdate,
): DocumentReference {
  return firestore.doc(`groupUpdates/${id}`);
}

/** The new document triggers `applyGroupUpdates`. The commit has a lock or a precondition on `primary`. */
export function addGroupUpdate(
  context: CallerContext,
  writer: AtomicWriter,
  primary: Complaint,
  change: GroupChange,
): void {
  if (primary.duplicateCount === 0) {
    return;
  }
  const sequenceNumber = primary.groupUpdateCount + 1;
  const update: GroupUpdate = {
    id: `${primary.id}-${sequenceNumber}`,
    primaryComplaintId: primary.id,
    sequenceNumber,
    authorId: context.caller.id,
    authorRole: context.caller.role,
    change,
    successorId: null,
  };
  writer.update(getComplaintReference(context, primary.id), {
    groupUpdateCount: sequenceNumber,
  });
  writer.create(getGroupUpdateReference(context, update), update);
}

/** False for a complaint that has applied `update`, lacks an earlier one, joined later or has left the group. */
export function isNextUpdate(
  complaint: Pick<Complaint, 'primaryComplaintId' | 'appliedGroupUpdateCount'>,
  update: GroupUpdate,
): boolean {
  return (
    complaint.primaryComplaintId === update.primaryComplaintId &&
    complaint.appliedGroupUpdateCount === update.sequenceNumber - 1
  );
}
