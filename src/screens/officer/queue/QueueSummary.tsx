import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import AppButton from '../../../components/AppButton';
import AppText from '../../../components/AppText';
import Row from '../../../components/Row';
import { useLocale } from '../../../i18n/useLocale';
import { getQueueSort, type QueueQuery } from '../../../services/queueQuery';
import { colors } from '../../../theme/colors';
import { sizes, spacing } from '../../../theme/metrics';
import { useSelection } from './bulk/selectionStore';
import { useQueueLabels } from './useQueueLabels';

interface QueueSummaryProps {
  queueQuery: QueueQuery;
  canSelect: boolean;
}

/** Names the filters and the order of the list below it. */
export default function QueueSummary({
  queueQuery,
  canSelect,
}: QueueSummaryProps): ReactNode {
  const { t } = useLocale();
  const { filterLabels } = useQueueLabels(queueQuery);
  const selectComplaints = useSelection(state => state.selectComplaints);
  const labels = [
    ...(queueQuery.departmentId === null ? [t('queue.allDepartments')] : []),
    ...filterLabels,
    t(`queue.sort.${getQueueSort(queueQuery)}`),
  ];
  return (
    <Row gap="md" style={styles.summary}>
      <AppText variant="secondary" style={styles.text}>
        {labels.join(' · ')}
      </AppText>
      {canSelect && (
        <AppButton
          variant="link"
          icon="checkbox-outline"
          label={t('queue.select')}
          onPress={() => selectComplaints([])}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: sizes.touchTarget + 1,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  text: { flex: 1 },
});
