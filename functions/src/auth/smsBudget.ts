import type { DocumentReference } from 'firebase-admin/firestore';
import type { MobileNumber } from '../../../domain/auth/phoneNumber';
import { addDaysToLocalDate } from '../../../domain/localDate';
import type {
  PrivateSettings,
  PublicSettings,
} from '../../../domain/settings/settings';
import type { ServerContext } from '../runtime/context';
import { formatLocalDate, getLocalDayStart } from '../settings/localTime';

export interface SmsBudget {
  /** Holds `sentCount` for one local day. */
  reference: DocumentReference;
  maxCount: number;
  resetsAt: Date;
}

/** Before any settings exist there is no home region, so every number uses the foreign budget. */
export function getSmsBudget(
  context: ServerContext,
  settings: PublicSettings | null,
  { domesticSmsDailyBudget, foreignSmsDailyBudget }: PrivateSettings,
  mobileNumber: MobileNumber,
): SmsBudget {
  const isDomestic = mobileNumber.region === settings?.defaultPhoneRegion;
  const timeZone = settings?.timeZone ?? 'UTC';
  const localDate = formatLocalDate(context.now, timeZone);
  return {
    reference: context.firestore.doc(
      `rateLimits/sms-${isDomestic ? 'domestic' : 'foreign'}-${localDate}`,
    ),
    maxCount: isDomestic ? domesticSmsDailyBudget : foreignSmsDailyBudget,
    resetsAt: getLocalDayStart(addDaysToLocalDate(localDate, 1), timeZone),
  };
}
