import * as z from 'zod';
import {
  emptyResultSchema,
  type AuthenticatedCallableContract,
} from '../callableContract';
import { REPLY_LENGTH } from '../complaints/complaintLimits';
import { documentIdSchema } from '../identifiers';
import { createOptionalTextSchema } from '../text/textSchema';

export const escalateComplaintContract = {
  name: 'escalateComplaint',
  allowedRoles: ['citizen'],
  inputSchema: z.object({
    complaintId: documentIdSchema,
    text: createOptionalTextSchema(REPLY_LENGTH.max),
  }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;
