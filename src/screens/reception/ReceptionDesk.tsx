import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { getOfficeDate } from '../../../domain/appointments/officeToday';
import InlineNotice from '../../components/feedback/InlineNotice';
import RemoteContent from '../../components/feedback/RemoteContent';
import IconButton from '../../components/IconButton';
import ScreenLayout from '../../components/layout/ScreenLayout';
import ListHeader from '../../components/list/ListHeader';
import { useFocusedRemoteValue } from '../../hooks/useFocusedRemoteValue';
import { useSuspensionText } from '../../hooks/useRestrictionText';
import { useLiveServerTime } from '../../hooks/useServerTime';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { createOfficeTodaySource } from '../../services/appointmentService';
import ReceptionDay from './ReceptionDay';

interface ReceptionDeskProps {
  title: string;
  departmentId: string;
}

export default function ReceptionDesk({
  title,
  departmentId,
}: ReceptionDeskProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const suspensionText = useSuspensionText();
  const now = useLiveServerTime();
  const remoteToday = useFocusedRemoteValue(
    createOfficeTodaySource(useDependencies().firebase),
  );
  return (
    <ScreenLayout
      title={title}
      color="background"
      action={
        <IconButton
          icon="add-circle-outline"
          color="primaryText"
          label={t('reception.book')}
          onPress={() => navigation.navigate('StaffBooking', { departmentId })}
        />
      }
    >
      {suspensionText !== null && (
        <ListHeader>
          <InlineNotice tone="danger" text={suspensionText} />
        </ListHeader>
      )}
      <RemoteContent remoteValue={remoteToday}>
        {officeToday => (
          <ReceptionDay
            departmentId={departmentId}
            today={getOfficeDate(officeToday, now)}
          />
        )}
      </RemoteContent>
    </ScreenLayout>
  );
}
