import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Service } from '../../../../domain/appointments/service';
import AppButton from '../../../components/AppButton';
import type { ListItemProps } from '../../../components/list/PagedList';
import MetadataItem from '../../../components/MetadataItem';
import { useCatalogueNames } from '../../../hooks/useGovernorate';
import { useRemoteValue } from '../../../hooks/useRemoteValue';
import { useLocale } from '../../../i18n/useLocale';
import type { AppScreenProps } from '../../../navigation/AppRouteParams';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createServicesSource } from '../../../services/scheduleService';
import CatalogueCard from '../catalogue/CatalogueCard';
import CatalogueListLayout from '../catalogue/CatalogueListLayout';

function ServiceEntryCard({
  item: service,
}: ListItemProps<Service>): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { getDepartmentName } = useCatalogueNames();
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
      <MetadataItem
        icon="business-outline"
        text={getDepartmentName(service.departmentId)}
      />
      <MetadataItem
        icon="time-outline"
        text={t('appointments.minuteCount', { count: service.slotMinutes })}
      />
    </CatalogueCard>
  );
}

export default function ServiceListScreen({
  navigation,
}: AppScreenProps<'ServiceList'>): ReactNode {
  const { t } = useLocale();
  const services = useRemoteValue(
    createServicesSource(useDependencies().firebase),
  );
  return (
    <CatalogueListLayout
      title={t('schedule.services')}
      entries={services}
      ItemComponent={ServiceEntryCard}
      addAction={{
        label: t('schedule.addService'),
        onPress: () => navigation.navigate('ServiceForm', {}),
      }}
    />
  );
}
