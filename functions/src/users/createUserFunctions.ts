import { setStaffRoleContract } from '../../../domain/users/contracts';
import { createCallable } from '../runtime/createCallable';
import type { ServerDependencies } from '../runtime/serverDependencies';
import { setStaffRole } from './staffRoles';

export function createUserFunctions(dependencies: ServerDependencies) {
  return {
    setStaffRole: createCallable(
      dependencies,
      setStaffRoleContract,
      setStaffRole,
    ),
  };
}
