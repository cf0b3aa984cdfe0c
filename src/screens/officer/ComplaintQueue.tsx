import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { COMPLAINT_STATUSES } from '../../../domain/complaints/complaintStatus';
import ChoiceChip from '../../components/ChoiceChip';
import ChoiceChips, { type ChoiceOption } from '../../components/ChoiceChips';
import FilterBar from '../../components/FilterBar';
import { getNameOptions } from '../../components/getNameOptions';
import ListHeader from '../../components/list/ListHeader';
import PagedList from '../../components/list/PagedList';
import PickerChip from '../../components/PickerChip';
import { useFocusedRemoteValue } from '../../hooks/useFocusedRemoteValue';
import { useGovernorate } from '../../hooks/useGovernorate';
import { usePagedList } from '../../hooks/usePagedList';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import {
  createLatestUpdateSource,
  createQueueCountsSource,
  createQueueListSource,
  type QueueFilter,
  type QueueStatusFilter,
} from '../../services/complaintQueueService';
import QueueCard from './QueueCard';
import QueueCountCards from './QueueCountCards';

interface ComplaintQueueProps {
  departmentId: string;
}

export default function ComplaintQueue({
  departmentId,
}: ComplaintQueueProps): ReactNode {
  const { t, language } = useLocale();
  const { firebase } = useDependencies();
  const categories = useGovernorate().categories.filter(
    category => category.departmentId === departmentId,
  );
  const [filter, setFilter] = useState<QueueFilter>({
    status: 'open',
    categoryId: null,
    sort: 'priority',
  });
  const list = usePagedList(
    createQueueListSource(firebase, departmentId, filter),
  );
  const counts = useFocusedRemoteValue(
    createQueueCountsSource(firebase, departmentId),
  );
  const latestUpdate = useFocusedRemoteValue(
    createLatestUpdateSource(firebase, departmentId),
  ).value;

  // Counts are not live, so they are requested again after a change, which can be beyond the loaded pages.
  const refreshCounts = useEffectEvent(counts.refresh);
  useEffect(() => {
    if (list.value) {
      refreshCounts();
    }
  }, [list.value, latestUpdate]);

  const selectStatus = (status: QueueStatusFilter): void =>
    setFilter({ ...filter, status });
  const statusOptions: ChoiceOption<QueueStatusFilter>[] = [
    { value: 'open', label: t('officer.filter.open') },
    { value: 'overdue', label: t('officer.filter.overdue') },
    ...COMPLAINT_STATUSES.map(value => ({
      value,
      label: t(`complaints.status.${value}`),
    })),
  ];
  const isNewestFirst = filter.sort === 'newest';

  const header = (
    <>
      <ListHeader>
        <QueueCountCards counts={counts.value} onSelect={selectStatus} />
      </ListHeader>
      <FilterBar>
        <ChoiceChips
          options={statusOptions}
          value={filter.status}
          onChange={selectStatus}
        />
      </FilterBar>
      <FilterBar>
        <PickerChip
          title={t('common.category')}
          options={getNameOptions(categories, language)}
          value={filter.categoryId}
          onChange={categoryId => setFilter({ ...filter, categoryId })}
        />
        {filter.status !== 'overdue' && (
          <ChoiceChip
            role="checkbox"
            label={t('officer.newestFirst')}
            isSelected={isNewestFirst}
            onPress={() =>
              setFilter({
                ...filter,
                sort: isNewestFirst ? 'priority' : 'newest',
              })
            }
          />
        )}
      </FilterBar>
    </>
  );
  return (
    <PagedList
      list={list}
      ItemComponent={QueueCard}
      header={header}
      emptyState={{
        icon: 'checkmark-done-outline',
        title: t('officer.emptyQueueTitle'),
        message: t('officer.emptyQueueMessage'),
      }}
    />
  );
}
