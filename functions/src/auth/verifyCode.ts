import { timingSafeEqual } from 'node:crypto';
import type { verifyCodeContract } from '../../../domain/auth/contracts';
import {
  normaliseSignInCode,
  SIGN_IN_CODE_MAX_ATTEMPTS,
} from '../../../domain/auth/signInCode';
import type {
  CallableInput,
  CallableResult,
} from '../../../domain/callableContract';
import { DEFAULT_LANGUAGE } from '../../../domain/language';
import { RefusalError } from '../../../domain/refusal';
import { parseOptionalDocument } from '../database/documents';
import { retryOnWriteConflict } from '../database/optimisticWrites';
import type { ServerContext } from '../runtime/context';
import { findPublicSettings } from '../settings/loadSettings';
import { findOrCreateUser, setRoleClaims } from '../users/accounts';
import { requireMobileNumber } from './requireMobileNumber';
import {
  computeCodeHmac,
  getSignInCodeReference,
  signInCodeRecordSchema,
} from './signInCodeRecord';

/** Marks a correct code as used, or counts a failed attempt. A concurrent attempt fails the precondition. */
async function consumeCode(
  context: ServerContext,
  phone: string,
  code: string,
): Promise<boolean> {
  const snapshot = await getSignInCodeReference(context, phone).get();
  const record = parseOptionalDocument(signInCodeRecordSchema, snapshot);
  if (
    !record?.codeHmac ||
    record.codeExpiresAt <= context.now ||
    record.failedAttemptCount >= SIGN_IN_CODE_MAX_ATTEMPTS
  ) {
    return false;
  }
  const isCorrect = timingSafeEqual(
    Buffer.from(record.codeHmac),
    Buffer.from(computeCodeHmac(context, phone, code)),
  );
  const changes = isCorrect
    ? { codeHmac: null }
    : { failedAttemptCount: record.failedAttemptCount + 1 };
  await snapshot.ref.update(changes, { lastUpdateTime: snapshot.updateTime });
  return isCorrect;
}

export async function verifyCode(
  context: ServerContext,
  input: CallableInput<typeof verifyCodeContract>,
): Promise<CallableResult<typeof verifyCodeContract>> {
  const phone = requireMobileNumber(
    input.phone,
    await findPublicSettings(context),
  ).e164;
  const isCorrect = await retryOnWriteConflict(() =>
    consumeCode(context, phone, normaliseSignInCode(input.code)),
  );
  if (!isCorrect) {
    throw new RefusalError(
      'invalid-code',
      'code is incorrect, expired or used',
      { field: 'code' },
    );
  }
  const user = await findOrCreateUser(
    context,
    phone,
    input.language ?? DEFAULT_LANGUAGE,
  );
  await setRoleClaims(context, user);
  return { token: await context.auth.createCustomToken(user.id) };
}
