import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Metric } from '../../../domain/statistics/statisticsReport';
import SectionCard from '../../components/SectionCard';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatMonth } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { spacing } from '../../theme/metrics';
import BarChart from './charts/BarChart';
import ColumnChart from './charts/ColumnChart';
import MetricChips from './MetricChips';
import { getChartAppearance, MONTHLY_METRICS } from './metrics';
import { useMetricDatum } from './useMetricDatum';
import type { ReportProps } from './useStatisticsReport';

const INITIAL_METRIC = 'onTimeShare';
/** The initial metric is first, so that its chip is in view on a narrow screen. */
const METRICS = [...new Set<Metric>([INITIAL_METRIC, ...MONTHLY_METRICS])];

export default function TrendCard({ report }: ReportProps): ReactNode {
  const { t, language } = useLocale();
  const isLargeText = useIsLargeText();
  const buildDatum = useMetricDatum(report);
  const [metric, setMetric] = useState<Metric>(INITIAL_METRIC);
  const data = report.trend
    .map((summary, monthIndex) => ({
      ...buildDatum(metric, {
        label: formatMonth(summary.month, language),
        summary,
        listParams: { monthIndex },
      }),
      id: summary.month,
      label: formatMonth(summary.month, language, 'month'),
    }))
    .reverse();
  return (
    <SectionCard icon="trending-up-outline" title={t('statistics.trend')}>
      <MetricChips metrics={METRICS} value={metric} onChange={setMetric} />
      {isLargeText ? (
        <BarChart data={data} {...getChartAppearance(metric)} />
      ) : (
        <View style={styles.chart}>
          <ColumnChart
            data={data}
            highlightedId={report.month}
            {...getChartAppearance(metric)}
          />
        </View>
      )}
    </SectionCard>
  );
}

// Six Arabic month names need most of the card's padding on a 320 dp screen.
const styles = StyleSheet.create({ chart: { marginHorizontal: -spacing.md } });
