import type { Appointment } from '../../../domain/appointments/appointment';
import type { Language } from '../../../domain/language';
import { formatNotificationText } from '../../../domain/notifications/notificationText';
import { removeInvisibleCharacters } from '../../../domain/text/normalisation';

export type CancellationReason = Record<Language, string>;

export const OPENING_HOURS_CHANGED_REASON: CancellationReason = {
  ar: 'تغيّرت ساعات العمل',
  en: 'The opening hours have changed',
};

export function formatCancellationSms(
  { localDate, localTime }: Appointment,
  reason: CancellationReason,
  language: Language,
): string {
  const { body } = formatNotificationText(
    'appointment_cancelled',
    { localDate, localTime },
    language,
  );
  if (language === 'ar') {
    return `جوار: ${body}\nالسبب: ${reason.ar}`;
  }
  // Direction isolates would force UCS-2, which has 70 characters a segment instead of 160.
  return `Jiwar: ${removeInvisibleCharacters(body)}.\nReason: ${reason.en}`;
}
