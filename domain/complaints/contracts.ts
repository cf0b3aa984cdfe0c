import * as z from 'zod';
import {
  emptyResultSchema,
  type AuthenticatedCallableContract,
} from '../callableContract';
import { coordinatesSchema } from '../geography/coordinates';
import { documentIdSchema, requestIdSchema } from '../identifiers';
import {
  ATTACHMENT_KINDS,
  attachmentInputSchema,
  photoInputSchema,
  type AttachmentInput,
} from '../media/attachment';
import {
  createMultilineTextSchema,
  createOptionalTextSchema,
  createSingleLineTextSchema,
} from '../text/textSchema';
import { ROLES } from '../users/user';
import {
  ADDRESS_NOTE_MAX_LENGTH,
  COMPLAINT_DESCRIPTION_LENGTH,
  COMPLAINT_TITLE_LENGTH,
  MAX_COMPLAINT_ATTACHMENT_COUNT,
  MAX_RATING,
  MAX_REPLY_PHOTO_COUNT,
  REPLY_LENGTH,
} from './complaintLimits';
import { complaintStatusSchema } from './complaintStatus';

export const replyTextSchema = createMultilineTextSchema(REPLY_LENGTH);

export function isWithinAttachmentLimits(
  attachments: Pick<AttachmentInput, 'kind'>[],
): boolean {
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
    isCallAllowed: z.boolean().default(false),
    /** The caller's complaint that is submitted again. `attachments` can include its own. */
    sourceComplaintId: documentIdSchema.nullish(),
    attachments: z
      .array(attachmentInputSchema)
      .refine(isWithinAttachmentLimits),
  }),
  resultSchema: z.object({ complaintId: z.string(), refNo: z.string() }),
} satisfies AuthenticatedCallableContract;

const changeIdentitySchema = z.object({
  requestId: requestIdSchema.nullish(),
  /** True if an earlier attempt with this `requestId` had different content. */
  isEdited: z.boolean().nullish(),
});

export type ChangeIdentity = z.infer<typeof changeIdentitySchema>;

export const changeComplaintStatusContract = {
  name: 'changeComplaintStatus',
  allowedRoles: ['citizen', 'officer'],
  inputSchema: changeIdentitySchema.extend({
    complaintId: documentIdSchema,
    fromStatus: complaintStatusSchema,
    toStatus: complaintStatusSchema,
    text: createOptionalTextSchema(REPLY_LENGTH.max),
    /** Applies when the owner closes. */
    rating: z.int().min(1).max(MAX_RATING).nullish(),
    /** This field and the next apply when an officer resolves. They are public on a public complaint. */
    resolutionNote: createOptionalTextSchema(REPLY_LENGTH.max),
    resolutionPhoto: photoInputSchema.nullish(),
    /** The duplicates also get the text, note and photo. A rejection applies to them only with this. */
    isSharedWithGroup: z.boolean().nullish(),
  }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

/** `toStatus` can require several forward transitions. */
export const advanceComplaintStatusContract = {
  ...changeComplaintStatusContract,
  name: 'advanceComplaintStatus',
  allowedRoles: ['officer'],
} satisfies AuthenticatedCallableContract;

export const complaintTextInputSchema = z.object({
  requestId: requestIdSchema,
  complaintId: documentIdSchema,
  text: replyTextSchema,
});

export const addComplaintReplyContract = {
  name: 'addComplaintReply',
  allowedRoles: ['citizen', 'officer'],
  inputSchema: complaintTextInputSchema.extend({
    /** Null only with a photo. */
    text: replyTextSchema.nullable(),
    photos: z.array(photoInputSchema).max(MAX_REPLY_PHOTO_COUNT).nullish(),
    /** An officer's reply also goes to the duplicates. */
    isSharedWithGroup: z.boolean().nullish(),
  }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

export const makeComplaintPrivateContract = {
  name: 'makeComplaintPrivate',
  allowedRoles: ROLES,
  // The owner can stop publishing their complaint at any time.
  isAllowedWhenSuspended: true,
  inputSchema: z.object({ complaintId: documentIdSchema }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

export const transferComplaintContract = {
  name: 'transferComplaint',
  allowedRoles: ['officer', 'admin'],
  inputSchema: changeIdentitySchema.extend({
    complaintId: documentIdSchema,
    departmentId: documentIdSchema,
    categoryId: documentIdSchema,
    text: replyTextSchema,
  }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

export const setComplaintSupportContract = {
  name: 'setComplaintSupport',
  allowedRoles: ['citizen'],
  inputSchema: z.object({
    complaintId: documentIdSchema,
    hasComplaintSupport: z.boolean(),
  }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;
