import * as z from 'zod';
import type { Complaint } from '../../../domain/complaints/complaint';
import { countReopenings } from '../../../domain/complaints/transitions';
import { draftAttachmentSchema } from '../drafts/complaintDraft';

/** An officer's note and photo for one complaint, from the first keystroke until the server accepts them. */
export const resolutionDraftSchema = z.object({
  id: z.string(),
  userId: z.string(),
  complaintId: z.string(),
  refNo: z.string(),
  note: z.string().default(''),
  photo: draftAttachmentSchema.nullable().catch(null).default(null),
  isSharedWithGroup: z.boolean().default(false),
  /** True from the start of a request until its refusal. The server may have the resolution. */
  hasUnansweredRequest: z.boolean().default(false),
});

export type ResolutionDraft = z.infer<typeof resolutionDraftSchema>;

export function hasResolutionContent({
  note,
  photo,
}: ResolutionDraft): boolean {
  return note.trim() !== '' || photo !== null;
}

/** Differs after each reopening, when the draft is a new resolution rather than a replay. */
export function getResolutionRequestId(
  { id }: ResolutionDraft,
  { statusHistory }: Complaint,
): string {
  return `${id}-${countReopenings(statusHistory)}`;
}
