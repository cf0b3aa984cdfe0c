import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import {
  hasOpeningHours,
  listActiveServices,
} from '../../../domain/appointments/service';
import { formatPhoneNumber } from '../../../domain/auth/phoneNumber';
import { isolateUserText } from '../../../domain/text/bidi';
import AppButton from '../../components/AppButton';
import ChipGroup from '../../components/ChipGroup';
import ChoiceChips from '../../components/ChoiceChips';
import SuccessDialog from '../../components/dialogs/SuccessDialog';
import UnsavedChangesGuard from '../../components/dialogs/UnsavedChangesGuard';
import InlineNotice from '../../components/feedback/InlineNotice';
import RemoteContent from '../../components/feedback/RemoteContent';
import { getNameOptions } from '../../components/getNameOptions';
import ScreenLayout from '../../components/layout/ScreenLayout';
import ScrollContent from '../../components/layout/ScrollContent';
import ListRow from '../../components/ListRow';
import SectionHeading from '../../components/SectionHeading';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useServerTime } from '../../hooks/useServerTime';
import { formatCalendarDate, getDeviceLocalDate } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { createServicesSource } from '../../services/scheduleService';
import SlotChooser from '../appointments/booking/SlotChooser';
import VisitDetailList from '../appointments/VisitDetailList';
import { useStaffBooking, type Visitor } from './useStaffBooking';

interface StaffSlotStepProps {
  departmentId: string;
  visitor: Visitor;
  onEditVisitor(): void;
}

export default function StaffSlotStep({
  departmentId,
  visitor,
  onEditVisitor,
}: StaffSlotStepProps): ReactNode {
  const { t, language } = useLocale();
  const { firebase } = useDependencies();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const remoteServices = useRemoteValue(createServicesSource(firebase));
  const today = getDeviceLocalDate(useServerTime());
  const services = listActiveServices(
    remoteServices.value ?? [],
    departmentId,
  ).filter(service => hasOpeningHours(service, today));
  const [chosenServiceId, setChosenServiceId] = useState<string | null>(null);
  const serviceId =
    chosenServiceId ?? (services.length === 1 ? services[0].id : null);
  const booking = useStaffBooking(visitor, serviceId);
  const { selectedSlot: slot, deliveryState, errorText, result } = booking;
  const visitDetails = services.find(
    ({ id }) => id === serviceId,
  )?.visitDetails;
  const phone = visitor.phone && formatPhoneNumber(visitor.phone);
  const slotText = slot && {
    date: formatCalendarDate(slot.localDate, 'date', language),
    time: slot.localTime,
  };
  const confirmLabel = slotText
    ? t('reception.confirmSlot', slotText)
    : t('appointments.book');

  function selectService(selectedId: string): void {
    setChosenServiceId(selectedId);
    booking.selectSlot(null);
  }

  const footer = (
    <>
      {!isOnline && (
        <InlineNotice
          icon="cloud-offline-outline"
          text={t('appointments.needsConnection')}
        />
      )}
      {errorText !== null && <InlineNotice tone="danger" text={errorText} />}
      <AppButton
        label={
          deliveryState === 'unconfirmed' ? t('common.retry') : confirmLabel
        }
        isDisabled={!slot || !isOnline}
        isPending={booking.isPending}
        onPress={booking.confirmSlot}
      />
    </>
  );
  return (
    <ScreenLayout title={t('reception.book')} footer={footer}>
      {/* A change after a lost response would create a second booking. */}
      <ScrollContent isIgnoringTouches={deliveryState !== 'unsent'}>
        <ListRow
          icon="person-outline"
          tone="neutral"
          title={visitor.displayName}
          subtitle={phone ?? t('reception.noNumber')}
          onPress={onEditVisitor}
        />
        <SectionHeading title={t('appointments.heading.service')} />
        <RemoteContent remoteValue={remoteServices}>
          {() =>
            services.length > 0 ? (
              <ChipGroup role="radiogroup">
                <ChoiceChips
                  options={getNameOptions(services, language)}
                  value={serviceId}
                  onChange={selectService}
                />
              </ChipGroup>
            ) : (
              <InlineNotice text={t('appointments.noServices')} />
            )
          }
        </RemoteContent>
        {serviceId !== null && (
          <RemoteContent remoteValue={booking.remoteAvailability}>
            {availability =>
              availability.slots.length > 0 ? (
                <SlotChooser
                  availability={availability}
                  slotId={slot?.slotId ?? null}
                  onChange={booking.selectSlot}
                />
              ) : (
                <InlineNotice text={t('appointments.noSlotsMessage')} />
              )
            }
          </RemoteContent>
        )}
        {visitDetails && <VisitDetailList visitDetails={visitDetails} />}
      </ScrollContent>
      <UnsavedChangesGuard
        hasUnsavedChanges={result === null}
        deliveryState={deliveryState}
      />
      {result && slotText && (
        <SuccessDialog
          title={t('appointments.bookedTitle')}
          message={t(
            phone ? 'reception.bookedWithSms' : 'reception.bookedWithoutSms',
            { ...slotText, name: isolateUserText(visitor.displayName), phone },
          )}
          codeLabel={t('appointments.code')}
          code={result.code}
          action={{
            label: t('reception.finishBooking'),
            onPress: () => navigation.goBack(),
          }}
        />
      )}
    </ScreenLayout>
  );
}
