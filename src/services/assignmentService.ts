import { collection, doc, orderBy, query } from 'firebase/firestore';
import * as z from 'zod';
import {
  colleagueSchema,
  type Colleague,
} from '../../domain/assignments/colleague';
import {
  assignComplaintContract,
  getDepartmentStaffingContract,
  listColleaguesContract,
} from '../../domain/assignments/contracts';
import {
  staffEventSchema,
  staffNameSchema,
  type StaffEvent,
  type StaffName,
} from '../../domain/assignments/staffHistory';
import type { CallableResult } from '../../domain/callableContract';
import type { FirebaseClients } from '../platform/AppDependencies';
import { createCallableClient } from './createCallableClient';
import { createListSource, type ListSource } from './sources/listSource';
import {
  createDocumentSource,
  createQuerySource,
  createRequestSource,
  type ValueSource,
} from './sources/valueSource';

export const assignComplaint = createCallableClient(assignComplaintContract);
export const getDepartmentStaffing = createCallableClient(
  getDepartmentStaffingContract,
);
const listColleagues = createCallableClient(listColleaguesContract);

/** Sorted by name. */
export async function fetchColleagues(
  firebase: FirebaseClients,
  departmentId: string,
): Promise<Colleague[]> {
  const { colleagues } = await listColleagues(firebase, { departmentId });
  return colleagues.sort((first, second) =>
    first.displayName.localeCompare(second.displayName),
  );
}

export function createColleaguesSource(
  firebase: FirebaseClients,
  departmentId: string,
): ValueSource<Colleague[]> {
  return createRequestSource(
    `colleagues/${departmentId}`,
    z.array(colleagueSchema),
    () => fetchColleagues(firebase, departmentId),
  );
}

export function createDepartmentStaffingSource(
  firebase: FirebaseClients,
  departmentId: string,
): ValueSource<CallableResult<typeof getDepartmentStaffingContract>> {
  return {
    ...createRequestSource(
      `departmentStaffing/${departmentId}`,
      getDepartmentStaffingContract.resultSchema,
      () => getDepartmentStaffing(firebase, { departmentId }),
    ),
    isPersisted: false,
  };
}

/** Newest first. */
export function createStaffEventListSource(
  { firestore }: FirebaseClients,
  complaintId: string,
): ListSource<StaffEvent> {
  return createListSource(
    `staffEvents/${complaintId}`,
    staffEventSchema,
    query(
      collection(firestore, 'complaints', complaintId, 'staffEvents'),
      orderBy('createdAt', 'desc'),
    ),
  );
}

export function createStaffNamesSource(
  { firestore }: FirebaseClients,
  complaintId: string,
): ValueSource<StaffName[]> {
  return createQuerySource(
    `staffNames/${complaintId}`,
    staffNameSchema,
    collection(firestore, 'complaints', complaintId, 'staffNames'),
  );
}

export function createStaffNameSource(
  { firestore }: FirebaseClients,
  complaintId: string,
  userId: string,
): ValueSource<StaffName | null> {
  return {
    ...createDocumentSource(
      doc(firestore, 'complaints', complaintId, 'staffNames', userId),
      staffNameSchema,
    ),
    isPersisted: false,
  };
}
