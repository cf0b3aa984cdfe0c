import type { DocumentSnapshot } from 'firebase-admin/firestore';
import {
  serviceSchema,
  type Service,
} from '../../../domain/appointments/service';
import { RefusalError } from '../../../domain/refusal';
import { parseOptionalDocument } from '../database/documents';

export function requireActiveService(snapshot: DocumentSnapshot): Service {
  const service = parseOptionalDocument(serviceSchema, snapshot);
  if (!service?.active) {
    throw new RefusalError(
      'service-unavailable',
      `serviceId=${snapshot.id} is absent or inactive`,
    );
  }
  return service;
}

export function requireActiveServiceDepartment(
  snapshot: DocumentSnapshot,
): void {
  if (!snapshot.get('active')) {
    throw new RefusalError(
      'service-unavailable',
      `departmentId=${snapshot.id} is absent or inactive`,
    );
  }
}
