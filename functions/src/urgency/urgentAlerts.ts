import { coversDistrict } from '../../../domain/assignments/colleague';
import type { Complaint } from '../../../domain/complaints/complaint';
import { isOpenComplaintStatus } from '../../../domain/complaints/complaintStatus';
import type { User } from '../../../domain/users/user';
import {
  listActiveOfficers,
  selectSupervisors,
} from '../assignments/departmentStaff';
import { loadDistricts } from '../districts/districtDocuments';
import type { ServerContext } from '../runtime/context';

function isOpenAndUrgent({ isUrgent, status }: Complaint): boolean {
  return isUrgent && isOpenComplaintStatus(status);
}

/** True when a change marks, reopens or transfers an urgent complaint. A linked duplicate leaves that to its primary. */
export function requiresUrgentAlert(
  previous: Complaint,
  next: Complaint,
): boolean {
  return (
    isOpenAndUrgent(next) &&
    next.primaryComplaintId === null &&
    (!isOpenAndUrgent(previous) || previous.departmentId !== next.departmentId)
  );
}

/**
 * The officers who cover the complaint's district, or all of them if none does, and the
 * supervisors or admins. `authorId` caused the alert, and so needs none.
 */
export async function listUrgentRecipients(
  context: ServerContext,
  { departmentId, districtId }: Pick<Complaint, 'departmentId' | 'districtId'>,
  authorId: string | undefined,
): Promise<User[]> {
  const [officers, districts] = await Promise.all([
    listActiveOfficers(context, departmentId),
    loadDistricts(context),
  ]);
  const supervisors = await selectSupervisors(context, officers);
  const fieldOfficers = officers.filter(officer => !officer.isSupervisor);
  const coveringOfficers = fieldOfficers.filter(officer =>
    coversDistrict(officer, districtId, districts),
  );
  return [
    ...supervisors,
    ...(coveringOfficers.length > 0 ? coveringOfficers : fieldOfficers),
  ].filter(({ id }) => id !== authorId);
}
