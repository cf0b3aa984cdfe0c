import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import {
  complaintSchema,
  type Complaint,
} from '../../domain/complaints/complaint';
import { OPEN_COMPLAINT_STATUSES } from '../../domain/complaints/complaintStatus';
import {
  getComplaintOwnerPhoneContract,
  reviseComplaintDueDateContract,
  updateComplaintDetailsContract,
} from '../../domain/fieldWork/contracts';
import { getOfficerDepartmentId, type User } from '../../domain/users/user';
import type { FirebaseClients } from '../platform/AppDependencies';
import { createCallableClient } from './createCallableClient';
import { createQuerySource, type ValueSource } from './sources/valueSource';

const MAX_OFFLINE_COMPLAINT_COUNT = 40;

export const updateComplaintDetails = createCallableClient(
  updateComplaintDetailsContract,
);
export const reviseComplaintDueDate = createCallableClient(
  reviseComplaintDueDateContract,
);
export const getComplaintOwnerPhone = createCallableClient(
  getComplaintOwnerPhoneContract,
);

/** The officer's open complaints that are due soonest. */
export function createAssignedComplaintsSource(
  { firestore }: FirebaseClients,
  officer: User,
): ValueSource<Complaint[]> {
  const departmentId = getOfficerDepartmentId(officer);
  return createQuerySource(
    `assignedComplaints/${departmentId}/${officer.id}`,
    complaintSchema,
    query(
      collection(firestore, 'complaints'),
      where('departmentId', '==', departmentId),
      where('assigneeId', '==', officer.id),
      where('status', 'in', OPEN_COMPLAINT_STATUSES),
      orderBy('dueAt'),
      limit(MAX_OFFLINE_COMPLAINT_COUNT),
    ),
  );
}
