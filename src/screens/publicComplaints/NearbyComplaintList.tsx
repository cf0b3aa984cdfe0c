import type { ReactNode } from 'react';
import type { Circle } from '../../../domain/geography/circle';
import InlineNotice from '../../components/feedback/InlineNotice';
import ListHeader from '../../components/list/ListHeader';
import PagedList from '../../components/list/PagedList';
import { getSinglePageList } from '../../hooks/usePagedList';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { createNearbyComplaintsSource } from '../../services/nearbyComplaintService';
import type { PublicComplaintFilter } from '../../services/publicComplaintFilter';
import PublicComplaintCard from './PublicComplaintCard';
import { useRevalidatingList } from './useCacheRevalidation';

interface NearbyComplaintListProps {
  filter: PublicComplaintFilter;
  circle: Circle;
}

export default function NearbyComplaintList({
  filter,
  circle,
}: NearbyComplaintListProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const nearbyComplaints = useRemoteValue(
    createNearbyComplaintsSource(firebase, circle, filter),
  );
  const list = useRevalidatingList(
    getSinglePageList(nearbyComplaints, ({ items }) => items),
  );
  const isTruncated = nearbyComplaints.value?.isTruncated ?? false;

  return (
    <PagedList
      list={list}
      ItemComponent={PublicComplaintCard}
      header={
        isTruncated && (
          <ListHeader>
            <InlineNotice text={t('publicComplaints.truncatedList')} />
          </ListHeader>
        )
      }
      emptyState={{
        icon: 'location-outline',
        title: t(
          isTruncated
            ? 'publicComplaints.incompleteSearch'
            : 'publicComplaints.noneNearby',
        ),
        message: t('common.changeFilters'),
      }}
    />
  );
}
