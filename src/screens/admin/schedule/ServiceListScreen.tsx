import type { ReactNode } from 'react';
import { useRemoteValue } from '../../../hooks/useRemoteValue';
import { useLocale } from '../../../i18n/useLocale';
import type { AppScreenProps } from '../../../navigation/AppRouteParams';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createServicesSource } from '../../../services/scheduleService';
import CatalogueListLayout from '../catalogue/CatalogueListLayout';
import ServiceEntryCard from './ServiceEntryCard';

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
