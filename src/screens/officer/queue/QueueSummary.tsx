import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import AdaptiveRow from '../../../components/AdaptiveRow';
import AppButton from '../../../components/AppButton';
import AppText from '../../../components/AppText';
import FontScaleLimit from '../../../components/FontScaleLimit';
import Row from '../../../components/Row';
import { useLocale } from '../../../i18n/useLocale';
import { getQueueSort } from '../../../services/queueQuery';
import { colors } from '../../../theme/colors';
import { sizes, spacing } from '../../../theme/metrics';
import { useSelection } from './bulk/selectionStore';
import { useQueueLabels } from './useQueueLabels';
import type { QueueQueryProps } from './useQueueQuery';

interface QueueSummaryProps extends QueueQueryProps {
  /** Above 0, the `open` view links to `urgent`, whose chip is beyond the screen's edge. */
  urgentCount: number;
  canSelect: boolean;
}

/** Names the filters and the order of the list below it. */
export default function QueueSummary({
  queueQuery,
  urgentCount,
  canSelect,
  onChange,
}: QueueSummaryProps): ReactNode {
  const { t } = useLocale();
  const { filterLabels, getViewLabel } = useQueueLabels(queueQuery);
  const selectComplaints = useSelection(state => state.selectComplaints);
  const labels = [
    ...(queueQuery.departmentId === null ? [t('queue.allDepartments')] : []),
    // The selected view's chip can be scrolled out of the viewport.
    ...(queueQuery.view === 'open' ? [] : [getViewLabel(queueQuery.view)]),
    ...filterLabels,
    t(`queue.sort.${getQueueSort(queueQuery)}`),
  ];
  return (
    <FontScaleLimit>
      <AdaptiveRow style={styles.summary}>
        <AppText variant="secondary" style={styles.text}>
          {labels.join(' · ')}
        </AppText>
        <Row gap="md" isWrapping style={styles.links}>
          {queueQuery.view === 'open' && urgentCount > 0 && (
            <AppButton
              variant="link"
              icon="flash"
              label={t('queue.urgentLink', { urgentCount })}
              onPress={() => onChange({ view: 'urgent' })}
            />
          )}
          {canSelect && (
            <AppButton
              variant="link"
              icon="checkbox-outline"
              label={t('queue.select')}
              onPress={() => selectComplaints([])}
            />
          )}
        </Row>
      </AdaptiveRow>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: sizes.touchTarget + 1,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  text: { flex: 1, paddingVertical: spacing.xs },
  links: { maxWidth: '100%', rowGap: 0 },
});
