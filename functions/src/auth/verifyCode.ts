import { timingSafeEqual } from 'node:crypto';
import type { verifyCodeContract } from '../../../domain/auth/contracts';
import { normaliseSignInCode } from '../../../domain/auth/signInCode';
import type {
  CallableInput,
  CallableResult,
} from '../../../domain/callableContract';
import { SECOND_MS } from '../../../domain/dateTime';
import { DEFAULT_LANGUAGE } from '../../../domain/language';
import { RefusalError } from '../../../domain/refusal';
import type { SessionClaims } from '../../../domain/users/session';
import { parseOptionalDocument } from '../database/documents';
import { retryOnWriteConflict } from '../database/optimisticWrites';
import type { ServerContext } from '../runtime/context';
import {
  areClaimsCurrent,
  findOrCreateAccount,
  setRoleClaims,
} from '../users/accounts';
import { computeHmac } from './computeHmac';
import { recordSignIn } from './knownInstallations';
import { resolveMobileNumber } from './requireMobileNumber';
import {
  getRemainingAttemptCount,
  getSignInCodeReference,
  signInCodeRecordSchema,
  type SignInClient,
} from './signInCodeRecord';

/** How long an installation can repeat a successful call, whose response may be lost. */
const REPLAY_WINDOW_MS = 60 * SECOND_MS;

function createCodeRefusal(remainingAttemptCount: number): RefusalError {
  return new RefusalError(
    'invalid-code',
    'code is incorrect, expired or used',
    {
      field: 'code',
      remainingAttemptCount,
    },
  );
}

/** Marks a correct code as verified, or counts a failed attempt and refuses. A concurrent attempt fails the precondition. */
async function consumeCode(
  context: ServerContext,
  client: SignInClient,
  code: string,
): Promise<void> {
  const { now } = context;
  const snapshot = await getSignInCodeReference(context, client).get();
  const record = parseOptionalDocument(signInCodeRecordSchema, snapshot);
  const remainingAttemptCount = record
    ? getRemainingAttemptCount(record, now)
    : 0;
  if (!record?.codeHmac || remainingAttemptCount === 0) {
    throw createCodeRefusal(0);
  }
  const precondition = { lastUpdateTime: snapshot.updateTime };
  const isCorrect = timingSafeEqual(
    Buffer.from(record.codeHmac),
    Buffer.from(computeHmac(context, client.phone, code)),
  );
  if (!isCorrect) {
    await snapshot.ref.update(
      { failedAttemptCount: record.failedAttemptCount + 1 },
      precondition,
    );
    throw createCodeRefusal(remainingAttemptCount - 1);
  }
  // A replay writes too, so that the precondition bounds concurrent guesses within the window.
  await snapshot.ref.update(
    {
      isVerified: true,
      codeHmac: client.installationId === null ? null : record.codeHmac,
      codeExpiresAt: record.isVerified
        ? record.codeExpiresAt
        : new Date(now.getTime() + REPLAY_WINDOW_MS),
    },
    precondition,
  );
}

export async function verifyCode(
  context: ServerContext,
  input: CallableInput<typeof verifyCodeContract>,
): Promise<CallableResult<typeof verifyCodeContract>> {
  const mobileNumber = await resolveMobileNumber(context, input.phone);
  const client = {
    phone: mobileNumber.e164,
    installationId: input.installationId ?? null,
  };
  await retryOnWriteConflict(() =>
    consumeCode(context, client, normaliseSignInCode(input.code)),
  );
  const { user, claims: storedClaims } = await findOrCreateAccount(
    context,
    client.phone,
    input.language ?? DEFAULT_LANGUAGE,
  );
  await Promise.all([
    !areClaimsCurrent(storedClaims, user) && setRoleClaims(context, user),
    recordSignIn(context, client, user),
  ]);
  const claims: SessionClaims = { sessionStartedAtMs: context.now.getTime() };
  return { token: await context.auth.createCustomToken(user.id, claims) };
}
