import { addMinutes } from 'date-fns/addMinutes';
import type { ReactNode } from 'react';
import type { Appointment } from '../../../../domain/appointments/appointment';
import { getCancellationDeadline } from '../../../../domain/appointments/appointmentRules';
import type { AvailableSlot } from '../../../../domain/appointments/contracts';
import { getLocalisedName } from '../../../../domain/language';
import InlineNotice from '../../../components/feedback/InlineNotice';
import { useScreenReaderMessage } from '../../../hooks/useScreenReaderMessage';
import { useLiveServerTime } from '../../../hooks/useServerTime';
import { useLocale } from '../../../i18n/useLocale';

interface SlotWarningsProps {
  slot: AvailableSlot;
  slotMinutes: number;
  /** The user's active appointments for other services. */
  otherAppointments: Appointment[];
}

/** Warns of a slot that is past its cancellation deadline, or that overlaps another booking. */
export default function SlotWarnings({
  slot,
  slotMinutes,
  otherAppointments,
}: SlotWarningsProps): ReactNode {
  const { t, language } = useLocale();
  const now = useLiveServerTime();
  const start = new Date(slot.start);
  const end = addMinutes(start, slotMinutes);
  const overlappingAppointment = otherAppointments.find(
    other => other.start < end && start < other.end,
  );
  const text = [
    now > getCancellationDeadline({ start }) && t('visit.deadlineWarning'),
    overlappingAppointment &&
      t('visit.overlapWarning', {
        serviceName: getLocalisedName(
          overlappingAppointment.serviceName,
          language,
        ),
        time: overlappingAppointment.localTime,
      }),
  ]
    .filter(Boolean)
    .join('\n');
  useScreenReaderMessage(text || null);
  return (
    text !== '' && (
      <InlineNotice tone="primary" icon="warning-outline" text={text} />
    )
  );
}
