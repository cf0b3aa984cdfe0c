import * as z from 'zod';
import type { AuthenticatedCallableContract } from '../callableContract';
import { coordinatesSchema } from '../geography/coordinates';
import { documentIdSchema, requestIdSchema } from '../identifiers';
import {
  ATTACHMENT_KINDS,
  attachmentInputSchema,
  type AttachmentInput,
} from '../media/attachment';
import {
  createMultilineTextSchema,
  createOptionalTextSchema,
  createSingleLineTextSchema,
} from '../text/textSchema';
import {
  ADDRESS_NOTE_MAX_LENGTH,
  COMPLAINT_DESCRIPTION_LENGTH,
  COMPLAINT_TITLE_LENGTH,
  MAX_COMPLAINT_ATTACHMENT_COUNT,
} from './complaintLimits';

function isWithinAttachmentLimits(attachments: AttachmentInput[]): boolean {
  return ATTACHMENT_KINDS.every(
    kind =>
      attachments.filter(attachment => attachment.kind === kind).length <=
      MAX_COMPLAINT_ATTACHMENT_COUNT[kind],
  );
}

export const submitComplaintContract = {
  name: 'submitComplaint',
  allowedRoles: ['citizen'],
  inputSchema: z.object({
    draftId: requestIdSchema,
    departmentId: documentIdSchema,
    categoryId: documentIdSchema,
    title: createSingleLineTextSchema(COMPLAINT_TITLE_LENGTH),
    description: createMultilineTextSchema(COMPLAINT_DESCRIPTION_LENGTH),
    ...coordinatesSchema.shape,
    addressNote: createOptionalTextSchema(ADDRESS_NOTE_MAX_LENGTH),
    isPublic: z.boolean(),
    attachments: z
      .array(attachmentInputSchema)
      .refine(isWithinAttachmentLimits),
  }),
  resultSchema: z.object({ complaintId: z.string(), refNo: z.string() }),
} satisfies AuthenticatedCallableContract;
