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
