import * as z from 'zod';
import type { AuthenticatedCallableContract } from '../callableContract';
import { opaqueStringSchema } from '../identifiers';
import { ROLES } from '../users/user';
import { RECORD_TYPES, retentionMonthsSchema } from './retention';

/** Wider than `documentIdSchema`, because the server composes some ids from others. */
const storedIdSchema = opaqueStringSchema
  .max(1500)
  .regex(/^(?!\.\.?$|__.*__$)[^/]+$/);

/** The last exported document, and the last one of its subcollection. */
const personalDataCursorSchema = z.object({
  collectionId: storedIdSchema,
  documentId: storedIdSchema,
  childDocumentId: storedIdSchema.nullable(),
});

export type PersonalDataCursor = z.infer<typeof personalDataCursorSchema>;

export const exportPersonalDataContract = {
  name: 'exportPersonalData',
  allowedRoles: ROLES,
  isAllowedWhenSuspended: true,
  inputSchema: z
    .object({ cursor: personalDataCursorSchema.nullish() })
    .nullish(),
  resultSchema: z.object({
    /** The pages concatenate to the file. */
    json: z.string(),
    nextCursor: personalDataCursorSchema.nullable(),
  }),
} satisfies AuthenticatedCallableContract;

/** Counts what the next run of `applyRetention` would erase with this period. */
export const countExpiredRecordsContract = {
  name: 'countExpiredRecords',
  allowedRoles: ['admin'],
  inputSchema: z.object({ retentionMonths: retentionMonthsSchema }),
  resultSchema: z.record(z.enum(RECORD_TYPES), z.number()),
} satisfies AuthenticatedCallableContract;
