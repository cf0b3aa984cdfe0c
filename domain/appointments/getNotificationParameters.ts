import type { NotificationParameters } from '../notifications/notification';
import type { Appointment } from './appointment';

/** Returns what a reminder or a cancellation states about `appointment`. */
export function getNotificationParameters({
  localDate,
  localTime,
  serviceName,
  visitDetails,
}: Appointment): NotificationParameters {
  return {
    localDate,
    localTime,
    serviceName: { ar: serviceName.nameAr, en: serviceName.nameEn },
    ...(visitDetails && { officeName: visitDetails.officeName }),
  };
}
