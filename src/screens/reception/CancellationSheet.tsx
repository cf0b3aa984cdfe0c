import type { ReactNode } from 'react';
import { getLocalisedName } from '../../../domain/language';
import {
  cancelAppointmentAsStaffContract,
  CANCELLATION_REASON_LENGTH,
} from '../../../domain/reception/contracts';
import type { ReceptionBooking } from '../../../domain/reception/receptionDay';
import { isolateUserText } from '../../../domain/text/bidi';
import AppText from '../../components/AppText';
import FormSheet from '../../components/form/FormSheet';
import TextField from '../../components/form/TextField';
import { useFlashMessage } from '../../hooks/useFlashMessage';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { formatCalendarDate } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { cancelAppointmentAsStaff } from '../../services/receptionService';

const formSchema = cancelAppointmentAsStaffContract.inputSchema.pick({
  reason: true,
});

interface CancellationSheetProps {
  booking: ReceptionBooking;
  onClose(): void;
}

export default function CancellationSheet({
  booking,
  onClose,
}: CancellationSheetProps): ReactNode {
  const { t, language } = useLocale();
  const { firebase } = useDependencies();
  const showMessage = useFlashMessage();
  const form = useValidatedForm(formSchema, { reason: '' });

  async function cancelBooking(reason: string): Promise<void> {
    await cancelAppointmentAsStaff(firebase, {
      appointmentId: booking.id,
      slotId: booking.slotId,
      reason,
    });
    showMessage('success', t('appointments.wasCancelled'));
  }

  return (
    <FormSheet
      title={t('appointments.cancelTitle')}
      submitLabel={t('appointments.cancel')}
      form={form}
      onSubmit={({ reason }) => cancelBooking(reason)}
      onClose={onClose}
    >
      <AppText>
        {t('reception.cancelSubject', {
          name: isolateUserText(booking.displayName ?? t('common.deletedUser')),
          service: getLocalisedName(booking.serviceName, language),
          date: formatCalendarDate(booking.localDate, 'date', language),
          time: booking.localTime,
        })}
      </AppText>
      <TextField
        control={form.control}
        name="reason"
        label={t('common.reason')}
        hint={t(
          booking.userId === null
            ? 'reception.cancelWithoutNumberHint'
            : 'reception.cancelHint',
        )}
        maxCodePoints={CANCELLATION_REASON_LENGTH.max}
      />
    </FormSheet>
  );
}
