import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Appointment } from '../../../domain/appointments/appointment';
import { canCancelOrReschedule } from '../../../domain/appointments/appointmentRules';
import { getLocalisedName } from '../../../domain/language';
import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import ButtonRow from '../../components/ButtonRow';
import Column from '../../components/Column';
import ModalButton from '../../components/dialogs/ModalButton';
import ServerActionDialog from '../../components/dialogs/ServerActionDialog';
import { useFlashMessage } from '../../hooks/useFlashMessage';
import { useServerTime } from '../../hooks/useServerTime';
import { useSignedInUser } from '../../hooks/useSession';
import { formatCalendarDate } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { cancelAppointment } from '../../services/appointmentService';

interface AppointmentActionsProps {
  appointment: Appointment;
}

export default function AppointmentActions({
  appointment,
}: AppointmentActionsProps): ReactNode {
  const { t, language } = useLocale();
  const now = useServerTime();
  const navigation = useNavigation();
  const { firebase } = useDependencies();
  const showMessage = useFlashMessage();
  const { role } = useSignedInUser();
  const isPastDeadline = !canCancelOrReschedule(appointment, now);
  const {
    id: appointmentId,
    serviceId,
    serviceName,
    localDate,
    localTime,
  } = appointment;

  async function confirmCancellation(): Promise<void> {
    await cancelAppointment(firebase, { appointmentId });
    showMessage('success', t('appointments.wasCancelled'));
  }

  return (
    <Column gap="xs">
      {isPastDeadline && (
        <AppText variant="secondary" isCentered>
          {t('refusals.cancellation-deadline-exceeded')}
        </AppText>
      )}
      <ButtonRow>
        {role === 'citizen' && !isPastDeadline && (
          <AppButton
            variant="secondary"
            isCompact
            label={t('appointments.reschedule')}
            onPress={() =>
              navigation.navigate('SlotPicker', { serviceId, appointmentId })
            }
          />
        )}
        <ModalButton
          variant="link"
          label={t('appointments.cancel')}
          isDisabled={isPastDeadline}
        >
          {closeModal => (
            <ServerActionDialog
              isAllowedWhenSuspended
              isDestructive
              title={t('appointments.cancelTitle')}
              subject={`${getLocalisedName(serviceName, language)}\n${formatCalendarDate(localDate, 'date', language)} · ${localTime}`}
              message={t('appointments.cancelMessage')}
              confirmLabel={t('appointments.cancel')}
              cancelLabel={t('appointments.keep')}
              onConfirm={confirmCancellation}
              onClose={closeModal}
            />
          )}
        </ModalButton>
      </ButtonRow>
    </Column>
  );
}
