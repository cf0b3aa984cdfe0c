import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Appointment } from '../../../domain/appointments/appointment';
import { canCancelOrReschedule } from '../../../domain/appointments/appointmentRules';
import AppButton from '../../components/AppButton';
import ButtonRow from '../../components/ButtonRow';
import ModalButton from '../../components/dialogs/ModalButton';
import ServerActionDialog from '../../components/dialogs/ServerActionDialog';
import { useFlashMessage } from '../../hooks/useFlashMessage';
import { useServerTime } from '../../hooks/useServerTime';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { cancelAppointment } from '../../services/appointmentService';

interface AppointmentActionsProps {
  appointment: Appointment;
}

/** Cancel stays after the deadline, so that the server's clock decides and its refusal explains the rule. */
export default function AppointmentActions({
  appointment,
}: AppointmentActionsProps): ReactNode {
  const { t } = useLocale();
  const now = useServerTime();
  const navigation = useNavigation();
  const { firebase } = useDependencies();
  const showMessage = useFlashMessage();
  const { id: appointmentId, serviceId } = appointment;

  async function confirmCancellation(): Promise<void> {
    await cancelAppointment(firebase, { appointmentId });
    showMessage('success', t('appointments.wasCancelled'));
  }

  return (
    <ButtonRow>
      {canCancelOrReschedule(appointment, now) && (
        <AppButton
          variant="secondary"
          isCompact
          label={t('appointments.reschedule')}
          onPress={() =>
            navigation.navigate('SlotPicker', { serviceId, appointmentId })
          }
        />
      )}
      <ModalButton variant="link" label={t('appointments.cancel')}>
        {closeModal => (
          <ServerActionDialog
            isDestructive
            title={t('appointments.cancelTitle')}
            message={t('appointments.cancelMessage')}
            confirmLabel={t('appointments.cancel')}
            cancelLabel={t('appointments.keep')}
            onConfirm={confirmCancellation}
            onClose={closeModal}
          />
        )}
      </ModalButton>
    </ButtonRow>
  );
}
