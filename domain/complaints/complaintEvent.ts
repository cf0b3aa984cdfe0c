import * as z from 'zod';
import { dateTimeSchema } from '../dateTime';
import { coordinatesSchema } from '../geography/coordinates';
import { bilingualNameSchema } from '../language';
import { attachmentSchema } from '../media/attachment';
import { createOpenEnumSchema } from '../openEnum';
import { ROLES } from '../users/user';
import { complaintStatusSchema } from './complaintStatus';

/** Has the fields of each detail that an officer corrected. The names are those at that time. */
const correctionSchema = z
  .object({
    categoryName: bilingualNameSchema,
    previousCategoryName: bilingualNameSchema,
    previousPin: coordinatesSchema,
  })
  .partial();

export type Correction = z.infer<typeof correctionSchema>;

/** `complaints/{complaintId}/events/{id}`. */
export const complaintEventSchema = z.object({
  id: z.string(),
  complaintId: z.string(),
  /** Null for the system and for a deleted account. */
  authorId: z.string().nullable(),
  authorRole: z.enum([...ROLES, 'system']).catch('system'),
  /** The responsible department when the event was written; shown as an officer's name. */
  departmentId: z.string(),
  kind: createOpenEnumSchema([
    'status_change',
    'reply',
    'transfer',
    'correction',
    'due_date_change',
    'escalation',
    'unpublished',
  ]),
  fromStatus: complaintStatusSchema.nullable(),
  toStatus: complaintStatusSchema.nullable(),
  /** The destination of a transfer. */
  toDepartmentId: z.string().nullable(),
  text: z.string().nullable(),
  /** A reply's photos. They are never public. */
  photos: z.array(attachmentSchema).default([]),
  /** Copies of the complaint's fields, which a reopening clears. */
  resolutionNote: z.string().nullable().default(null),
  resolutionPhoto: attachmentSchema.nullable().default(null),
  correction: correctionSchema.optional(),
  /** The new date of a `due_date_change`. */
  dueLocalDate: z.string().optional(),
  /** Absent when an officer chose `dueLocalDate`. */
  dueDateCause: createOpenEnumSchema(['closure', 'urgency']).optional(),
  createdAt: dateTimeSchema,
});

export type ComplaintEvent = z.infer<typeof complaintEventSchema>;

export function isReopeningEvent({
  fromStatus,
  toStatus,
}: ComplaintEvent): boolean {
  return fromStatus === 'resolved' && toStatus === 'in_progress';
}
