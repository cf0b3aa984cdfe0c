import type { ReactNode } from 'react';
import EmptyState from '../../../components/feedback/EmptyState';
import RemoteScreen from '../../../components/layout/RemoteScreen';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import { useLocale } from '../../../i18n/useLocale';
import type { AppScreenProps } from '../../../navigation/AppRouteParams';
import { useDependencies } from '../../../platform/DependenciesContext';
import {
  createServiceSource,
  createSlotTemplatesSource,
} from '../../../services/scheduleService';
import OpeningHoursForm from './OpeningHoursForm';

/** Loads the templates after the service, so that they are never older than the revision that it holds. */
export default function OpeningHoursScreen({
  route,
}: AppScreenProps<'OpeningHours'>): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { serviceId } = route.params;
  const title = t('schedule.openingHours');
  return (
    <RemoteScreen
      title={title}
      source={createServiceSource(firebase, serviceId)}
    >
      {service =>
        service ? (
          <RemoteScreen
            title={title}
            source={createSlotTemplatesSource(firebase, serviceId)}
          >
            {templates => (
              <OpeningHoursForm service={service} templates={templates ?? []} />
            )}
          </RemoteScreen>
        ) : (
          <ScreenLayout title={title}>
            <EmptyState
              icon="eye-off-outline"
              title={t('common.missingTitle')}
              message={t('common.missingMessage')}
            />
          </ScreenLayout>
        )
      }
    </RemoteScreen>
  );
}
