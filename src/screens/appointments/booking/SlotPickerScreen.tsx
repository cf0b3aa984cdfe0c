import type { ReactNode } from 'react';
import { hasOpeningHours } from '../../../../domain/appointments/service';
import { BOOKING_QUOTA } from '../../../../domain/quotas';
import AppButton from '../../../components/AppButton';
import SuccessDialog from '../../../components/dialogs/SuccessDialog';
import InlineNotice from '../../../components/feedback/InlineNotice';
import RemoteContent from '../../../components/feedback/RemoteContent';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import ScrollContent from '../../../components/layout/ScrollContent';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRemoteValue } from '../../../hooks/useRemoteValue';
import { useRestrictionText } from '../../../hooks/useRestrictionText';
import { useUpcomingAppointments } from '../../../hooks/useUpcomingAppointments';
import { formatCalendarDate } from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';
import type { AppScreenProps } from '../../../navigation/AppRouteParams';
import { useDependencies } from '../../../platform/DependenciesContext';
import {
  bookAppointment,
  rescheduleAppointment,
} from '../../../services/appointmentService';
import { createServiceSource } from '../../../services/scheduleService';
import BookingStepIndicator from './BookingStepIndicator';
import ServiceDetails from './ServiceDetails';
import ServiceSummary from './ServiceSummary';
import SlotChooser from './SlotChooser';
import SlotWarnings from './SlotWarnings';
import { useSlotBooking } from './useSlotBooking';

export default function SlotPickerScreen({
  navigation,
  route,
}: AppScreenProps<'SlotPicker'>): ReactNode {
  const { t, language } = useLocale();
  const isOnline = useIsOnline();
  const { serviceId, appointmentId } = route.params;
  const isRescheduling = appointmentId !== undefined;
  const { firebase } = useDependencies();
  const booking = useSlotBooking(serviceId, ({ requestId, slotId }) =>
    isRescheduling
      ? rescheduleAppointment(firebase, { appointmentId, slotId })
      : bookAppointment(firebase, { requestId, slotId }),
  );
  const { result, isPending, failure, selectedSlot } = booking;
  const slotMinutes = booking.remoteAvailability.value?.slotMinutes;
  const service = useRemoteValue(
    createServiceSource(firebase, serviceId),
  ).value;
  const slotText = selectedSlot
    ? t('visit.dateAndTime', {
        date: formatCalendarDate(selectedSlot.localDate, 'fullDate', language),
        time: selectedSlot.localTime,
      })
    : undefined;
  const appointments = useUpcomingAppointments().value ?? [];
  const activeAppointment = appointments.find(
    appointment => appointment.serviceId === serviceId,
  );
  const restrictionText = useRestrictionText(BOOKING_QUOTA);
  // This screen's own booking, whose response can be lost, must not block its retry.
  const hasAttempted = isPending || Boolean(result) || failure !== null;
  const isRestricted = restrictionText !== null && !hasAttempted;
  const isAlreadyBooked =
    activeAppointment !== undefined && !isRescheduling && !hasAttempted;
  const isCurrentSlot =
    isRescheduling &&
    !hasAttempted &&
    selectedSlot !== null &&
    selectedSlot.slotId === activeAppointment?.slotId;

  function openAppointment(openedId: string): void {
    const params = { appointmentId: openedId };
    if (isRescheduling) {
      navigation.popTo('AppointmentDetail', params);
    } else {
      navigation.popToTop();
      navigation.navigate('AppointmentDetail', params);
    }
  }

  const footer = (
    <>
      {!isOnline && (
        <InlineNotice
          icon="cloud-offline-outline"
          text={t('appointments.needsConnection')}
        />
      )}
      {isOnline && failure !== null && (
        <InlineNotice tone="danger" text={failure.text} />
      )}
      {isRestricted && <InlineNotice tone="danger" text={restrictionText} />}
      {isCurrentSlot && <InlineNotice text={t('appointments.currentSlot')} />}
      {selectedSlot && slotMinutes !== undefined && (
        <SlotWarnings
          slot={selectedSlot}
          slotMinutes={slotMinutes}
          otherAppointments={appointments.filter(
            appointment => appointment !== activeAppointment,
          )}
        />
      )}
      <AppButton
        label={t(
          isRescheduling
            ? 'appointments.confirmReschedule'
            : 'appointments.confirmBooking',
        )}
        detail={slotText}
        isDisabled={
          selectedSlot === null ||
          !isOnline ||
          isRestricted ||
          isAlreadyBooked ||
          isCurrentSlot
        }
        isPending={isPending}
        onPress={booking.confirmSlot}
      />
    </>
  );
  return (
    <ScreenLayout
      title={t(
        isRescheduling ? 'appointments.reschedule' : 'appointments.book',
      )}
      footer={footer}
    >
      <ScrollContent isIgnoringTouches={isPending}>
        {!isRescheduling && <BookingStepIndicator step="slot" />}
        {service && <ServiceSummary service={service} />}
        {/* The listener can deliver this screen's own booking before the response does. */}
        {activeAppointment && (isRescheduling || (!isPending && !result)) && (
          <InlineNotice
            text={t('appointments.activeBooking', {
              date: formatCalendarDate(
                activeAppointment.localDate,
                'fullDate',
                language,
              ),
              time: activeAppointment.localTime,
            })}
            actions={
              isRescheduling
                ? []
                : [
                    {
                      label: t('appointments.view'),
                      onPress: () => openAppointment(activeAppointment.id),
                    },
                  ]
            }
          />
        )}
        <RemoteContent remoteValue={booking.remoteAvailability}>
          {availability => (
            <>
              {availability.slots.length === 0 && (
                <InlineNotice
                  tone="primary"
                  text={t(
                    service &&
                      !hasOpeningHours(service, availability.days[0].localDate)
                      ? 'refusals.service-unavailable'
                      : 'appointments.noSlotsMessage',
                  )}
                />
              )}
              <SlotChooser
                availability={availability}
                initialDate={
                  isRescheduling ? activeAppointment?.localDate : undefined
                }
                slotId={selectedSlot?.slotId ?? null}
                onChange={booking.selectSlot}
              />
            </>
          )}
        </RemoteContent>
        {service && <ServiceDetails service={service} />}
      </ScrollContent>
      {result && (
        <SuccessDialog
          title={t(
            isRescheduling
              ? 'appointments.rescheduledTitle'
              : 'appointments.bookedTitle',
          )}
          subject={slotText}
          message={t(
            isRescheduling
              ? 'visit.rescheduledMessage'
              : 'appointments.bookedMessage',
          )}
          codeLabel={t('appointments.code')}
          code={result.code}
          action={{
            label: t('appointments.view'),
            onPress: () => openAppointment(result.appointmentId),
          }}
        />
      )}
    </ScreenLayout>
  );
}
