import type { ReactNode } from 'react';
import InlineNotice from '../../../components/feedback/InlineNotice';
import RemoteContent from '../../../components/feedback/RemoteContent';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import ListHeader from '../../../components/list/ListHeader';
import { useFocusedRemoteValue } from '../../../hooks/useFocusedRemoteValue';
import { useSuspensionText } from '../../../hooks/useRestrictionText';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createOfficeTodaySource } from '../../../services/appointmentService';
import DayList from './DayList';

export default function OfficerDayScreen(): ReactNode {
  const { t } = useLocale();
  const suspensionText = useSuspensionText();
  const today = useFocusedRemoteValue(
    createOfficeTodaySource(useDependencies().firebase),
  );
  return (
    <ScreenLayout title={t('tabs.appointments')} color="background">
      {suspensionText !== null && (
        <ListHeader>
          <InlineNotice tone="danger" text={suspensionText} />
        </ListHeader>
      )}
      <RemoteContent remoteValue={today}>
        {({ localDate }) => <DayList today={localDate} />}
      </RemoteContent>
    </ScreenLayout>
  );
}
