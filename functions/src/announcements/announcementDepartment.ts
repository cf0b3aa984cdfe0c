import type { User } from '../../../domain/users/user';
import { requireActiveDepartment } from '../catalogue/departmentGuards';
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

/** Accepts a null `departmentId`, which is the whole governorate. */
export async function requireActivePublisher(
  { firestore }: ServerContext,
  departmentId: string | null,
): Promise<void> {
  if (departmentId !== null) {
    requireActiveDepartment(
      await firestore.doc(`departments/${departmentId}`).get(),
    );
  }
}
