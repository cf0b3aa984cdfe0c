import * as z from 'zod';
import type { CallableRequest } from '../../../domain/callableContract';
import type { submitComplaintContract } from '../../../domain/complaints/contracts';
import { dateTimeSchema } from '../../../domain/dateTime';
import { coordinatesSchema } from '../../../domain/geography/coordinates';
import {
  ATTACHMENT_KINDS,
  attachmentInputSchema,
  attachmentSchema,
} from '../../../domain/media/attachment';
import {
  refusalDetailsSchema,
  RefusalError,
  type RefusalReason,
} from '../../../domain/refusal';
import { callerDetailsSchema } from '../../../domain/telephone/callerDetails';
import type { User } from '../../../domain/users/user';

export const WIZARD_STEPS = [
  'category',
  'details',
  'location',
  'attachments',
  'visibility',
  'review',
] as const;
export type WizardStep = (typeof WIZARD_STEPS)[number];

const draftFileSchema = z.object({
  relativePath: z.string(),
  mimeType: z.string(),
});

export type DraftFile = z.infer<typeof draftFileSchema>;

export const draftAttachmentSchema = z.object({
  id: z.string(),
  kind: z.enum(ATTACHMENT_KINDS),
  file: draftFileSchema,
  thumbnail: draftFileSchema.nullable(),
  durationSec: z.number().nullable(),
  /** Null until the upload finishes. */
  upload: attachmentInputSchema.nullable(),
});

export type DraftAttachment = z.infer<typeof draftAttachmentSchema>;

const captureSchema = z.object({
  kind: z.enum(['photo', 'video']),
  /** A capture that is still `open` when the app starts has lost its result. */
  status: z.enum(['open', 'interrupted']),
});

export type CaptureKind = z.infer<typeof captureSchema>['kind'];

export const complaintDraftSchema = z.object({
  /** Sent as `draftId`, which makes the submission idempotent. */
  id: z.string(),
  userId: z.string(),
  channel: z.enum(['app', 'staff']).default('app'),
  /** Null unless a staff member files for someone with a mobile number. */
  caller: callerDetailsSchema.nullable().default(null),
  step: z.enum(WIZARD_STEPS).default('category'),
  departmentId: z.string().nullable().default(null),
  categoryId: z.string().nullable().default(null),
  title: z.string().default(''),
  /** The title that the category supplied. Until the user edits it, it follows the category. */
  prefilledTitle: z.string().default(''),
  description: z.string().default(''),
  /** Null while the pin is at the default centre and unconfirmed. */
  location: coordinatesSchema.nullable().default(null),
  addressNote: z.string().default(''),
  attachments: z.array(draftAttachmentSchema).default([]),
  /** The rejected or withdrawn complaint that this draft submits again. */
  sourceComplaintId: z.string().nullable().default(null),
  /** That complaint's attachments, which need no new upload. */
  storedAttachments: z.array(attachmentSchema).default([]),
  /** The public complaint that the user supported, and that this draft can replace. */
  supportedComplaintId: z.string().nullable().default(null),
  /** Set from "Support this instead" until the user returns to the draft. No list shows it meanwhile. */
  retainedAt: dateTimeSchema.nullable().default(null),
  /** Set while the camera is open, and after an interruption until the user continues. */
  capture: captureSchema.nullable().default(null),
  isPublic: z.boolean().default(false),
  isCallAllowed: z.boolean().default(false),
  /** True from the user's Submit until the server accepts or refuses the draft. */
  isQueued: z.boolean().default(false),
  /** True after a request without a response. The server may have the complaint, so an edit could be lost. */
  hasUnansweredRequest: z.boolean().default(false),
  refusal: refusalDetailsSchema.nullable().catch(null).default(null),
  createdAt: dateTimeSchema,
});

export type ComplaintDraft = z.infer<typeof complaintDraftSchema>;

export type SubmissionRequest = CallableRequest<typeof submitComplaintContract>;

const STEP_BY_REFUSAL_REASON: Partial<Record<RefusalReason, WizardStep>> = {
  'department-unavailable': 'category',
  'category-unavailable': 'category',
  'invalid-input': 'details',
  'outside-service-area': 'location',
  'invalid-attachment': 'attachments',
  'hidden-photo': 'attachments',
  'upload-expired': 'attachments',
  'media-unavailable': 'attachments',
  'invalid-phone': 'visibility',
};

/** Returns the step at which the user can correct a refused draft. */
export function getCorrectionStep(reason: RefusalReason): WizardStep {
  return STEP_BY_REFUSAL_REASON[reason] ?? 'review';
}

/** False for a draft that its author began in another role. */
export function canSubmitDraft(
  { userId, channel }: ComplaintDraft,
  user: Pick<User, 'id' | 'role'> | null,
): boolean {
  return (
    user?.id === userId && (user.role === 'citizen') === (channel === 'app')
  );
}

export function hasTypedTitle({
  title,
  prefilledTitle,
}: ComplaintDraft): boolean {
  return title.trim() !== '' && title !== prefilledTitle;
}

export function hasDraftContent(draft: ComplaintDraft): boolean {
  return (
    draft.caller !== null ||
    hasTypedTitle(draft) ||
    draft.description.trim() !== '' ||
    draft.attachments.length > 0
  );
}

export function buildSubmissionRequest(
  draft: ComplaintDraft,
): SubmissionRequest {
  const {
    id,
    departmentId,
    categoryId,
    title,
    description,
    location,
    addressNote,
    isPublic,
    isCallAllowed,
    sourceComplaintId,
  } = draft;
  const attachments = draft.attachments.map(attachment => attachment.upload);
  if (
    !departmentId ||
    !categoryId ||
    !location ||
    !attachments.every(upload => upload !== null)
  ) {
    throw new RefusalError(
      'invalid-input',
      `draftId=${id} lacks a category, a location or an upload`,
    );
  }
  return {
    draftId: id,
    departmentId,
    categoryId,
    title,
    description,
    ...location,
    addressNote,
    isPublic,
    isCallAllowed,
    sourceComplaintId,
    attachments: [
      ...draft.storedAttachments.map(attachment =>
        attachmentInputSchema.parse(attachment),
      ),
      ...attachments,
    ],
  };
}
