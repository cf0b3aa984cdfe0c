import type { ReactNode } from 'react';
import RemoteContent from '../../../components/feedback/RemoteContent';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import { useFocusedRemoteValue } from '../../../hooks/useFocusedRemoteValue';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createOfficeTodaySource } from '../../../services/appointmentService';
import DayList from './DayList';

export default function OfficerDayScreen(): ReactNode {
  const { t } = useLocale();
  const today = useFocusedRemoteValue(
    createOfficeTodaySource(useDependencies().firebase),
  );
  return (
    <ScreenLayout title={t('tabs.appointments')} color="background">
      <RemoteContent remoteValue={today}>
        {({ localDate }) => <DayList today={localDate} />}
      </RemoteContent>
    </ScreenLayout>
  );
}
