import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import AppButton from '../../components/AppButton';
import PagedList from '../../components/list/PagedList';
import { usePagedList } from '../../hooks/usePagedList';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import {
  createPublicComplaintListSource,
  type PublicComplaintFilter,
} from '../../services/publicComplaintService';
import PublicComplaintCard from './PublicComplaintCard';
import { useCacheRevalidation } from './useCacheRevalidation';

interface PublicComplaintListProps {
  filter: PublicComplaintFilter;
}

export default function PublicComplaintList({
  filter,
}: PublicComplaintListProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { firebase } = useDependencies();
  const list = usePagedList(createPublicComplaintListSource(firebase, filter));
  const isFiltered = filter.departmentId !== null || filter.status !== null;
  const revalidateCache = useCacheRevalidation();

  function refreshList(): void {
    list.refresh();
    revalidateCache();
  }

  return (
    <PagedList
      list={{ ...list, refresh: refreshList }}
      ItemComponent={PublicComplaintCard}
      header={
        <AppButton
          variant="link"
          icon="stats-chart"
          label={t('statistics.title')}
          onPress={() => navigation.navigate('Statistics')}
        />
      }
      emptyState={{
        icon: 'people-outline',
        title: t('publicComplaints.emptyTitle'),
        message: t(
          isFiltered ? 'common.changeFilters' : 'publicComplaints.emptyMessage',
        ),
      }}
    />
  );
}
