import type { ReactNode } from 'react';
import type { Summary } from '../../../domain/statistics/statisticsReport';
import { isolateLeftToRight } from '../../../domain/text/bidi';
import AdaptiveRow from '../../components/AdaptiveRow';
import AppText from '../../components/AppText';
import PanelFigure from '../../components/charts/PanelFigure';
import Panel from '../../components/Panel';
import { formatInstant, formatMonth } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { getMetricValue, roundToPercent } from './metrics';
import { useMetricDatum } from './useMetricDatum';
import type { ReportProps } from './useStatisticsReport';

const PANEL_METRICS = ['received', 'resolved', 'onTimeShare'] as const;
type PanelMetric = (typeof PANEL_METRICS)[number];

function getDisplayedValue(
  summary: Summary,
  metric: PanelMetric,
): number | null {
  const value = getMetricValue(summary, metric);
  return value !== null && metric === 'onTimeShare'
    ? roundToPercent(value)
    : value;
}

export default function SummaryPanel({ report }: ReportProps): ReactNode {
  const { t, language } = useLocale();
  const buildDatum = useMetricDatum(report);
  const previousTotal = report.trend.find(({ month }) => month < report.month);
  const monthName = formatMonth(report.month, language);

  function formatChange(metric: PanelMetric): string | null {
    const value = getDisplayedValue(report.total, metric);
    const previousValue = previousTotal
      ? getDisplayedValue(previousTotal, metric)
      : null;
    if (value === null || previousValue === null) {
      return null;
    }
    if (value === previousValue) {
      return t('statistics.noChange');
    }
    const count = Math.abs(value - previousValue);
    const change = isolateLeftToRight(
      `${value > previousValue ? '+' : '−'}${count}`,
    );
    return metric === 'onTimeShare'
      ? t('statistics.pointChange', { change, count })
      : change;
  }

  function renderFigure(metric: PanelMetric): ReactNode {
    const { label, valueText, sampleText, description, onPress } =
      buildDatum(metric);
    const changeText = formatChange(metric);
    return (
      <PanelFigure
        key={metric}
        label={label}
        valueText={valueText}
        changeText={changeText}
        note={sampleText}
        description={
          changeText ? `${description} (${changeText})` : description
        }
        onPress={onPress}
      />
    );
  }

  const notes = [
    previousTotal &&
      t('statistics.comparedWith', {
        month: formatMonth(previousTotal.month, language),
      }),
    t('statistics.countedAt', {
      date: formatInstant(report.computedAt, 'dateTime', language),
    }),
  ];
  return (
    <Panel color="surfaceInverse">
      <AppText role="heading" variant="title" color="textInverse">
        {report.month === report.trend[0].month
          ? t('statistics.monthSoFar', { month: monthName })
          : monthName}
      </AppText>
      <AdaptiveRow gap="sm">{PANEL_METRICS.map(renderFigure)}</AdaptiveRow>
      <AppText variant="secondary" color="textInverseSecondary">
        {notes.filter(Boolean).join('\n')}
      </AppText>
    </Panel>
  );
}
