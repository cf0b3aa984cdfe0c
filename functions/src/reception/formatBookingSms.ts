import type { Appointment } from '../../../domain/appointments/appointment';
import { getLocalisedName, type Language } from '../../../domain/language';
import { formatFullDate } from '../settings/formatFullDate';
import { formatSmsText } from '../sms/formatSmsText';

export function formatBookingSms(
  { serviceName, visitDetails, localDate, localTime, code }: Appointment,
  language: Language,
): string {
  const service = getLocalisedName(serviceName, language);
  const date = formatFullDate(localDate, language);
  const officeName = visitDetails?.officeName[language];
  const office = officeName ? ` (${officeName})` : '';
  return formatSmsText(
    language === 'ar'
      ? `حُجز لك موعد لخدمة ${service} يوم ${date} الساعة ${localTime}${office}. رمز الحجز ${code}`
      : `Your appointment for ${service} is on ${date} at ${localTime}${office}. Booking code ${code}`,
    language,
  );
}
