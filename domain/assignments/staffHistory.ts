import * as z from 'zod';
import { dateTimeSchema } from '../dateTime';
import { createOpenEnumSchema } from '../openEnum';

/** `complaints/{complaintId}/staffEvents/{id}`. The rules keep it from the complaint's owner. */
export const staffEventSchema = z.object({
  id: z.string(),
  kind: createOpenEnumSchema([
    'assigned',
    'unassigned',
    'urgency_set',
    'urgency_cleared',
    'linked',
    'unlinked',
  ]),
  /** Null for the system and for a deleted account. */
  authorId: z.string().nullable(),
  isAutomatic: z.boolean(),
  /** The officer who received or lost the complaint. Null for a deleted account and for the other kinds. */
  assigneeId: z.string().nullable(),
  createdAt: dateTimeSchema,
});

export type StaffEvent = z.infer<typeof staffEventSchema>;

/**
 * `complaints/{complaintId}/staffNames/{userId}`: the name that a staff member had when they last
 * acted on or received the complaint. The rules keep it from the complaint's owner.
 */
export const staffNameSchema = z.object({
  id: z.string(),
  userId: z.string(),
  displayName: z.string(),
});

export type StaffName = z.infer<typeof staffNameSchema>;
