import { createContext, useContext, type ReactNode } from 'react';
import type {
  Appointment,
  AppointmentStatus,
} from '../../../../domain/appointments/appointment';
import { canMarkAttendance } from '../../../../domain/appointments/appointmentRules';
import { getLocalisedName } from '../../../../domain/language';
import { isolateLeftToRight } from '../../../../domain/text/bidi';
import AppButton from '../../../components/AppButton';
import AppText from '../../../components/AppText';
import ButtonRow from '../../../components/ButtonRow';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import type { ListItemProps } from '../../../components/list/PagedList';
import MetadataItem from '../../../components/MetadataItem';
import Row from '../../../components/Row';
import UserText from '../../../components/UserText';
import { useServerAction } from '../../../hooks/useAsyncAction';
import { useSignedInUser } from '../../../hooks/useSession';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { markAttendance } from '../../../services/appointmentService';
import AppointmentStatusChip from '../../appointments/AppointmentStatusChip';

/** The office's date, as `YYYY-MM-DD`. */
export const OfficeTodayContext = createContext('');

export default function DayAppointmentCard({
  item: appointment,
}: ListItemProps<Appointment>): ReactNode {
  const { t, language } = useLocale();
  const { firebase } = useDependencies();
  const { suspended } = useSignedInUser();
  const today = useContext(OfficeTodayContext);
  const { execute, isPending } = useServerAction(
    (status: Exclude<AppointmentStatus, 'cancelled'>) =>
      markAttendance(firebase, { appointmentId: appointment.id, status }),
  );

  const actions =
    appointment.status === 'booked' ? (
      <ButtonRow>
        <AppButton
          isCompact
          variant="successTint"
          label={t('appointments.markAttended')}
          isDisabled={isPending}
          onPress={() => execute('attended')}
        />
        <AppButton
          isCompact
          variant="dangerTint"
          label={t('appointments.markNoShow')}
          isDisabled={isPending}
          onPress={() => execute('no_show')}
        />
      </ButtonRow>
    ) : (
      <AppButton
        variant="link"
        icon="arrow-undo"
        label={t('appointments.undoMark')}
        isPending={isPending}
        onPress={() => execute('booked')}
      />
    );
  return (
    <Card
      actions={!suspended && canMarkAttendance(appointment, today) && actions}
    >
      <Row isJustified isWrapping>
        <AppText variant="screenTitle">{appointment.localTime}</AppText>
        <MetadataItem
          icon="ticket-outline"
          color="textPrimary"
          text={isolateLeftToRight(appointment.code)}
        />
        <AppointmentStatusChip status={appointment.status} />
      </Row>
      <Column>
        <UserText variant="title">
          {appointment.displayName ?? t('common.deletedUser')}
        </UserText>
        <AppText variant="secondary">
          {getLocalisedName(appointment.serviceName, language)}
        </AppText>
      </Column>
    </Card>
  );
}
