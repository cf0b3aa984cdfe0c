import type { ReactNode } from 'react';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import PagedList from '../../../components/list/PagedList';
import { usePagedList } from '../../../hooks/usePagedList';
import { useLocale } from '../../../i18n/useLocale';
import type { AppScreenProps } from '../../../navigation/AppRouteParams';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createBulkCancellationListSource } from '../../../services/scheduleService';
import BulkCancellationCard from './BulkCancellationCard';

export default function BulkCancellationListScreen({
  navigation,
}: AppScreenProps<'BulkCancellationList'>): ReactNode {
  const { t } = useLocale();
  const list = usePagedList(
    createBulkCancellationListSource(useDependencies().firebase),
  );
  return (
    <ScreenLayout title={t('schedule.cancellations')} color="background">
      <PagedList
        list={list}
        ItemComponent={BulkCancellationCard}
        emptyState={{
          icon: 'close-circle-outline',
          title: t('schedule.noCancellationsTitle'),
          message: t('schedule.noCancellationsMessage'),
          action: {
            label: t('schedule.closures'),
            onPress: () => navigation.navigate('ClosureList'),
          },
        }}
      />
    </ScreenLayout>
  );
}
