import * as z from 'zod';
import {
  emptyResultSchema,
  type AuthenticatedCallableContract,
} from '../callableContract';
import { documentIdSchema } from '../identifiers';

/** Bounds the complaints of one call, and separately the duplicates that are already linked to them. A group has no limit. */
export const MAX_LINK_COUNT = 100;

export const linkDuplicateComplaintsContract = {
  name: 'linkDuplicateComplaints',
  allowedRoles: ['officer'],
  inputSchema: z
    .object({
      primaryComplaintId: documentIdSchema,
      complaintIds: z.array(documentIdSchema).min(1).max(MAX_LINK_COUNT),
    })
    .refine(input => !input.complaintIds.includes(input.primaryComplaintId), {
      path: ['complaintIds'],
    }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

export const unlinkDuplicateComplaintContract = {
  name: 'unlinkDuplicateComplaint',
  allowedRoles: ['officer'],
  inputSchema: z.object({ complaintId: documentIdSchema }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;
