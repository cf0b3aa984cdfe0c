import type { User } from '../../../domain/users/user';
import { requireActiveDepartment } from '../catalogue/departmentGuards';
import type { AtomicWriter } from '../database/documents';
import { requireUnchanged } from '../database/optimisticWrites';
import type { ServerContext } from '../runtime/context';
import { requireAnnouncementAccess } from './announcementAccess';

/** Returns the `departmentId` to store, or refuses if `caller` cannot publish for it. */
export function resolveDepartmentId(
  caller: User,
  requestedDepartmentId: string | null | undefined,
): string | null {
  const defaultDepartmentId =
    caller.role === 'officer' ? caller.departmentId : null;
  const departmentId = requestedDepartmentId ?? defaultDepartmentId;
  requireAnnouncementAccess(caller, { departmentId });
  return departmentId;
}

/** A change of the department before `writer` commits is a write conflict. A null `departmentId` is the whole governorate. */
export async function requireActivePublisher(
  { firestore }: ServerContext,
  writer: AtomicWriter,
  departmentId: string | null,
): Promise<void> {
  if (departmentId !== null) {
    const snapshot = await firestore.doc(`departments/${departmentId}`).get();
    requireActiveDepartment(snapshot);
    requireUnchanged(writer, snapshot);
  }
}
