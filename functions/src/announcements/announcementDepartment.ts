import { RefusalError } from '../../../domain/refusal';
import type { User } from '../../../domain/users/user';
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
export async function requireActiveDepartment(
  { firestore }: ServerContext,
  departmentId: string | null,
): Promise<void> {
  if (departmentId === null) {
    return;
  }
  const snapshot = await firestore.doc(`departments/${departmentId}`).get();
  if (!snapshot.get('active')) {
    throw new RefusalError(
      'department-unavailable',
      `departmentId=${departmentId} is absent or inactive`,
      {
        field: 'departmentId',
      },
    );
  }
}
