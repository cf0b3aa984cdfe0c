import * as z from 'zod';
import { dateTimeSchema } from '../dateTime';
import { revisionSchema } from '../revision';
import { roleSchema } from '../users/user';

/** `complaints/{complaintId}/internalNotes/{id}`. The rules keep it from the complaint's owner. */
export const internalNoteSchema = z.object({
  id: z.string(),
  /** This field and the next are null after the author deletes their account. */
  authorId: z.string().nullable(),
  authorName: z.string().nullable(),
  authorRole: roleSchema,
  text: z.string(),
  createdAt: dateTimeSchema,
});

export type InternalNote = z.infer<typeof internalNoteSchema>;

/** `replyTemplates/{id}`, shared by the officers of one department. */
export const replyTemplateSchema = revisionSchema.extend({
  id: z.string(),
  departmentId: z.string(),
  text: z.string(),
});

export type ReplyTemplate = z.infer<typeof replyTemplateSchema>;
