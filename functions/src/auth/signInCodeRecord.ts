import type { DocumentReference } from 'firebase-admin/firestore';
import { createHmac } from 'node:crypto';
import * as z from 'zod';
import { dateTimeSchema } from '../../../domain/dateTime';
import type { ServerContext } from '../runtime/context';

/** `signInCodes/{HMAC of the phone number}`. A TTL policy deletes it after `expiresAt`. */
export const signInCodeRecordSchema = z.object({
  /** Null after the code is used. */
  codeHmac: z.string().nullable(),
  codeExpiresAt: dateTimeSchema,
  failedAttemptCount: z.number(),
  /** The sends of the last hour. */
  sentAt: z.array(dateTimeSchema),
  expiresAt: dateTimeSchema,
});

export type SignInCodeRecord = z.infer<typeof signInCodeRecordSchema>;

function computeHmac(context: ServerContext, text: string): string {
  return createHmac('sha256', context.getSignInCodeKey())
    .update(text)
    .digest('hex');
}

export function computeCodeHmac(
  context: ServerContext,
  phone: string,
  code: string,
): string {
  return computeHmac(context, `${phone}:${code}`);
}

export function getSignInCodeReference(
  context: ServerContext,
  phone: string,
): DocumentReference {
  return context.firestore.doc(`signInCodes/${computeHmac(context, phone)}`);
}
