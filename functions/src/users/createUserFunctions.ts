import * as z from 'zod';
import {
  deleteAccountContract,
  setStaffRoleContract,
} from '../../../domain/users/contracts';
import { deleteAccount } from '../accountDeletion/deleteAccount';
import { eraseAccountData } from '../accountDeletion/eraseAccountData';
import { createCallable } from '../runtime/createCallable';
import { createDocumentTrigger } from '../runtime/createDocumentTrigger';
import type { ServerDependencies } from '../runtime/serverDependencies';
import { setStaffRole } from './staffRoles';

export function createUserFunctions(dependencies: ServerDependencies) {
  return {
    setStaffRole: createCallable(
      dependencies,
      setStaffRoleContract,
      setStaffRole,
    ),
    deleteAccount: createCallable(
      dependencies,
      deleteAccountContract,
      deleteAccount,
    ),
    eraseAccountData: createDocumentTrigger(
      dependencies,
      'accountDeletions/{userId}',
      z.object({ id: z.string() }),
      eraseAccountData,
    ),
  };
}
