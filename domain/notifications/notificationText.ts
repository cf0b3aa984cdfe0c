import { COMPLAINT_STATUS_NAMES } from '../complaints/complaintStatusNames';
import { LIST_SEPARATORS, type Language } from '../language';
import { SMS_BUDGET_NAMES } from '../sms/smsBudgetKind';
import { isolateLeftToRight } from '../text/bidi';
import { buildArabicTexts } from './buildArabicTexts';
import { buildEnglishTexts } from './buildEnglishTexts';
import type { NotificationKind, NotificationParameters } from './notification';

interface NotificationText {
  title: string;
  body: string;
}

export type TextValues = Record<
  'refNo' | 'status' | 'date' | 'time' | 'visit' | 'budget' | 'overdueCount',
  string
>;
export type TextsByKind = Record<NotificationKind, NotificationText>;

/** The text of an alert and of its inbox row. */
export function formatNotificationText(
  kind: NotificationKind,
  parameters: NotificationParameters,
  language: Language,
): NotificationText {
  const {
    refNo = '',
    status,
    localDate = '',
    localTime = '',
    serviceName,
    officeName,
    budgetKind,
    overdueCount = 0,
  } = parameters;
  const visitNames = [serviceName?.[language], officeName?.[language]]
    .filter(Boolean)
    .join(LIST_SEPARATORS[language]);
  const values = {
    refNo: isolateLeftToRight(refNo),
    status: status ? COMPLAINT_STATUS_NAMES[language][status] : '',
    date: isolateLeftToRight(localDate.split('-').reverse().join('/')),
    time: isolateLeftToRight(localTime),
    visit: visitNames && ` (${visitNames})`,
    overdueCount: String(overdueCount),
    budget: budgetKind ? SMS_BUDGET_NAMES[language][budgetKind] : '',
  };
  return (
    language === 'ar' ? buildArabicTexts(values) : buildEnglishTexts(values)
  )[kind];
}
