import type { Appointment } from '../../../domain/appointments/appointment';
import type { CancellationCause } from '../../../domain/appointments/bulkCancellation';
import { getNotificationParameters } from '../../../domain/appointments/getNotificationParameters';
import { getClosureReason } from '../../../domain/appointments/officeClosure';
import type { BilingualText, Language } from '../../../domain/language';
import { formatNotificationText } from '../../../domain/notifications/notificationText';
import { formatSmsText } from '../sms/formatSmsText';

const OPENING_HOURS_CHANGED_REASON: BilingualText = {
  ar: 'تغيّرت ساعات العمل',
  en: 'The opening hours have changed',
};

export function getCancellationReason(cause: CancellationCause): BilingualText {
  return cause.type === 'closure'
    ? getClosureReason(cause.closure)
    : OPENING_HOURS_CHANGED_REASON;
}

export function formatCancellationSms(
  appointment: Appointment,
  reason: string,
  language: Language,
): string {
  const { body } = formatNotificationText(
    'appointment_cancelled',
    getNotificationParameters(appointment),
    language,
  );
  const reasonLabel = language === 'ar' ? 'السبب' : 'Reason';
  return `${formatSmsText(body, language)}\n${reasonLabel}: ${reason}`;
}
