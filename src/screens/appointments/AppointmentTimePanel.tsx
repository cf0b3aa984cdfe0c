import type { ReactNode } from 'react';
import type { Appointment } from '../../../domain/appointments/appointment';
import { isolateLeftToRight } from '../../../domain/text/bidi';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import Panel from '../../components/Panel';
import { formatCalendarDate } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';

interface AppointmentTimePanelProps {
  appointment: Appointment;
}

export default function AppointmentTimePanel({
  appointment: { localDate, localTime, hijriDate },
}: AppointmentTimePanelProps): ReactNode {
  const { t, language } = useLocale();
  return (
    <Panel color="background">
      <Column accessible>
        <AppText variant="secondary" isCentered>
          {t('appointments.officeTime')}
        </AppText>
        <AppText variant="headline" isCentered>
          {isolateLeftToRight(localTime)}
        </AppText>
        <AppText variant="title" isCentered>
          {formatCalendarDate(localDate, 'fullDate', language)}
        </AppText>
        <AppText variant="secondary" isCentered>
          {hijriDate[language]}
        </AppText>
      </Column>
    </Panel>
  );
}
