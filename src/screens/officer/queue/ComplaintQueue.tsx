import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { EmptyStateProps } from '../../../components/feedback/EmptyState';
import PagedList from '../../../components/list/PagedList';
import { usePagedList } from '../../../hooks/usePagedList';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createQueueListSource } from '../../../services/complaintQueueService';
import { EMPTY_QUEUE_FILTERS } from '../../../services/queueQuery';
import BulkActions from './bulk/BulkActions';
import SelectionBar from './bulk/SelectionBar';
import { createSelectionStore, SelectionContext } from './bulk/selectionStore';
import QueueRow from './QueueRow';
import QueueSummary from './QueueSummary';
import QueueViewBar from './QueueViewBar';
import SelectableQueueRow from './SelectableQueueRow';
import { useQueueCounts } from './useQueueCounts';
import { useQueueLabels } from './useQueueLabels';
import type { QueueQueryProps } from './useQueueQuery';

export default function ComplaintQueue({
  queueQuery,
  onChange,
}: QueueQueryProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const [selectionStore] = useState(createSelectionStore);
  const isSelecting = useStore(selectionStore, state => state.isSelecting);
  const { filterLabels } = useQueueLabels(queueQuery);
  const source = createQueueListSource(firebase, queueQuery);
  const list = usePagedList(source);
  const counts = useQueueCounts(queueQuery, list, isSelecting);
  const complaints = list.value?.items ?? [];
  const { departmentId, officerId } = queueQuery;
  const isOfficer = officerId !== null;

  // The overdue list ends at the time of its subscription, so it misses a due date that passes later.
  const refreshOutdatedList = useEffectEvent((overdueCount: number) => {
    if (
      queueQuery.view === 'overdue' &&
      list.value?.hasMore === false &&
      complaints.length < overdueCount
    ) {
      list.refresh();
    }
  });
  useEffect(() => refreshOutdatedList(counts.overdue ?? 0), [counts.overdue]);

  const emptyState: EmptyStateProps =
    filterLabels.length > 0
      ? {
          icon: 'funnel-outline',
          title: t('common.noMatches'),
          message: t('common.changeFilters'),
          action: {
            label: t('common.clearFilters'),
            onPress: () => onChange(EMPTY_QUEUE_FILTERS),
          },
        }
      : {
          icon: 'checkmark-done-outline',
          title: t('queue.emptyTitle'),
          message: t(`queue.emptyMessage.${queueQuery.view}`),
        };
  return (
    <SelectionContext value={selectionStore}>
      {isSelecting && <SelectionBar queueQuery={queueQuery} />}
      {/* It stays mounted, so the views keep their order. */}
      <View style={isSelecting && styles.hidden}>
        <QueueViewBar
          queueQuery={queueQuery}
          counts={counts}
          onChange={onChange}
        />
      </View>
      <PagedList
        // Another query starts at its first row.
        key={source.cacheKey}
        list={list}
        isCompact
        ItemComponent={isOfficer ? SelectableQueueRow : QueueRow}
        header={
          <QueueSummary
            queueQuery={queueQuery}
            urgentCount={isSelecting ? 0 : (counts.urgent ?? 0)}
            canSelect={isOfficer && !isSelecting && complaints.length > 0}
            onChange={onChange}
          />
        }
        emptyState={emptyState}
      />
      {departmentId !== null && (
        <BulkActions
          departmentId={departmentId}
          loadedComplaints={complaints}
        />
      )}
    </SelectionContext>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
