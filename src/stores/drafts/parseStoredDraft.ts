import { Allow, parse as parsePartialJson } from 'partial-json';
import * as z from 'zod';
import {
  parseOrReport,
  type ParseErrorHandler,
} from '../../services/parseError';
import {
  complaintDraftSchema,
  draftAttachmentSchema,
  type ComplaintDraft,
  type DraftAttachment,
} from './complaintDraft';

/** The `userId` of a draft whose owner is unreadable. No account sees it, and any sign-out removes it. */
export const UNKNOWN_OWNER_ID = '';

type Fields = Record<string, unknown>;

/** An attachment with an invalid upload is uploaded again from its file. */
const recoveredAttachmentSchema = draftAttachmentSchema.extend({
  upload: draftAttachmentSchema.shape.upload.catch(null),
});

/** Returns undefined when `parseJson` throws or returns no object. */
function readFields(parseJson: () => unknown): Fields | undefined {
  try {
    return z.looseObject({}).parse(parseJson());
  } catch {
    return undefined;
  }
}

/** The start of a truncated text is useful, but the start of an id, URL or coordinate is wrong. */
function readRecoverableFields(json: string): Fields {
  const { title, description, addressNote } =
    readFields(() => parsePartialJson(json, Allow.ALL)) ?? {};
  return {
    ...readFields(() => parsePartialJson(json, Allow.COLLECTION)),
    title,
    description,
    addressNote,
  };
}

function selectValidFields(fields: Fields): Partial<ComplaintDraft> {
  return Object.fromEntries(
    Object.entries(complaintDraftSchema.shape).map(([name, fieldSchema]) => [
      name,
      fieldSchema.safeParse(fields[name]).data,
    ]),
  );
}

function selectValidAttachments(attachments: unknown): DraftAttachment[] {
  return (Array.isArray(attachments) ? attachments : [])
    .map(attachment => recoveredAttachmentSchema.safeParse(attachment).data)
    .filter(attachment => attachment !== undefined);
}

/** The result leaves the queue, so that its owner checks each step before it is sent. */
function recoverDraft(draftId: string, json: string): ComplaintDraft {
  const fields = readRecoverableFields(json);
  const validFields = selectValidFields(fields);
  const { userId, departmentId, categoryId, createdAt } = validFields;
  return complaintDraftSchema.parse({
    ...validFields,
    id: draftId,
    userId: userId ?? UNKNOWN_OWNER_ID,
    step: departmentId && categoryId ? 'details' : 'category',
    attachments: selectValidAttachments(fields.attachments),
    isQueued: false,
    refusal: { reason: 'draft-recovered' },
    createdAt: createdAt ?? new Date(),
  });
}

/** Reports an invalid or truncated entry, and returns a draft with its valid parts. */
export function parseStoredDraft(
  draftId: string,
  json: string,
  onParseError: ParseErrorHandler,
): ComplaintDraft {
  const fields = readFields(() => JSON.parse(json));
  return (
    parseOrReport('drafts', complaintDraftSchema, fields, onParseError) ??
    recoverDraft(draftId, json)
  );
}
