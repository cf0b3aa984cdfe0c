import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Service } from '../../../../domain/appointments/service';
import AppButton from '../../../components/AppButton';
import DepartmentMetadataItem from '../../../components/DepartmentMetadataItem';
import type { ListItemProps } from '../../../components/list/PagedList';
import MetadataItem from '../../../components/MetadataItem';
import { useLocale } from '../../../i18n/useLocale';
import CatalogueCard from '../catalogue/CatalogueCard';

export default function ServiceEntryCard({
  item: service,
}: ListItemProps<Service>): ReactNode {
  const { t } = useLocale();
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
          onPress={() => navigation.navigate('SlotTemplateList', params)}
        />
      }
      onPress={() => navigation.navigate('ServiceForm', params)}
    >
      <DepartmentMetadataItem departmentId={service.departmentId} />
      <MetadataItem
        icon="time-outline"
        text={t('appointments.minuteCount', { count: service.slotMinutes })}
      />
    </CatalogueCard>
  );
}
