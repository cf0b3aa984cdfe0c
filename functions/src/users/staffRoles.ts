import type { CallableInput } from '../../../domain/callableContract';
import { DEFAULT_LANGUAGE } from '../../../domain/language';
import { RefusalError } from '../../../domain/refusal';
import type { setStaffRoleContract } from '../../../domain/users/contracts';
import { userSchema, type User } from '../../../domain/users/user';
import { addAuditEntry, type AuditContext } from '../audit/addAuditEntry';
import { requireMobileNumber } from '../auth/requireMobileNumber';
import { parseDocument } from '../database/documents';
import type { CallerContext } from '../runtime/context';
import { findPublicSettings } from '../settings/loadSettings';
import {
  findOrCreateUser,
  setRoleClaims,
  type AccountContext,
} from './accounts';
import { requireAnotherAdmin } from './requireAnotherAdmin';

/** Creates the account if its owner has not signed in yet. */
async function assignRole(
  context: AccountContext & AuditContext,
  phone: string,
  assignment: Pick<User, 'role' | 'departmentId'>,
): Promise<void> {
  const { firestore } = context;
  const { id } = await findOrCreateUser(context, phone, DEFAULT_LANGUAGE);
  const userReference = firestore.doc(`users/${id}`);
  await firestore.runTransaction(async transaction => {
    const user = parseDocument(
      userSchema,
      await transaction.get(userReference),
    );
    if (user.role === 'admin' && assignment.role !== 'admin') {
      await requireAnotherAdmin(firestore, transaction, id);
    }
    // Before the commit, because an open app refreshes its token as soon as it sees the new role.
    // The rules require both, so the claims alone grant nothing.
    if (assignment.role !== 'citizen') {
      await setRoleClaims(context, { id, ...assignment });
    }
    transaction.update(userReference, {
      ...assignment,
      suspended: user.suspended && assignment.role !== 'admin',
    });
    addAuditEntry(context, transaction, {
      action: 'role_changed',
      targetType: 'user',
      targetId: id,
      details: assignment,
    });
  });
  // After the commit, so that a refused revocation leaves the claims as they were.
  if (assignment.role === 'citizen') {
    await setRoleClaims(context, { id, ...assignment });
  }
}

export async function setStaffRole(
  context: CallerContext,
  { phone, role, ...input }: CallableInput<typeof setStaffRoleContract>,
): Promise<void> {
  const { e164 } = requireMobileNumber(
    phone,
    await findPublicSettings(context),
  );
  const departmentId = role === 'officer' ? (input.departmentId ?? null) : null;
  if (
    departmentId &&
    !(await context.firestore.doc(`departments/${departmentId}`).get()).exists
  ) {
    throw new RefusalError(
      'department-unavailable',
      `departmentId=${departmentId} does not exist`,
      { field: 'departmentId' },
    );
  }
  await assignRole(context, e164, { role, departmentId });
}

/** For the operator script. `phone` must have the international format. */
export async function grantAdminRole(
  context: AccountContext,
  phone: string,
): Promise<void> {
  await assignRole(
    { ...context, caller: null },
    requireMobileNumber(phone, null).e164,
    { role: 'admin', departmentId: null },
  );
}
