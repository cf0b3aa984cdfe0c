import { useNavigation } from '@react-navigation/native';
import type {
  Metric,
  StatisticsReport,
  Summary,
} from '../../../domain/statistics/statisticsReport';
import { useOptionalUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import type { AppRouteParams } from '../../navigation/AppRouteParams';
import type { ChartDatum } from './charts/chartDatum';
import {
  formatMetricValue,
  formatSampleSize,
  getMetricValue,
  isRatio,
} from './metrics';
import { isStaffOfScope } from './useStatisticsReport';

interface MetricDatum extends ChartDatum {
  /** Null for a count. */
  sampleText: string | null;
}

/** A month of the trend or a row of a breakdown. */
interface ReportPart {
  label: string;
  summary: Summary;
  listParams: Partial<AppRouteParams['StatisticsList']>;
}

type BuildMetricDatum = (metric: Metric, part?: ReportPart) => MetricDatum;

/** Returns a function that describes a metric of the report's total, or of `part`. For staff, the datum opens its list. */
export function useMetricDatum(report: StatisticsReport): BuildMetricDatum {
  const { t } = useLocale();
  const navigation = useNavigation();
  const user = useOptionalUser();
  const monthIndex = report.trend.findIndex(
    ({ month }) => month === report.month,
  );

  return (metric, part) => {
    const summary = part?.summary ?? report.total;
    const label = part?.label ?? t(`statistics.metric.${metric}`);
    const listParams = {
      metric,
      monthIndex,
      departmentId: report.departmentId,
      districtId: null,
      categoryId: null,
      ...part?.listParams,
    };
    const value = getMetricValue(summary, metric);
    const numberText = formatMetricValue(summary, metric);
    const valueText =
      summary.maxCounts && isRatio(metric) && value !== null
        ? t('statistics.approximateValue', { value: numberText })
        : numberText;
    const sampleText = isRatio(metric)
      ? t(`statistics.sample.${metric}`, {
          sampleSize: formatSampleSize(summary, metric),
        })
      : null;
    const valueDescription =
      value === null
        ? t('statistics.tooFewCases')
        : [valueText, sampleText].filter(Boolean).join(' ');
    return {
      id: metric,
      label,
      value,
      valueText,
      sampleText,
      description: `${label}: ${valueDescription}`,
      onPress: isStaffOfScope(user, listParams.departmentId)
        ? () => navigation.navigate('StatisticsList', listParams)
        : undefined,
    };
  };
}
