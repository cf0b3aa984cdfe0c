import * as z from 'zod';
import {
  emptyResultSchema,
  type AuthenticatedCallableContract,
} from '../callableContract';
import {
  complaintTextInputSchema,
  replyTextSchema,
} from '../complaints/contracts';
import { documentIdSchema } from '../identifiers';
import { localDateSchema } from '../localDate';
import { editPreconditionSchema } from '../revision';

export const addInternalNoteContract = {
  name: 'addInternalNote',
  allowedRoles: ['officer', 'admin'],
  inputSchema: complaintTextInputSchema,
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

export const saveReplyTemplateContract = {
  name: 'saveReplyTemplate',
  allowedRoles: ['officer'],
  inputSchema: editPreconditionSchema.extend({
    /** The template to create or replace. Without it, the server generates an id. */
    templateId: documentIdSchema.nullish(),
    text: replyTextSchema,
  }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

export const deleteReplyTemplateContract = {
  name: 'deleteReplyTemplate',
  allowedRoles: ['officer'],
  inputSchema: z.object({ templateId: documentIdSchema }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

/** The last exported complaint, with the parts of its `createdAt`. */
const complaintExportCursorSchema = z.object({
  complaintId: documentIdSchema,
  seconds: z.uint32(),
  nanoseconds: z.int().min(0).max(999_999_999),
});

export type ComplaintExportCursor = z.infer<typeof complaintExportCursorSchema>;

export const exportComplaintsContract = {
  name: 'exportComplaints',
  allowedRoles: ['officer', 'admin'],
  inputSchema: z
    .object({
      fromDate: localDateSchema,
      toDate: localDateSchema,
      /** Requests one page; a null `cursor` is the first. Version 0.1.0 omits it, and gets the whole file. */
      page: z
        .object({ cursor: complaintExportCursorSchema.nullable() })
        .nullish(),
    })
    .refine(({ fromDate, toDate }) => fromDate <= toDate, {
      path: ['toDate'],
      params: { reason: 'invalid-date-range' },
    }),
  resultSchema: z.object({
    /** The pages concatenate to the file. */
    csv: z.string(),
    rowCount: z.number(),
    nextCursor: complaintExportCursorSchema.nullable(),
  }),
} satisfies AuthenticatedCallableContract;
