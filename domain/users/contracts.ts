import * as z from 'zod';
import {
  emptyResultSchema,
  type AuthenticatedCallableContract,
} from '../callableContract';
import { MAX_DISTRICT_COUNT } from '../districts/district';
import { documentIdSchema, requestIdSchema } from '../identifiers';
import { editPreconditionSchema } from '../revision';
import { ROLES, roleSchema } from './user';

/** `role: 'citizen'` revokes a staff role. */
export const setStaffRoleContract = {
  name: 'setStaffRole',
  allowedRoles: ['admin'],
  canChangeCaller: true,
  inputSchema: z
    .object({
      phone: z.string().min(1).max(64),
      role: roleSchema,
      departmentId: documentIdSchema.nullish(),
      isSupervisor: z.boolean().nullish(),
      districtIds: z.array(documentIdSchema).max(MAX_DISTRICT_COUNT).nullish(),
      ...editPreconditionSchema.shape,
    })
    .refine(({ role, departmentId }) => role !== 'officer' || departmentId, {
      path: ['departmentId'],
      params: { reason: 'department-required' },
    }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

/** Ends every session of `userId` except the caller's. Only an admin can name another user. */
export const revokeSessionsContract = {
  name: 'revokeSessions',
  allowedRoles: ROLES,
  isAllowedWhenSuspended: true,
  inputSchema: z.object({
    userId: documentIdSchema,
    requestId: requestIdSchema.nullish(),
  }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

export const deleteAccountContract = {
  name: 'deleteAccount',
  allowedRoles: ROLES,
  isAllowedWhenSuspended: true,
  canChangeCaller: true,
  inputSchema: z
    .object({ shouldMakeComplaintsPrivate: z.boolean().nullish() })
    .nullish(),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;
