import * as z from 'zod';
import { dateTimeSchema } from '../dateTime';
import { attachmentSchema, type Attachment } from '../media/attachment';
import { createOpenEnumSchema } from '../openEnum';
import { revisionSchema } from '../revision';
import { complaintStatusSchema } from './complaintStatus';
import { deadlineBasisSchema } from './deadlineBasis';

export const dueDateSchema = z.object({
  /** The expected date in the governorate's time zone, as `YYYY-MM-DD`. */
  dueLocalDate: z.string(),
  /** `HH:mm` on that date, for a target in hours. */
  dueLocalTime: z.string().nullable().default(null),
  /** `dueLocalTime`, or else the end of `dueLocalDate`. */
  dueAt: dateTimeSchema,
});

export type DueDate = z.infer<typeof dueDateSchema>;

/** `complaints/{id}`. */
export const complaintSchema = z.object({
  id: z.string(),
  refNo: z.string(),
  /** Null after the owner deletes their account. */
  userId: z.string().nullable(),
  /** The owner's name, copied because officers cannot read `users`. */
  displayName: z.string().nullable(),
  /** The owner's draft. Null for a complaint of format version 1. */
  draftId: z.string().nullable().default(null),
  channel: createOpenEnumSchema(['app', 'staff', 'open311']).default('app'),
  departmentId: z.string(),
  categoryId: z.string(),
  title: z.string(),
  description: z.string(),
  lat: z.number(),
  lng: z.number(),
  addressNote: z.string().nullable(),
  /** Null in a governorate without districts. */
  districtId: z.string().nullable().default(null),
  attachments: z.array(attachmentSchema),
  isPublic: z.boolean(),
  /** Present once retention has erased all that was not public. A private complaint's pin is then approximate. */
  isAnonymised: z.boolean().optional(),
  /** Whether the owner lets the department fetch their phone number. */
  isCallAllowed: z.boolean().default(false),
  isUrgent: z.boolean().default(false),
  assigneeId: z.string().nullable().default(null),
  /** Set on a duplicate, which follows its primary and is not in the queue. */
  primaryComplaintId: z.string().nullable().default(null),
  /** The number of complaints whose primary this is. */
  duplicateCount: z.number().default(0),
  /** The number of changes that this complaint has passed on to its duplicates. */
  groupUpdateCount: z.number().default(0),
  /** For a duplicate: the primary's `groupUpdateCount` that it has reached. */
  appliedGroupUpdateCount: z.number().default(0),
  /** The first escalation of this complaint or of one of its duplicates. The queue marks it. */
  escalatedAt: dateTimeSchema.nullable().default(null),
  /** When this complaint's own owner used their one escalation. */
  ownerEscalatedAt: dateTimeSchema.nullable().default(null),
  status: complaintStatusSchema,
  /** Oldest first. */
  statusHistory: z.array(
    z.object({ status: complaintStatusSchema, changedAt: dateTimeSchema }),
  ),
  supportCount: z.number(),
  hidden: z.boolean(),
  moderationReason: z.string().nullable(),
  /** Ids of the photos that an admin removed from the public projection. */
  hiddenAttachmentIds: z.array(z.string()),
  rating: z.number().nullable(),
  /** True from the owner's reply until the department answers. */
  hasUnansweredReply: z.boolean(),
  /** The `createdAt` of the newest internal note, so that the assignee's app fetches notes only after a change. */
  lastInternalNoteAt: dateTimeSchema.nullable().default(null),
  resolutionNote: z.string().nullable(),
  resolutionPhoto: attachmentSchema.nullable(),
  ...dueDateSchema.shape,
  /** The earliest due date of this complaint and its duplicates, which staff work to. Null before its migration. */
  queueDueDate: dueDateSchema.nullable().default(null),
  /** Null for a due date that version 0.1.0 computed. */
  deadlineBasis: deadlineBasisSchema.nullable().default(null),
  /** The due date that statistics use, which a revision or reopening leaves unchanged. Null before its migration. */
  originalDueAt: dateTimeSchema.nullable().default(null),
  resolvedAt: dateTimeSchema.nullable(),
  /** This field and the next derive from `resolvedAt`; aggregation queries need them stored. */
  resolutionDays: z.number().nullable(),
  isResolvedOnTime: z.boolean().nullable(),
  // Only corrections, revised dates and changes of urgency are revisions.
  ...revisionSchema.shape,
  createdAt: dateTimeSchema,
  updatedAt: dateTimeSchema,
  /** Unlike `updatedAt`, it also follows urgency, due dates, moderation and links. Null before its migration. */
  modifiedAt: dateTimeSchema.nullable().default(null),
  /** The last change of the public projection, except its count and a redrawn district. Null before the first. */
  publicModifiedAt: dateTimeSchema.nullable().default(null),
});

export type Complaint = z.infer<typeof complaintSchema>;

/** Returns the owner's photos and the officer's resolution photo. */
export function listComplaintPhotos({
  attachments,
  resolutionPhoto,
}: Complaint): Attachment[] {
  const photos = attachments.filter(attachment => attachment.kind === 'photo');
  return resolutionPhoto ? [...photos, resolutionPhoto] : photos;
}
