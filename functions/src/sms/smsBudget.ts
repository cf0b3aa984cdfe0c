import {
  FieldValue,
  type DocumentReference,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { addDaysToLocalDate } from '../../../domain/localDate';
import type {
  PrivateSettings,
  PublicSettings,
} from '../../../domain/settings/settings';
import type { SmsBudgetKind } from '../../../domain/sms/smsBudgetKind';
import type { ServerContext } from '../runtime/context';
import { formatLocalDate, getLocalDayStart } from '../settings/localTime';

export interface SmsBudget {
  kind: SmsBudgetKind;
  /** Holds `sentCount` for one local day. */
  reference: DocumentReference;
  maxCount: number;
  resetsAt: Date;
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
    reference: context.firestore.doc(`rateLimits/sms-${kind}-${localDate}`),
    maxCount: privateSettings[`${kind}SmsDailyBudget`],
    resetsAt: getLocalDayStart(addDaysToLocalDate(localDate, 1), timeZone),
  };
}

/** Takes no lock, because every sender writes the document. Concurrent senders can therefore exceed `maxCount`. */
export async function readSentCount(budget: SmsBudget): Promise<number> {
  return (await budget.reference.get()).get('sentCount') ?? 0;
}

export function incrementSentCount(
  batch: WriteBatch,
  budget: SmsBudget,
  increment: 1 | -1,
): void {
  batch.set(
    budget.reference,
    { sentCount: FieldValue.increment(increment), expiresAt: budget.resetsAt },
    { merge: true },
  );
}
