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

/**
 * Every urgent recipient when a change marks, reopens or transfers an urgent complaint, and only
 * the new ones when it changes `districtId`. A linked duplicate leaves the alert to its primary.
 */
export async function listUrgentRecipientsOfChange(
  context: ServerContext,
  previous: Complaint,
  next: Complaint,
  authorId: string | undefined,
): Promise<User[]> {
  if (!isOpenAndUrgent(next) || next.primaryComplaintId !== null) {
    return [];
  }
  if (
    !isOpenAndUrgent(previous) ||
    previous.departmentId !== next.departmentId
  ) {
    return listUrgentRecipients(context, next, authorId);
  }
  if (previous.districtId === next.districtId) {
    return [];
  }
  const [previousRecipients, recipients] = await Promise.all([
    listUrgentRecipients(context, previous, authorId),
    listUrgentRecipients(context, next, authorId),
  ]);
  const alertedIds = previousRecipients.map(({ id }) => id);
  return recipients.filter(({ id }) => !alertedIds.includes(id));
}
