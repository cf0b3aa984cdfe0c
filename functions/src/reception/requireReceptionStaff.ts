import { RefusalError } from '../../../domain/refusal';
import type { User } from '../../../domain/users/user';

/** An officer works at their own department's desk, and an admin at any. */
export function requireReceptionStaff(
  caller: User,
  departmentId: string,
): void {
  if (caller.role !== 'admin' && caller.departmentId !== departmentId) {
    throw new RefusalError(
      'permission-denied',
      `uid=${caller.id} is not staff of departmentId=${departmentId}`,
    );
  }
}
