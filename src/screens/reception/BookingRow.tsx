import { createContext, useContext, type ReactNode } from 'react';
import {
  getLocalisedCancellationReason,
  type AppointmentStatus,
} from '../../../domain/appointments/appointment';
import {
  canMarkAttendance,
  isAppointmentActive,
} from '../../../domain/appointments/appointmentRules';
import { getLocalisedName } from '../../../domain/language';
import {
  canMarkNoShow,
  type ReceptionBooking,
} from '../../../domain/reception/receptionDay';
import { isolateUserText } from '../../../domain/text/bidi';
import AppButton from '../../components/AppButton';
import OverflowMenu, {
  type OverflowMenuItem,
} from '../../components/dialogs/OverflowMenu';
import CompactRow from '../../components/list/CompactRow';
import type { ListItemProps } from '../../components/list/PagedList';
import MetadataItem from '../../components/MetadataItem';
import Row from '../../components/Row';
import UserText from '../../components/UserText';
import { useServerAction } from '../../hooks/useAsyncAction';
import { useFlashMessage } from '../../hooks/useFlashMessage';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLiveServerTime } from '../../hooks/useServerTime';
import { useSignedInUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { markAttendance } from '../../services/appointmentService';
import AppointmentStatusChip from '../appointments/AppointmentStatusChip';

interface BookingRowContextValue {
  /** The office's date, as `YYYY-MM-DD`. */
  today: string;
  openCancellation(booking: ReceptionBooking): void;
}

export const BookingRowContext = createContext<BookingRowContextValue>({
  today: '',
  openCancellation() {},
});

export default function BookingRow({
  item: booking,
}: ListItemProps<ReceptionBooking>): ReactNode {
  const { t, language } = useLocale();
  const { firebase } = useDependencies();
  const { suspended } = useSignedInUser();
  const showMessage = useFlashMessage();
  const now = useLiveServerTime();
  const isLargeText = useIsLargeText();
  const { today, openCancellation } = useContext(BookingRowContext);
  const name = booking.displayName ?? t('common.deletedUser');
  const cancellationReason = getLocalisedCancellationReason(booking, language);
  const isBooked = booking.status === 'booked';
  const isMarkable = canMarkAttendance(booking, today);
  const { execute: setStatus, isPending } = useServerAction(
    async (status: Exclude<AppointmentStatus, 'cancelled'>) => {
      await markAttendance(firebase, { appointmentId: booking.id, status });
      // The row moves to another section, which can be off the screen.
      showMessage(
        'success',
        t('reception.marked', {
          name: isolateUserText(name),
          status: t(`appointments.status.${status}`),
        }),
      );
    },
  );

  const menuItems: (OverflowMenuItem | false)[] = [
    isMarkable &&
      isBooked && {
        label: t('appointments.markNoShow'),
        icon: 'person-remove-outline',
        disabledReason: canMarkNoShow(booking, now)
          ? undefined
          : t('reception.noShowFrom', { time: booking.localTime }),
        onPress: () => setStatus('no_show'),
      },
    isMarkable &&
      !isBooked && {
        label: t('appointments.undoMark'),
        icon: 'arrow-undo-outline',
        onPress: () => setStatus('booked'),
      },
    isAppointmentActive(booking, now) && {
      label: t('appointments.cancel'),
      icon: 'close-circle-outline',
      isDestructive: true,
      onPress: () => openCancellation(booking),
    },
  ];
  const attendanceButton = !suspended && isMarkable && isBooked && (
    <AppButton
      isCompact
      variant="successTint"
      label={t('reception.markAttended')}
      subject={name}
      isDisabled={isPending}
      onPress={() => setStatus('attended')}
    />
  );
  const actions = (
    <>
      {!isLargeText && attendanceButton}
      <OverflowMenu subject={name} isDisabled={isPending} items={menuItems} />
    </>
  );
  return (
    <CompactRow
      title={name}
      marks={!isBooked && <AppointmentStatusChip status={booking.status} />}
      actions={!suspended && actions}
    >
      <Row isWrapping>
        <MetadataItem
          icon="time-outline"
          color="textPrimary"
          text={booking.localTime}
        />
        <MetadataItem
          icon="ticket-outline"
          color="textPrimary"
          text={booking.code}
        />
      </Row>
      <UserText variant="secondary" numberOfLines={isLargeText ? 2 : 1}>
        {getLocalisedName(booking.serviceName, language)}
      </UserText>
      {cancellationReason !== null && (
        <UserText variant="secondary">{cancellationReason}</UserText>
      )}
      {isLargeText && attendanceButton}
    </CompactRow>
  );
}
