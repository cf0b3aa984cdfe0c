import * as z from 'zod';
import {
  emptyResultSchema,
  type AuthenticatedCallableContract,
} from '../callableContract';
import { opaqueStringSchema } from '../identifiers';
import { ROLES } from '../users/user';

const pushTokenInputSchema = z.object({ token: opaqueStringSchema.max(1024) });

export const registerPushTokenContract = {
  name: 'registerPushToken',
  allowedRoles: ROLES,
  isAllowedWhenSuspended: true,
  inputSchema: pushTokenInputSchema,
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

export const removePushTokenContract = {
  name: 'removePushToken',
  allowedRoles: ROLES,
  isAllowedWhenSuspended: true,
  inputSchema: pushTokenInputSchema,
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;
