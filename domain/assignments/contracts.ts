import * as z from 'zod';
import {
  emptyResultSchema,
  type AuthenticatedCallableContract,
} from '../callableContract';
import { documentIdSchema } from '../identifiers';
import { colleagueSchema } from './colleague';

export const assignComplaintContract = {
  name: 'assignComplaint',
  allowedRoles: ['officer', 'admin'],
  inputSchema: z.object({
    complaintId: documentIdSchema,
    /** Null removes the assignee. */
    assigneeId: documentIdSchema.nullable(),
    /** Refuses if another officer has the complaint, so that two cannot both take it. */
    requiresUnassigned: z.boolean().nullish(),
  }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

/** Officers cannot read `users`. An officer can name only their own department. */
export const listColleaguesContract = {
  name: 'listColleagues',
  allowedRoles: ['officer', 'admin'],
  isAllowedWhenSuspended: true,
  inputSchema: z.object({ departmentId: documentIdSchema }),
  resultSchema: z.object({ colleagues: z.array(colleagueSchema) }),
} satisfies AuthenticatedCallableContract;

export const getDepartmentStaffingContract = {
  name: 'getDepartmentStaffing',
  allowedRoles: ['officer', 'admin'],
  inputSchema: z.object({ departmentId: documentIdSchema }),
  resultSchema: z.object({ hasOfficer: z.boolean() }),
} satisfies AuthenticatedCallableContract;
