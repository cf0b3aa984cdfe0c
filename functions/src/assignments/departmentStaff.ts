import { colleagueSchema } from '../../../domain/assignments/colleague';
import type {
  getDepartmentStaffingContract,
  listColleaguesContract,
} from '../../../domain/assignments/contracts';
import type {
  CallableInput,
  CallableResult,
} from '../../../domain/callableContract';
import { RefusalError } from '../../../domain/refusal';
import type { User } from '../../../domain/users/user';
import type { CallerContext, ServerContext } from '../runtime/context';
import { listAdmins, listOfficers } from '../users/listStaff';

/** Refuses unless `caller` is an admin or an officer of `departmentId`. */
export function requireDepartmentStaff(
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

/** The department's officers who are not suspended. */
export async function listActiveOfficers(
  context: ServerContext,
  departmentId: string,
): Promise<User[]> {
  const officers = await listOfficers(context, departmentId);
  return officers.filter(user => !user.suspended);
}

/** The supervisors among `officers`, or the admins if there is none. */
export async function selectSupervisors(
  context: ServerContext,
  officers: User[],
): Promise<User[]> {
  const supervisors = officers.filter(officer => officer.isSupervisor);
  return supervisors.length > 0 ? supervisors : listAdmins(context);
}

/** The department's supervisors who are not suspended, or the admins if there is none. */
export async function listSupervisors(
  context: ServerContext,
  departmentId: string,
): Promise<User[]> {
  return selectSupervisors(
    context,
    await listActiveOfficers(context, departmentId),
  );
}

export async function listColleagues(
  context: CallerContext,
  { departmentId }: CallableInput<typeof listColleaguesContract>,
): Promise<CallableResult<typeof listColleaguesContract>> {
  requireDepartmentStaff(context.caller, departmentId);
  const officers = await listActiveOfficers(context, departmentId);
  // Parsing removes the phone number and every other field that a colleague must not see.
  return {
    colleagues: officers.map(officer => colleagueSchema.parse(officer)),
  };
}

export async function getDepartmentStaffing(
  context: CallerContext,
  { departmentId }: CallableInput<typeof getDepartmentStaffingContract>,
): Promise<CallableResult<typeof getDepartmentStaffingContract>> {
  const officers = await listActiveOfficers(context, departmentId);
  return { hasOfficer: officers.length > 0 };
}
