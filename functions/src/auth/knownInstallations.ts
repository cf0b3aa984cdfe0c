import type { DocumentSnapshot } from 'firebase-admin/firestore';
import * as z from 'zod';
import { dateTimeSchema, DAY_MS } from '../../../domain/dateTime';
import type { User } from '../../../domain/users/user';
import { addAuditEntry } from '../audit/addAuditEntry';
import { describeUserTarget } from '../audit/auditTargets';
import { parseOptionalDocument } from '../database/documents';
import {
  retryOnWriteConflict,
  writeIfUnchanged,
} from '../database/optimisticWrites';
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

function readInstallation(
  context: ServerContext,
  client: SignInClient,
): Promise<DocumentSnapshot> {
  return context.firestore
    .doc(`knownInstallations/${computeClientKey(context, client)}`)
    .get();
}

/** Whether the installation has signed in to this number before. */
export async function isKnownInstallation(
  context: ServerContext,
  client: SignInClient,
): Promise<boolean> {
  return (await readInstallation(context, client)).exists;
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

/** Makes the installation known. A staff account's first sign-in on it is audited, and the admins are notified. */
export function recordSignIn(
  context: ServerContext,
  client: SignInClient,
  user: User,
): Promise<void> {
  const { firestore, now } = context;
  return retryOnWriteConflict(async () => {
    const snapshot = await readInstallation(context, client);
    const previous = parseOptionalDocument(knownInstallationSchema, snapshot);
    const batch = firestore.batch();
    if (client.installationId !== null) {
      const installation: KnownInstallation = {
        userId: user.id,
        signedInAt: now,
        expiresAt: new Date(now.getTime() + KNOWN_INSTALLATION_LIFETIME_MS),
      };
      writeIfUnchanged(batch, snapshot, installation);
    }
    if (user.role !== 'citizen' && isNewToAccount(previous, user)) {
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
    await batch.commit();
  });
}
