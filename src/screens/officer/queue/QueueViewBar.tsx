import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import ChoiceChips from '../../../components/ChoiceChips';
import IconButton from '../../../components/IconButton';
import { useLocale } from '../../../i18n/useLocale';
import type { QueueCounts } from '../../../services/complaintQueueService';
import { listQueueViews } from '../../../services/queueQuery';
import { colors } from '../../../theme/colors';
import { radii, spacing } from '../../../theme/metrics';
import { appendCount } from './appendCount';
import QueueFilterSheet from './QueueFilterSheet';
import QueueToolbar from './QueueToolbar';
import { useQueueLabels } from './useQueueLabels';
import type { QueueQueryProps } from './useQueueQuery';

interface QueueViewBarProps extends QueueQueryProps {
  counts: QueueCounts;
}

export default function QueueViewBar({
  queueQuery,
  counts,
  onChange,
}: QueueViewBarProps): ReactNode {
  const { t } = useLocale();
  const { filterLabels, getViewLabel } = useQueueLabels(queueQuery);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The route's view comes first, so that it is visible without scrolling.
  const [initialView] = useState(queueQuery.view);
  const views = listQueueViews(queueQuery);
  const orderedViews = [
    ...views.filter(view => view === initialView),
    ...views.filter(view => view !== initialView),
  ];
  const filterCount = filterLabels.length;

  return (
    <QueueToolbar>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.views}
      >
        <ChoiceChips
          options={orderedViews.map(view => ({
            value: view,
            label: appendCount(getViewLabel(view), counts[view]),
          }))}
          value={queueQuery.view}
          onChange={view => onChange({ view })}
        />
      </ScrollView>
      <IconButton
        icon={filterCount > 0 ? 'funnel' : 'funnel-outline'}
        label={
          filterCount > 0
            ? t('queue.filtersWithCount', { filterCount })
            : t('queue.filters')
        }
        onPress={() => setIsSheetOpen(true)}
        style={[styles.filterButton, filterCount > 0 && styles.activeButton]}
      />
      {isSheetOpen && (
        <QueueFilterSheet
          queueQuery={queueQuery}
          complaintCount={counts[queueQuery.view]}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </QueueToolbar>
  );
}

const styles = StyleSheet.create({
  views: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
  },
  filterButton: {
    marginHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  activeButton: { backgroundColor: colors.primary },
});
