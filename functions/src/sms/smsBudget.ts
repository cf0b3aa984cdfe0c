import type { DocumentReference } from 'firebase-admin/firestore';
import { addDaysToLocalDate } from '../../../domain/localDate';
import type {
  PrivateSettings,
  PublicSettings,
} from '../../../domain/settings/settings';
import type { SmsBudgetKind } from '../../../domain/sms/smsBudgetKind';
import type { ServerContext } from '../runtime/context';
import { formatLocalDate, getLocalDayStart } from '../settings/localTime';
import type { SendCounter } from './sendCounter';

export interface SmsBudget extends SendCounter {
  kind: SmsBudgetKind;
}

function getBudgetReference(
  { firestore }: ServerContext,
  kind: SmsBudgetKind,
  localDate: string,
): DocumentReference {
  return firestore.doc(`rateLimits/sms-${kind}-${localDate}`);
}

/** Includes today's count in every time zone, so that it can be read with the settings. */
export function listCandidateBudgetReferences(
  context: ServerContext,
  kind: SmsBudgetKind,
): DocumentReference[] {
  const utcDate = formatLocalDate(context.now, 'UTC');
  return [-1, 0, 1].map(dayOffset =>
    getBudgetReference(context, kind, addDaysToLocalDate(utcDate, dayOffset)),
  );
}

export function getSmsBudget(
  context: ServerContext,
  settings: PublicSettings | null,
  privateSettings: PrivateSettings,
  kind: SmsBudgetKind,
): SmsBudget {
  const timeZone = settings?.timeZone ?? 'UTC';
  const localDate = formatLocalDate(context.now, timeZone);
  return {
    kind,
    reference: getBudgetReference(context, kind, localDate),
    maxCount: privateSettings[`${kind}SmsDailyBudget`],
    resetsAt: getLocalDayStart(addDaysToLocalDate(localDate, 1), timeZone),
  };
}
