import type { ReactNode } from 'react';
import type { Appointment } from '../../../domain/appointments/appointment';
import AppButton from '../../components/AppButton';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { buildCalendarFile } from './buildCalendarFile';

interface AddToCalendarButtonProps {
  appointment: Appointment;
}

export default function AddToCalendarButton({
  appointment,
}: AddToCalendarButtonProps): ReactNode {
  const { t, language } = useLocale();
  const { fileSharing } = useDependencies();
  const shareAction = useAsyncAction(() =>
    fileSharing.shareTextFile(buildCalendarFile(appointment, language, t)),
  );
  return (
    <AppButton
      isCompact
      variant="secondary"
      icon="calendar-outline"
      label={t('visit.addToCalendar')}
      isPending={shareAction.isPending}
      onPress={shareAction.execute}
    />
  );
}
