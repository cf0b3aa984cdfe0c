import type { Language } from '../language';
import type { Appointment } from './appointment';

/** Returns null unless the office cancelled the appointment. */
export function getLocalisedCancellationReason(
  appointment: Pick<
    Appointment,
    'cancellationReason' | 'cancellationReasonByLanguage'
  >,
  language: Language,
): string | null {
  return (
    appointment.cancellationReasonByLanguage?.[language] ??
    appointment.cancellationReason
  );
}
