import { useState, type ReactNode } from 'react';
import {
  DIMENSIONS,
  MIN_DISTRICT_SAMPLE_SIZE,
  type Dimension,
  type Metric,
} from '../../../domain/statistics/statisticsReport';
import AppText from '../../components/AppText';
import SectionCard from '../../components/SectionCard';
import TopTabs from '../../components/TopTabs';
import { useRemoteGovernorate } from '../../hooks/useGovernorate';
import { useLocale } from '../../i18n/useLocale';
import BarChart from './charts/BarChart';
import type { ChartDatum } from './charts/chartDatum';
import MetricChips from './MetricChips';
import {
  BACKLOG_METRICS,
  getChartAppearance,
  MONTHLY_METRICS,
} from './metrics';
import { useDimensionNames } from './useDimensionNames';
import { useMetricDatum } from './useMetricDatum';
import type { ReportProps } from './useStatisticsReport';

interface ComparisonCardProps extends ReportProps {
  hasCategories: boolean;
}

export default function ComparisonCard({
  report,
  hasCategories,
}: ComparisonCardProps): ReactNode {
  const { t } = useLocale();
  const buildDatum = useMetricDatum(report);
  const namesByDimension = useDimensionNames();
  const hasLoadedNames = useRemoteGovernorate().value !== undefined;
  const [metric, setMetric] = useState<Metric>('open');
  const [selectedDimension, setSelectedDimension] = useState<Dimension>();
  const dimensions = DIMENSIONS.filter(
    candidate =>
      report.breakdowns[candidate].length > 0 &&
      (hasCategories || candidate !== 'categoryId'),
  );
  if (dimensions.length === 0 || !hasLoadedNames) {
    return null;
  }

  const dimension =
    dimensions.find(candidate => candidate === selectedDimension) ??
    dimensions[0];
  const data = report.breakdowns[dimension]
    .map((summary): ChartDatum => {
      const { id } = summary;
      const label =
        namesByDimension[dimension].getName(id) || t('statistics.deletedEntry');
      const datum = buildDatum(metric, {
        label,
        summary,
        listParams: { [dimension]: id },
      });
      const note =
        datum.value === null ? t('statistics.tooFewCases') : datum.sampleText;
      return { ...datum, id, note };
    })
    .sort((first, second) => (second.value ?? -1) - (first.value ?? -1));
  return (
    <SectionCard icon="podium-outline" title={t('statistics.comparison')}>
      <TopTabs
        options={dimensions.map(value => ({
          value,
          label: namesByDimension[value].title,
        }))}
        value={dimension}
        onChange={setSelectedDimension}
      />
      <MetricChips
        metrics={[...BACKLOG_METRICS, ...MONTHLY_METRICS]}
        value={metric}
        onChange={setMetric}
      />
      <BarChart key={dimension} data={data} {...getChartAppearance(metric)} />
      {report.breakdowns[dimension].some(({ maxCounts }) => maxCounts) && (
        <AppText variant="secondary">
          {t('statistics.roundingNote', {
            sampleSize: MIN_DISTRICT_SAMPLE_SIZE,
          })}
        </AppText>
      )}
    </SectionCard>
  );
}
