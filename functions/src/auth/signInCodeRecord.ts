import type { DocumentReference } from 'firebase-admin/firestore';
import * as z from 'zod';
import { SIGN_IN_CODE_MAX_ATTEMPTS } from '../../../domain/auth/signInCode';
import { dateTimeSchema } from '../../../domain/dateTime';
import type { ServerContext } from '../runtime/context';
import { computeHmac } from './computeHmac';

/** One installation that signs in to one number. */
export interface SignInClient {
  /** E.164. */
  phone: string;
  /** All callers without an id count as one installation. */
  installationId: string | null;
}

/** `signInCodes/{client key}`. A TTL policy deletes it after `expiresAt`. */
export const signInCodeRecordSchema = z.object({
  /** Null after a caller without an `installationId` has used the code. */
  codeHmac: z.string().nullable(),
  codeExpiresAt: dateTimeSchema,
  failedAttemptCount: z.number(),
  isVerified: z.boolean().default(false),
  /** The sends of the last hour, oldest first. */
  sentAt: z.array(dateTimeSchema),
  expiresAt: dateTimeSchema,
});

export type SignInCodeRecord = z.infer<typeof signInCodeRecordSchema>;

export function computeClientKey(
  context: ServerContext,
  { phone, installationId }: SignInClient,
): string {
  return installationId === null
    ? computeHmac(context, phone)
    : computeHmac(context, 'installation', phone, installationId);
}

export function getSignInCodeReference(
  context: ServerContext,
  client: SignInClient,
): DocumentReference {
  return context.firestore.doc(
    `signInCodes/${computeClientKey(context, client)}`,
  );
}

export function getRemainingAttemptCount(
  { codeHmac, codeExpiresAt, failedAttemptCount }: SignInCodeRecord,
  now: Date,
): number {
  return codeHmac !== null && now < codeExpiresAt
    ? SIGN_IN_CODE_MAX_ATTEMPTS - failedAttemptCount
    : 0;
}
