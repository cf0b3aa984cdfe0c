import type { DocumentReference } from 'firebase-admin/firestore';
import type { MobileNumber } from '../../../domain/auth/phoneNumber';
import {
  SIGN_IN_CODE_COOLDOWN_MS,
  SIGN_IN_CODE_MAX_SENDS_PER_HOUR,
} from '../../../domain/auth/signInCode';
import { DAY_MS, HOUR_MS } from '../../../domain/dateTime';
import type { RateLimit } from '../../../domain/rateLimit';
import { RefusalError } from '../../../domain/refusal';
import type {
  PrivateSettings,
  PublicSettings,
} from '../../../domain/settings/settings';
import { checkRateLimit } from '../rateLimits/rateLimit';
import type { PublicContext, ServerContext } from '../runtime/context';
import { reportBudgetUse } from '../sms/reportBudgetUse';
import { readSentCount, type SendCounter } from '../sms/sendCounter';
import {
  getSmsBudget,
  listCandidateBudgetReferences,
  type SmsBudget,
} from '../sms/smsBudget';
import { computeHmac } from './computeHmac';
import {
  getRemainingAttemptCount,
  type SignInCodeRecord,
} from './signInCodeRecord';

function defineLimit(
  name: string,
  maxCount: number,
  windowMs: number,
): RateLimit {
  return { name, maxCount, windowMs, reason: 'rate-limited' };
}

const INSTALLATION_LIMIT = defineLimit(
  'codesPerInstallation',
  SIGN_IN_CODE_MAX_SENDS_PER_HOUR,
  HOUR_MS,
);

// The rest apply to a number. Known installations have their own, so that an unknown installation cannot exhaust them.
const UNKNOWN_INSTALLATION_LIMITS = [
  defineLimit('unknownInstallationCodes', 10, HOUR_MS),
  defineLimit('unknownInstallationCooldown', 1, SIGN_IN_CODE_COOLDOWN_MS),
];
const KNOWN_INSTALLATION_LIMIT = defineLimit(
  'knownInstallationCodes',
  10,
  HOUR_MS,
);
/** Prevents the owner of one number from exhausting the reserved budget. */
const RESERVED_BUDGET_LIMIT = defineLimit('reservedBudgetCodes', 5, DAY_MS);

/** What one send counts against, besides the installation's own limits. */
export interface SendLimits {
  numberLimits: RateLimit[];
  budget: SmsBudget;
  /** The budget's count before this send. */
  sentCount: number;
  addressCounter: SendCounter | null;
}

interface CodeRequest {
  mobileNumber: MobileNumber;
  settings: PublicSettings | null;
  privateSettings: PrivateSettings;
}

export function createExhaustedRefusal(
  limitName: string,
  { maxCount, resetsAt }: SendCounter,
): RefusalError {
  return new RefusalError(
    'rate-limited',
    `limit=${limitName} allows maxCount=${maxCount}`,
    { retryAt: resetsAt.toISOString() },
  );
}

/**
 * Resolves to the budget's count, and reports the budget if it is exhausted. No send has reported
 * one that concurrent sends exhausted together, or that an admin lowered below its count.
 */
async function checkBudgetUse(
  context: PublicContext,
  budget: SmsBudget,
): Promise<number> {
  const sentCount = await readSentCount(context, budget);
  if (sentCount >= budget.maxCount) {
    await reportBudgetUse(context, budget, sentCount);
  }
  return sentCount;
}

/** Resolves to the budget's count, or refuses. */
async function requireBudget(
  context: PublicContext,
  budget: SmsBudget,
): Promise<number> {
  const sentCount = await checkBudgetUse(context, budget);
  if (sentCount >= budget.maxCount) {
    throw createExhaustedRefusal(`${budget.kind}SmsDailyBudget`, budget);
  }
  return sentCount;
}

function getHourIndex(now: Date): number {
  return Math.floor(now.getTime() / HOUR_MS);
}

function getAddressCountReference(
  context: ServerContext,
  sourceAddress: string,
): DocumentReference {
  const hourIndex = getHourIndex(context.now);
  const id = computeHmac(context, 'address', String(hourIndex), sourceAddress);
  return context.firestore.doc(`rateLimits/${id}`);
}

function getAddressCounter(
  context: PublicContext,
  { hourlyCodesPerAddress }: PrivateSettings,
): SendCounter | null {
  const { now, sourceAddress } = context;
  if (!sourceAddress) {
    return null;
  }
  return {
    reference: getAddressCountReference(context, sourceAddress),
    maxCount: hourlyCodesPerAddress,
    resetsAt: new Date((getHourIndex(now) + 1) * HOUR_MS),
  };
}

function getRegionalBudget(
  context: PublicContext,
  { mobileNumber, settings, privateSettings }: CodeRequest,
): SmsBudget {
  // Before any settings exist there is no home region, so every number uses the foreign budget.
  const isDomestic = mobileNumber.region === settings?.defaultPhoneRegion;
  return getSmsBudget(
    context,
    settings,
    privateSettings,
    isDomestic ? 'domestic' : 'foreign',
  );
}

/** `phone` is in E.164 format. */
export function getNumberUsageReference(
  context: ServerContext,
  { name }: RateLimit,
  phone: string,
): DocumentReference {
  return context.firestore.doc(
    `rateLimits/${computeHmac(context, name, phone)}`,
  );
}

/** The counts that a request for `phone` can read, whatever the settings, except those of the reserved budget. */
export function listLimitReferences(
  context: PublicContext,
  phone: string,
): DocumentReference[] {
  const { sourceAddress } = context;
  return [
    ...listCandidateBudgetReferences(context, 'domestic'),
    ...listCandidateBudgetReferences(context, 'foreign'),
    ...(sourceAddress
      ? [getAddressCountReference(context, sourceAddress)]
      : []),
    ...[...UNKNOWN_INSTALLATION_LIMITS, KNOWN_INSTALLATION_LIMIT].map(limit =>
      getNumberUsageReference(context, limit, phone),
    ),
  ];
}

/** Refuses when the request's budget or source address has no send left. */
export async function selectSendLimits(
  context: PublicContext,
  request: CodeRequest,
  isKnown: boolean,
): Promise<SendLimits> {
  const { settings, privateSettings } = request;
  const budget = getRegionalBudget(context, request);
  if (!isKnown) {
    const sentCount = await requireBudget(context, budget);
    const addressCounter = getAddressCounter(context, privateSettings);
    if (
      addressCounter &&
      (await readSentCount(context, addressCounter)) >= addressCounter.maxCount
    ) {
      throw createExhaustedRefusal('hourlyCodesPerAddress', addressCounter);
    }
    return {
      numberLimits: UNKNOWN_INSTALLATION_LIMITS,
      budget,
      sentCount,
      addressCounter,
    };
  }
  const sentCount = await checkBudgetUse(context, budget);
  if (sentCount < budget.maxCount) {
    return {
      numberLimits: [KNOWN_INSTALLATION_LIMIT],
      budget,
      sentCount,
      addressCounter: null,
    };
  }
  const reservedBudget = getSmsBudget(
    context,
    settings,
    privateSettings,
    'reserved',
  );
  return {
    numberLimits: [RESERVED_BUDGET_LIMIT, KNOWN_INSTALLATION_LIMIT],
    budget: reservedBudget,
    sentCount: await requireBudget(context, reservedBudget),
    addressCounter: null,
  };
}

/** Returns the installation's sends of the last hour, or refuses. A verified code ends its cooldown. */
export function checkInstallationLimits(
  record: SignInCodeRecord,
  now: Date,
): Date[] {
  const lastSentAtMs = Math.max(...record.sentAt.map(Number));
  const codeAgeMs = now.getTime() - lastSentAtMs;
  if (!record.isVerified && codeAgeMs < SIGN_IN_CODE_COOLDOWN_MS) {
    throw new RefusalError(
      'rate-limited',
      `codeAgeMs=${codeAgeMs} is within cooldownMs=${SIGN_IN_CODE_COOLDOWN_MS}`,
      {
        retryAt: new Date(
          lastSentAtMs + SIGN_IN_CODE_COOLDOWN_MS,
        ).toISOString(),
        ...(getRemainingAttemptCount(record, now) > 0 && { codeAgeMs }),
      },
    );
  }
  return checkRateLimit(INSTALLATION_LIMIT, record.sentAt, now);
}
