import { type ReactNode } from 'react';
import RemoteScreen from '../../../components/layout/RemoteScreen';
import { useLocale } from '../../../i18n/useLocale';
import type { AppScreenProps } from '../../../navigation/AppRouteParams';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createServiceSource } from '../../../services/scheduleService';
import ServiceForm from './ServiceForm';

export default function ServiceFormScreen({
  route,
}: AppScreenProps<'ServiceForm'>): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { serviceId } = route.params;
  if (!serviceId) {
    return <ServiceForm service={null} />;
  }
  return (
    <RemoteScreen
      title={t('schedule.editService')}
      source={createServiceSource(firebase, serviceId)}
    >
      {service => <ServiceForm service={service} />}
    </RemoteScreen>
  );
}
