import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { RefusalError } from '../../../domain/refusal';

function createUnavailableError(snapshot: DocumentSnapshot): RefusalError {
  return new RefusalError(
    'department-unavailable',
    `departmentId=${snapshot.id} is ${snapshot.exists ? 'inactive' : 'absent'}`,
    { field: 'departmentId' },
  );
}

export function requireExistingDepartment(snapshot: DocumentSnapshot): void {
  if (!snapshot.exists) {
    throw createUnavailableError(snapshot);
  }
}

export function requireActiveDepartment(snapshot: DocumentSnapshot): void {
  if (!snapshot.get('active')) {
    throw createUnavailableError(snapshot);
  }
}
