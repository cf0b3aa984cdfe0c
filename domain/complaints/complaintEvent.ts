import * as z from 'zod';
import { dateTimeSchema } from '../dateTime';
import { attachmentSchema } from '../media/attachment';
import { createOpenEnumSchema } from '../openEnum';
import { ROLES } from '../users/user';
import { complaintStatusSchema } from './complaintStatus';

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
    'escalation',
    'unpublished',
  ]),
  fromStatus: complaintStatusSchema.nullable(),
  toStatus: complaintStatusSchema.nullable(),
  /** The destination of a transfer. */
  toDepartmentId: z.string().nullable(),
  text: z.string().nullable(),
  /** Copies of the complaint's fields, which a reopening clears. */
  resolutionNote: z.string().nullable().default(null),
  resolutionPhoto: attachmentSchema.nullable().default(null),
  createdAt: dateTimeSchema,
});

export type ComplaintEvent = z.infer<typeof complaintEventSchema>;

export function isReopeningEvent({
  fromStatus,
  toStatus,
}: ComplaintEvent): boolean {
  return fromStatus === 'resolved' && toStatus === 'in_progress';
}
