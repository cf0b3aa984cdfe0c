import type { Transaction } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import type { CallableInput } from '../../../domain/callableContract';
import { DEFAULT_LANGUAGE } from '../../../domain/language';
import { RefusalError } from '../../../domain/refusal';
import type { EditPrecondition } from '../../../domain/revision';
import type { setStaffRoleContract } from '../../../domain/users/contracts';
import {
  hasSameAccess,
  userSchema,
  type RoleAssignment,
} from '../../../domain/users/user';
import { addAuditEntry, type AuditContext } from '../audit/addAuditEntry';
import { describeUserTarget } from '../audit/auditTargets';
import { listFieldChanges } from '../audit/listFieldChanges';
import { requireMobileNumber } from '../auth/requireMobileNumber';
import { requireExistingDepartment } from '../catalogue/departmentGuards';
import { addComplaintTask } from '../complaintTasks/complaintTask';
import { parseDocument } from '../database/documents';
import { requireExpectedRevision } from '../database/revisions';
import { requireNewDistrictsExist } from '../districts/requireNewDistrictsExist';
import type { CallerContext } from '../runtime/context';
import { findPublicSettings } from '../settings/loadSettings';
import type { AccountContext } from './accountContext';
import { findAuthUid, findOrCreateUser, setRoleClaims } from './accounts';
import { findActiveUser } from './findActiveUser';
import { resolveDuties, type DutyChange } from './officerDuties';
import { requireAnotherAdmin } from './requireAnotherAdmin';

type RoleChange = RoleAssignment & DutyChange & EditPrecondition;

async function writeRoleAssignment(
  context: AccountContext & AuditContext,
  transaction: Transaction,
  userId: string,
  change: RoleChange,
): Promise<void> {
  const { firestore } = context;
  const { role, departmentId } = change;
  const userReference = firestore.doc(`users/${userId}`);
  const snapshot = await transaction.get(userReference);
  const nextRevision = requireExpectedRevision(snapshot, change);
  const user = parseDocument(userSchema, snapshot);
  if (user.deleted) {
    throw new RefusalError('not-found', `userId=${userId} is deleted`);
  }
  const duties = resolveDuties(user, change);
  const isSameAccess = hasSameAccess(user, change);
  if (isSameAccess && isDeepStrictEqual(user, { ...user, ...duties })) {
    return;
  }
  await requireNewDistrictsExist(context, duties.districtIds, user.districtIds);
  // Read again inside the transaction, so that the department cannot be deleted before the commit.
  if (departmentId) {
    requireExistingDepartment(
      await transaction.get(firestore.doc(`departments/${departmentId}`)),
    );
  }
  if (user.role === 'admin') {
    await requireAnotherAdmin(firestore, transaction, userId);
  }
  // Before the commit, because an open app refreshes its token as soon as it receives the new role.
  // The rules require both, so the claims alone grant nothing.
  await setRoleClaims(context, { id: userId, role, departmentId });
  transaction.update(userReference, {
    role,
    departmentId,
    ...duties,
    ...nextRevision,
    suspended: user.suspended && role !== 'admin',
    ...(role === 'citizen' && { staffRoleRevokedAtMs: context.now.getTime() }),
  });
  if (user.role === 'officer' && !isSameAccess) {
    addComplaintTask(context, transaction, {
      kind: 'release_assignments',
      userId,
    });
  }
  addAuditEntry(context, transaction, {
    action: 'role_changed',
    ...describeUserTarget(role === 'citizen' ? user : { ...user, role }),
    changes: listFieldChanges(user, { role, departmentId, ...duties }),
    details: {
      role,
      departmentId,
      ...(duties.isSupervisor && { isSupervisor: true }),
      ...(duties.districtIds.length > 0 && {
        districtIds: duties.districtIds.join(','),
      }),
    },
  });
}

/** Creates the account if its owner has not signed in yet. */
async function assignRole(
  context: AccountContext & AuditContext,
  phone: string,
  change: RoleChange,
): Promise<void> {
  const { id } = await findOrCreateUser(context, phone, DEFAULT_LANGUAGE);
  try {
    await context.firestore.runTransaction(transaction =>
      writeRoleAssignment(context, transaction, id, change),
    );
  } finally {
    // An attempt that did not commit can have changed the claims.
    const user = await findActiveUser(context, id);
    if (user) {
      await setRoleClaims(context, user);
    }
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
  if (departmentId) {
    requireExistingDepartment(
      await context.firestore.doc(`departments/${departmentId}`).get(),
    );
  }
  const userId = await findAuthUid(context, e164);
  if (userId === null && typeof input.expectedRevision === 'number') {
    throw new RefusalError(
      'edit-conflict',
      `phone has no account with expectedRevision=${input.expectedRevision}`,
    );
  }
  // A revocation must not store a number that has no account.
  if (role === 'citizen' && userId === null) {
    return;
  }
  await assignRole(context, e164, { ...input, role, departmentId });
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
