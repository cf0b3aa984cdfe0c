import * as z from 'zod';
import { assignComplaintContract } from '../assignments/contracts';
import type { AuthenticatedCallableContract } from '../callableContract';
import { documentIdSchema, requestIdSchema } from '../identifiers';
import { refusalDetailsSchema } from '../refusal';
import { complaintStatusSchema } from './complaintStatus';
import {
  addComplaintReplyContract,
  advanceComplaintStatusContract,
  replyTextSchema,
} from './contracts';

/** Of one request, which must finish within the app's timeout. The app sends a larger selection in several. */
export const MAX_BULK_TARGET_COUNT = 10;

export const bulkTextActionSchema = z.discriminatedUnion('name', [
  addComplaintReplyContract.inputSchema
    .pick({ isSharedWithGroup: true })
    .extend({ name: z.literal('reply'), text: replyTextSchema }),
  // This `text` becomes the resolution note.
  advanceComplaintStatusContract.inputSchema
    .pick({ text: true, isSharedWithGroup: true })
    .extend({ name: z.literal('resolve') }),
]);

const bulkActionSchema = z.discriminatedUnion('name', [
  z.object({ name: z.literal('receive') }),
  z.object({
    name: z.literal('assign'),
    assigneeId: documentIdSchema.nullable(),
  }),
  ...bulkTextActionSchema.options,
]);

export type BulkAction = z.output<typeof bulkActionSchema>;

export const applyBulkActionContract = {
  name: 'applyBulkAction',
  allowedRoles: ['officer'],
  inputSchema: z.object({
    /** The same for every request of one selection, so that its assignee gets one alert. */
    requestId: requestIdSchema,
    /** True if an earlier attempt with this `requestId` had different content. */
    isEdited: z.boolean().nullish(),
    action: bulkActionSchema,
    targets: z
      .array(
        assignComplaintContract.inputSchema
          .pick({ complaintId: true, requiresUnassigned: true })
          .extend({ fromStatus: complaintStatusSchema }),
      )
      .min(1)
      .max(MAX_BULK_TARGET_COUNT),
  }),
  resultSchema: z.object({
    refusals: z.array(
      z.object({ complaintId: z.string(), details: refusalDetailsSchema }),
    ),
  }),
} satisfies AuthenticatedCallableContract;
