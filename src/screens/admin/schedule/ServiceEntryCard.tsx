import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  hasOpeningHours,
  type Service,
} from '../../../../domain/appointments/service';
import AppButton from '../../../components/AppButton';
import DepartmentMetadataItem from '../../../components/DepartmentMetadataItem';
import type { ListItemProps } from '../../../components/list/PagedList';
import MetadataItem from '../../../components/MetadataItem';
import { useServerTime } from '../../../hooks/useServerTime';
import { getDeviceLocalDate } from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';
import CatalogueCard from '../catalogue/CatalogueCard';

export default function ServiceEntryCard({
  item: service,
}: ListItemProps<Service>): ReactNode {
  const { t, language } = useLocale();
  const today = getDeviceLocalDate(useServerTime());
  const navigation = useNavigation();
  const params = { serviceId: service.id };
  return (
    <CatalogueCard
      entry={service}
      actions={
        <AppButton
          variant="link"
          icon="calendar-outline"
          label={t('schedule.openingHours')}
          onPress={() => navigation.navigate('OpeningHours', params)}
        />
      }
      onPress={() => navigation.navigate('ServiceForm', params)}
    >
      <DepartmentMetadataItem departmentId={service.departmentId} />
      <MetadataItem
        icon="time-outline"
        text={t('appointments.minuteCount', { count: service.slotMinutes })}
      />
      <MetadataItem
        icon="location-outline"
        text={service.visitDetails?.officeName[language] || t('visit.noOffice')}
      />
      {!hasOpeningHours(service, today) && (
        <MetadataItem
          icon="alert-circle"
          color="danger"
          text={t('openingHours.notOffered')}
        />
      )}
    </CatalogueCard>
  );
}
