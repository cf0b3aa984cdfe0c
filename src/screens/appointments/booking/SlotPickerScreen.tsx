import { useState, type ReactNode } from 'react';
import type { BookingResult } from '../../../../domain/appointments/contracts';
import { getLocalisedName } from '../../../../domain/language';
import { RefusalError } from '../../../../domain/refusal';
import AppButton from '../../../components/AppButton';
import AppText from '../../../components/AppText';
import SuccessDialog from '../../../components/dialogs/SuccessDialog';
import EmptyState from '../../../components/feedback/EmptyState';
import InlineNotice from '../../../components/feedback/InlineNotice';
import RemoteContent from '../../../components/feedback/RemoteContent';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import ScrollContent from '../../../components/layout/ScrollContent';
import MetadataItem from '../../../components/MetadataItem';
import Panel from '../../../components/Panel';
import Row from '../../../components/Row';
import { useServerAction } from '../../../hooks/useAsyncAction';
import { useCatalogueNames } from '../../../hooks/useGovernorate';
import { useRemoteValue } from '../../../hooks/useRemoteValue';
import { useRequestId } from '../../../hooks/useRequestId';
import { useLocale } from '../../../i18n/useLocale';
import type { AppScreenProps } from '../../../navigation/AppRouteParams';
import { useDependencies } from '../../../platform/DependenciesContext';
import {
  bookAppointment,
  createAvailabilitySource,
  rescheduleAppointment,
} from '../../../services/appointmentService';
import { createServiceSource } from '../../../services/scheduleService';
import BookingStepIndicator from './BookingStepIndicator';
import SlotChooser from './SlotChooser';

/** Books a slot, or with an `appointmentId` moves that appointment to it. */
export default function SlotPickerScreen({
  navigation,
  route,
}: AppScreenProps<'SlotPicker'>): ReactNode {
  const { t, language } = useLocale();
  const { firebase } = useDependencies();
  const { getDepartmentName } = useCatalogueNames();
  const { getRequestId } = useRequestId();
  const { serviceId, appointmentId } = route.params;
  const service = useRemoteValue(
    createServiceSource(firebase, serviceId),
  ).value;
  const remoteAvailability = useRemoteValue(
    createAvailabilitySource(firebase, serviceId),
  );
  const [selectedSlotId, setSelectedSlotId] = useState<string | null>(null);
  const [errorText, setErrorText] = useState<string | null>(null);
  const [booking, setBooking] = useState<BookingResult | null>(null);

  function showFailure(text: string, error: unknown): void {
    setErrorText(text);
    if (error instanceof RefusalError) {
      setSelectedSlotId(null);
      remoteAvailability.refresh();
    }
  }

  const confirmation = useServerAction(async (slotId: string) => {
    setErrorText(null);
    setBooking(
      await (appointmentId
        ? rescheduleAppointment(firebase, { appointmentId, slotId })
        : bookAppointment(firebase, {
            requestId: getRequestId(slotId),
            slotId,
          })),
    );
  }, showFailure);

  function openAppointment(result: BookingResult): void {
    setBooking(null);
    navigation.popToTop();
    navigation.navigate('AppointmentDetail', {
      appointmentId: result.appointmentId,
    });
  }

  const footer = (
    <>
      {errorText !== null && <InlineNotice tone="danger" text={errorText} />}
      <AppButton
        label={t(
          appointmentId
            ? 'appointments.confirmReschedule'
            : 'appointments.confirmBooking',
        )}
        isDisabled={selectedSlotId === null}
        isPending={confirmation.isPending}
        onPress={() => selectedSlotId && confirmation.execute(selectedSlotId)}
      />
    </>
  );
  return (
    <ScreenLayout
      title={t(appointmentId ? 'appointments.reschedule' : 'appointments.book')}
      footer={footer}
    >
      <ScrollContent>
        {!appointmentId && <BookingStepIndicator step="slot" />}
        {service && (
          <Panel color="background">
            <AppText variant="screenTitle">
              {getLocalisedName(service, language)}
            </AppText>
            <Row gap="lg" isWrapping>
              <MetadataItem
                icon="business-outline"
                text={getDepartmentName(service.departmentId)}
              />
              <MetadataItem
                icon="time-outline"
                text={t('appointments.minuteCount', {
                  count: service.slotMinutes,
                })}
              />
            </Row>
          </Panel>
        )}
        <RemoteContent remoteValue={remoteAvailability}>
          {availability =>
            availability.slots.length > 0 ? (
              <SlotChooser
                availability={availability}
                slotId={selectedSlotId}
                onChange={setSelectedSlotId}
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
      {booking && (
        <SuccessDialog
          title={t('appointments.bookedTitle')}
          message={t('appointments.bookedMessage')}
          codeLabel={t('appointments.code')}
          code={booking.code}
          action={{
            label: t('appointments.view'),
            onPress: () => openAppointment(booking),
          }}
        />
      )}
    </ScreenLayout>
  );
}
