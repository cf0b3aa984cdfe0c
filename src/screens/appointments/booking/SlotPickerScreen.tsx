import type { ReactNode } from 'react';
import { BOOKING_QUOTA } from '../../../../domain/quotas';
import AppButton from '../../../components/AppButton';
import SuccessDialog from '../../../components/dialogs/SuccessDialog';
import EmptyState from '../../../components/feedback/EmptyState';
import InlineNotice from '../../../components/feedback/InlineNotice';
import RemoteContent from '../../../components/feedback/RemoteContent';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import ScrollContent from '../../../components/layout/ScrollContent';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRestrictionText } from '../../../hooks/useRestrictionText';
import { useUpcomingAppointments } from '../../../hooks/useUpcomingAppointments';
import { formatCalendarDate } from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';
import type { AppScreenProps } from '../../../navigation/AppRouteParams';
import BookingStepIndicator from './BookingStepIndicator';
import ServiceSummary from './ServiceSummary';
import SlotChooser from './SlotChooser';
import { useSlotBooking } from './useSlotBooking';

export default function SlotPickerScreen({
  navigation,
  route,
}: AppScreenProps<'SlotPicker'>): ReactNode {
  const { t, language } = useLocale();
  const isOnline = useIsOnline();
  const { serviceId, appointmentId } = route.params;
  const isRescheduling = appointmentId !== undefined;
  const booking = useSlotBooking(serviceId, appointmentId);
  const { result, isPending, errorText, selectedSlotId } = booking;
  const activeAppointment = useUpcomingAppointments().value?.find(
    appointment => appointment.serviceId === serviceId,
  );
  const restrictionText = useRestrictionText(BOOKING_QUOTA);
  // This screen's own booking, whose response can be lost, must not block its retry.
  const hasAttempted = isPending || Boolean(result) || errorText !== null;
  const isRestricted = restrictionText !== null && !hasAttempted;
  const isAlreadyBooked =
    activeAppointment !== undefined && !isRescheduling && !hasAttempted;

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
      {isOnline && errorText !== null && (
        <InlineNotice tone="danger" text={errorText} />
      )}
      {isRestricted && <InlineNotice tone="danger" text={restrictionText} />}
      <AppButton
        label={t(
          isRescheduling
            ? 'appointments.confirmReschedule'
            : 'appointments.confirmBooking',
        )}
        isDisabled={
          selectedSlotId === null ||
          !isOnline ||
          isRestricted ||
          isAlreadyBooked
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
        <ServiceSummary serviceId={serviceId} />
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
          {availability =>
            availability.slots.length > 0 ? (
              <SlotChooser
                availability={availability}
                slotId={selectedSlotId}
                onChange={booking.selectSlot}
              />
            ) : (
              <EmptyState
                icon="calendar-outline"
                title={t('appointments.noSlotsTitle')}
                message={t('appointments.noSlotsMessage')}
              />
            )
          }
        </RemoteContent>
      </ScrollContent>
      {result && (
        <SuccessDialog
          title={t(
            isRescheduling
              ? 'appointments.rescheduledTitle'
              : 'appointments.bookedTitle',
          )}
          message={t('appointments.bookedMessage')}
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
