import * as z from 'zod';
import {
  emptyInputSchema,
  type AuthenticatedCallableContract,
} from '../callableContract';
import { ROLES } from '../users/user';
import { RECORD_TYPES, retentionMonthsSchema } from './retention';

export const exportPersonalDataContract = {
  name: 'exportPersonalData',
  allowedRoles: ROLES,
  isAllowedWhenSuspended: true,
  inputSchema: emptyInputSchema,
  resultSchema: z.object({ json: z.string() }),
} satisfies AuthenticatedCallableContract;

/** Counts what the next run of `applyRetention` would erase with this period. */
export const countExpiredRecordsContract = {
  name: 'countExpiredRecords',
  allowedRoles: ['admin'],
  inputSchema: z.object({ retentionMonths: retentionMonthsSchema }),
  resultSchema: z.record(z.enum(RECORD_TYPES), z.number()),
} satisfies AuthenticatedCallableContract;
