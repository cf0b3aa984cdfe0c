import * as z from 'zod';
import {
  emptyResultSchema,
  type AuthenticatedCallableContract,
} from '../callableContract';
import { ROLES } from '../users/user';

const pushTokenInputSchema = z.object({ token: z.string().min(1).max(1024) });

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
