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

export const exportComplaintsContract = {
  name: 'exportComplaints',
  allowedRoles: ['officer', 'admin'],
  inputSchema: z
    .object({ fromDate: localDateSchema, toDate: localDateSchema })
    .refine(({ fromDate, toDate }) => fromDate <= toDate, {
      path: ['toDate'],
      params: { reason: 'invalid-date-range' },
    }),
  resultSchema: z.object({ csv: z.string(), rowCount: z.number() }),
} satisfies AuthenticatedCallableContract;
