import type { RoleAssignment, User } from '../../../domain/users/user';

type OfficerDuties = Pick<User, 'isSupervisor' | 'districtIds'>;

/** An absent field keeps its value, because an older app sends neither. */
export interface DutyChange {
  isSupervisor?: boolean | null;
  districtIds?: string[] | null;
}

/** Only an officer has duties, and supervision does not carry over to another department. */
export function resolveDuties(
  user: User,
  change: RoleAssignment & DutyChange,
): OfficerDuties {
  if (change.role !== 'officer') {
    return { isSupervisor: false, districtIds: [] };
  }
  const isSameDepartment = user.departmentId === change.departmentId;
  return {
    isSupervisor:
      change.isSupervisor ?? (isSameDepartment && user.isSupervisor),
    districtIds: change.districtIds
      ? [...new Set(change.districtIds)].sort()
      : user.districtIds,
  };
}
