import type { ReactNode } from 'react';
import { getLocalisedName } from '../../../domain/language';
import type { StatisticsEntry } from '../../../domain/statistics/statisticsReport';
import { isolateLeftToRight, isolateUserText } from '../../../domain/text/bidi';
import AppText from '../../components/AppText';
import CompactRow from '../../components/list/CompactRow';
import type { ListItemProps } from '../../components/list/PagedList';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { formatCalendarDate } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { createAppointmentSource } from '../../services/appointmentService';
import AppointmentStatusChip from '../appointments/AppointmentStatusChip';

export default function AppointmentEntryRow({
  item,
}: ListItemProps<StatisticsEntry>): ReactNode {
  const { t, language } = useLocale();
  const { firebase } = useDependencies();
  const { value: appointment, error } = useRemoteValue(
    createAppointmentSource(firebase, item.targetId),
  );
  if (!appointment) {
    return (
      <CompactRow
        title={t(error ? 'common.loadErrorTitle' : 'common.loading')}
      />
    );
  }

  const { localDate, localTime, displayName, code } = appointment;
  return (
    <CompactRow
      title={getLocalisedName(appointment.serviceName, language)}
      marks={<AppointmentStatusChip status={appointment.status} />}
    >
      <AppText variant="secondary">
        {`${formatCalendarDate(localDate, 'dayAndMonth', language)} · ${isolateLeftToRight(localTime)} · ${isolateLeftToRight(code)}`}
      </AppText>
      {displayName ? (
        <AppText variant="secondary" numberOfLines={1}>
          {isolateUserText(displayName)}
        </AppText>
      ) : null}
    </CompactRow>
  );
}
