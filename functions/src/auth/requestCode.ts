import { randomInt } from 'node:crypto';
import type { requestCodeContract } from '../../../domain/auth/contracts';
import { SIGN_IN_CODE_LENGTH } from '../../../domain/auth/signInCode';
import type { CallableInput } from '../../../domain/callableContract';
import { DEFAULT_LANGUAGE, type Language } from '../../../domain/language';
import { RefusalError } from '../../../domain/refusal';
import { prefetchReads } from '../database/prefetch';
import type { PublicContext } from '../runtime/context';
import {
  listSettingsReferences,
  loadAllSettings,
} from '../settings/loadSettings';
import { attemptSms } from '../sms/attemptSms';
import { reportBudgetUse } from '../sms/reportBudgetUse';
import { readSentCount } from '../sms/sendCounter';
import {
  getInstallationReference,
  isKnownInstallation,
} from './knownInstallations';
import { resolveMobileNumber } from './requireMobileNumber';
import {
  createExhaustedRefusal,
  listLimitReferences,
  selectSendLimits,
} from './sendLimits';
import { reserveSend, revertSend } from './sendReservation';
import { getSignInCodeReference } from './signInCodeRecord';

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

/** Reads no account, so neither its result nor its duration reveals whether one exists. */
export async function requestCode(
  requestContext: PublicContext,
  input: CallableInput<typeof requestCodeContract>,
): Promise<void> {
  const mobileNumber = await resolveMobileNumber(requestContext, input.phone);
  const client = {
    phone: mobileNumber.e164,
    installationId: input.installationId ?? null,
  };
  const context = await prefetchReads(requestContext, [
    ...listSettingsReferences(requestContext),
    getInstallationReference(requestContext, client),
    getSignInCodeReference(requestContext, client),
    ...listLimitReferences(requestContext, client.phone),
  ]);
  const limits = await selectSendLimits(
    context,
    { mobileNumber, ...(await loadAllSettings(context)) },
    await isKnownInstallation(context, client),
  );
  const code = generateCode();

  // Reserve before sending, so that concurrent requests send one message.
  const reservation = await reserveSend(context, client, code, limits);
  // Read after the increment, so that a burst from one address cannot exceed its limit.
  const { addressCounter } = limits;
  if (
    addressCounter &&
    (await readSentCount(context, addressCounter)) > addressCounter.maxCount
  ) {
    await revertSend(context, reservation);
    throw createExhaustedRefusal('hourlyCodesPerAddress', addressCounter);
  }

  const outcome = await attemptSms(
    context,
    client.phone,
    formatCodeMessage(code, input.language ?? DEFAULT_LANGUAGE),
  );
  // After an unknown outcome the message may arrive, so the code and its counts stay.
  if (outcome === 'rejected') {
    await revertSend(context, reservation);
    throw new RefusalError(
      'sms-unavailable',
      'smsGateway rejected the message',
    );
  }
  // If concurrent sends reach a threshold together, the next request reports it.
  await reportBudgetUse(context, limits.budget, limits.sentCount + 1);
}
