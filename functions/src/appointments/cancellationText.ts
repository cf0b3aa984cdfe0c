import type { Appointment } from '../../../domain/appointments/appointment';
import type { CancellationCause } from '../../../domain/appointments/bulkCancellation';
import type { Language } from '../../../domain/language';
import { formatNotificationText } from '../../../domain/notifications/notificationText';
import { formatSmsText } from '../sms/formatSmsText';

const OPENING_HOURS_CHANGED_REASON: Record<Language, string> = {
  ar: 'تغيّرت ساعات العمل',
  en: 'The opening hours have changed',
};

export function getCancellationReason(
  cause: CancellationCause,
  language: Language,
): string {
  return cause.type === 'closure'
    ? cause.closure.reason
    : OPENING_HOURS_CHANGED_REASON[language];
}

export function formatCancellationSms(
  { localDate, localTime }: Appointment,
  reason: string,
  language: Language,
): string {
  const { body } = formatNotificationText(
    'appointment_cancelled',
    { localDate, localTime },
    language,
  );
  const reasonLabel = language === 'ar' ? 'السبب' : 'Reason';
  return `${formatSmsText(body, language)}\n${reasonLabel}: ${reason}`;
}
