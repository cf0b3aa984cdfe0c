import type { DocumentReference } from 'firebase-admin/firestore';
import * as z from 'zod';
import { dateTimeSchema, DAY_MS } from '../../../domain/dateTime';
import type { User } from '../../../domain/users/user';
import { addAuditEntry } from '../audit/addAuditEntry';
import { describeUserTarget } from '../audit/auditTargets';
import { parseOptionalDocument } from '../database/documents';
import {
  commitOptimisticBatch,
  writeIfUnchanged,
} from '../database/optimisticWrites';
import { readDocument } from '../database/prefetch';
import { addNotification } from '../notifications/addNotification';
import type { ServerContext } from '../runtime/context';
import { listAdmins } from '../users/listStaff';
import { computeClientKey, type SignInClient } from './signInCodeRecord';

const KNOWN_INSTALLATION_LIFETIME_MS = 365 * DAY_MS;

/** `knownInstallations/{client key}`. A TTL policy deletes it after `expiresAt`. */
const knownInstallationSchema = z.object({
  userId: z.string(),
  signedInAt: dateTimeSchema,
  expiresAt: dateTimeSchema,
});

type KnownInstallation = z.infer<typeof knownInstallationSchema>;

export function getInstallationReference(
  context: ServerContext,
  client: SignInClient,
): DocumentReference {
  return context.firestore.doc(
    `knownInstallations/${computeClientKey(context, client)}`,
  );
}

/** Whether the installation has signed in to this number before. */
export async function isKnownInstallation(
  context: ServerContext,
  client: SignInClient,
): Promise<boolean> {
  const reference = getInstallationReference(context, client);
  return (await readDocument(context, reference)).exists;
}

/** A revocation makes earlier installations new again, because a lost phone can still receive codes. */
function isNewToAccount(
  installation: KnownInstallation | null,
  user: User,
): boolean {
  const revokedAtMs = Math.max(
    user.sessionsRevokedAtMs,
    user.staffRoleRevokedAtMs,
  );
  return (
    installation?.userId !== user.id ||
    installation.signedInAt.getTime() < revokedAtMs
  );
}

function buildInstallation({ id }: User, now: Date): KnownInstallation {
  return {
    userId: id,
    signedInAt: now,
    expiresAt: new Date(now.getTime() + KNOWN_INSTALLATION_LIFETIME_MS),
  };
}

/** The account's first sign-in on the installation is audited, and the admins are notified. */
function recordStaffSignIn(
  context: ServerContext,
  client: SignInClient,
  user: User,
): Promise<void> {
  const { firestore, now } = context;
  return commitOptimisticBatch(firestore, async batch => {
    const snapshot = await getInstallationReference(context, client).get();
    const previous = parseOptionalDocument(knownInstallationSchema, snapshot);
    if (client.installationId !== null) {
      writeIfUnchanged(batch, snapshot, buildInstallation(user, now));
    }
    if (isNewToAccount(previous, user)) {
      addAuditEntry({ ...context, caller: user }, batch, {
        action: 'signed_in',
        ...describeUserTarget(user),
        details: { role: user.role, departmentId: user.departmentId },
      });
      for (const admin of await listAdmins(context)) {
        addNotification(context, batch, admin, {
          kind: 'staff_signed_in',
          targetId: user.id,
        });
      }
    }
  });
}

/** Makes the installation known. */
export async function recordSignIn(
  context: ServerContext,
  client: SignInClient,
  user: User,
): Promise<void> {
  if (user.role !== 'citizen') {
    await recordStaffSignIn(context, client, user);
  } else if (client.installationId !== null) {
    await getInstallationReference(context, client).set(
      buildInstallation(user, context.now),
      { merge: true },
    );
  }
}
