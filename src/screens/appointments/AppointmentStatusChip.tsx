import type { ReactNode } from 'react';
import type { AppointmentStatus } from '../../../domain/appointments/appointment';
import StatusChip from '../../components/StatusChip';
import { useLocale } from '../../i18n/useLocale';
import type { Tone } from '../../theme/colors';

const TONE_BY_STATUS: Record<AppointmentStatus, Tone> = {
  booked: 'info',
  cancelled: 'neutral',
  attended: 'success',
  no_show: 'danger',
};

interface AppointmentStatusChipProps {
  status: AppointmentStatus;
}

export default function AppointmentStatusChip({
  status,
}: AppointmentStatusChipProps): ReactNode {
  const { t } = useLocale();
  return (
    <StatusChip
      tone={TONE_BY_STATUS[status]}
      label={t(`appointments.status.${status}`)}
    />
  );
}
