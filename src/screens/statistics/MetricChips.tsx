import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Metric } from '../../../domain/statistics/statisticsReport';
import ChoiceChips from '../../components/ChoiceChips';
import FilterBar from '../../components/FilterBar';
import { useLocale } from '../../i18n/useLocale';
import { spacing } from '../../theme/metrics';

interface MetricChipsProps {
  metrics: readonly Metric[];
  value: Metric;
  onChange(metric: Metric): void;
}

/** Scrolls to the edges of its card. */
export default function MetricChips({
  metrics,
  ...choiceProps
}: MetricChipsProps): ReactNode {
  const { t } = useLocale();
  return (
    <View style={styles.bar}>
      <FilterBar>
        <ChoiceChips
          options={metrics.map(value => ({
            value,
            label: t(`statistics.metric.${value}`),
          }))}
          {...choiceProps}
        />
      </FilterBar>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -spacing.lg, marginTop: -spacing.sm },
});
