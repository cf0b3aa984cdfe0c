import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { randomInt } from 'node:crypto';
import type { requestCodeContract } from '../../../domain/auth/contracts';
import {
  SIGN_IN_CODE_COOLDOWN_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
  SIGN_IN_CODE_MAX_SENDS_PER_HOUR,
} from '../../../domain/auth/signInCode';
import type { CallableInput } from '../../../domain/callableContract';
import { HOUR_MS } from '../../../domain/dateTime';
import { DEFAULT_LANGUAGE, type Language } from '../../../domain/language';
import { RefusalError } from '../../../domain/refusal';
import { parseOptionalDocument } from '../database/documents';
import { checkRateLimit, type RateLimit } from '../rateLimits/rateLimit';
import type { ServerContext } from '../runtime/context';
import {
  findPublicSettings,
  loadPrivateSettings,
} from '../settings/loadSettings';
import { getSmsBudget, type SmsBudget } from '../sms/smsBudget';
import { requireMobileNumber } from './requireMobileNumber';
import {
  computeCodeHmac,
  getSignInCodeReference,
  signInCodeRecordSchema,
  type SignInCodeRecord,
} from './signInCodeRecord';

const HOURLY_LIMIT: RateLimit = {
  name: 'signInCodesPerHour',
  maxCount: SIGN_IN_CODE_MAX_SENDS_PER_HOUR,
  windowMs: HOUR_MS,
  reason: 'rate-limited',
};
const COOLDOWN_LIMIT: RateLimit = {
  name: 'signInCodeCooldown',
  maxCount: 1,
  windowMs: SIGN_IN_CODE_COOLDOWN_MS,
  reason: 'rate-limited',
};

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
}

/** The Arabic text must fit one UCS-2 segment of 70 characters. */
function formatCodeMessage(code: string, language: Language): string {
  return language === 'ar'
    ? `رمز التحقق في جوار: ${code}\nلا تشاركه مع أحد.`
    : `Your Jiwar code is ${code}. Do not share it with anyone.`;
}

/** Stores the code and counts the send against each limit. Returns the record that it replaced. */
function reserveSend(
  context: ServerContext,
  phone: string,
  code: string,
  budget: SmsBudget,
): Promise<SignInCodeRecord | null> {
  const { firestore, now } = context;
  return firestore.runTransaction(async transaction => {
    const [codeSnapshot, budgetSnapshot] = await transaction.getAll(
      getSignInCodeReference(context, phone),
      budget.reference,
    );
    const previousRecord = parseOptionalDocument(
      signInCodeRecordSchema,
      codeSnapshot,
    );
    const recentSends = checkRateLimit(
      HOURLY_LIMIT,
      previousRecord?.sentAt ?? [],
      now,
    );
    checkRateLimit(COOLDOWN_LIMIT, recentSends, now);
    const sentCount: number = budgetSnapshot.get('sentCount') ?? 0;
    if (sentCount >= budget.maxCount) {
      throw new RefusalError(
        'rate-limited',
        `budget=${budget.reference.id} is exhausted`,
        { retryAt: budget.resetsAt.toISOString() },
      );
    }

    const record: SignInCodeRecord = {
      codeHmac: computeCodeHmac(context, phone, code),
      codeExpiresAt: new Date(now.getTime() + SIGN_IN_CODE_LIFETIME_MS),
      failedAttemptCount: 0,
      sentAt: [...recentSends, now],
      expiresAt: new Date(now.getTime() + HOURLY_LIMIT.windowMs),
    };
    transaction.set(codeSnapshot.ref, record);
    transaction.set(budget.reference, {
      sentCount: sentCount + 1,
      expiresAt: budget.resetsAt,
    });
    return previousRecord;
  });
}

async function revertSend(
  context: ServerContext,
  phone: string,
  previousRecord: SignInCodeRecord | null,
  budget: SmsBudget,
): Promise<void> {
  const batch = context.firestore.batch();
  const codeReference = getSignInCodeReference(context, phone);
  if (previousRecord) {
    batch.set(codeReference, previousRecord);
  } else {
    batch.delete(codeReference);
  }
  batch.update(budget.reference, { sentCount: FieldValue.increment(-1) });
  await batch.commit();
}

/** Reads no account, so neither its result nor its duration reveals whether one exists. */
export async function requestCode(
  context: ServerContext,
  input: CallableInput<typeof requestCodeContract>,
): Promise<void> {
  const [settings, privateSettings] = await Promise.all([
    findPublicSettings(context),
    loadPrivateSettings(context),
  ]);
  const mobileNumber = requireMobileNumber(input.phone, settings);
  const budget = getSmsBudget(
    context,
    settings,
    privateSettings,
    mobileNumber.region === settings?.defaultPhoneRegion
      ? 'domestic'
      : 'foreign',
  );
  const code = generateCode();

  // Reserve before sending, so that concurrent requests send one message.
  const previousRecord = await reserveSend(
    context,
    mobileNumber.e164,
    code,
    budget,
  );
  try {
    await context.smsGateway.sendSms(
      mobileNumber.e164,
      formatCodeMessage(code, input.language ?? DEFAULT_LANGUAGE),
    );
  } catch {
    // The error is not logged, because a gateway can echo the message in it.
    logger.error('sign-in code was not sent', { region: mobileNumber.region });
    await revertSend(context, mobileNumber.e164, previousRecord, budget);
    throw new RefusalError(
      'sms-unavailable',
      'smsGateway did not accept the message',
    );
  }
}
