import { MAX_RATING } from '../../../domain/complaints/complaintLimits';
import type { Figure } from '../../../domain/statistics/figures';
import {
  getFigureCount,
  type Metric,
  type Ratio,
  type Summary,
} from '../../../domain/statistics/statisticsReport';
import { isolateLeftToRight } from '../../../domain/text/bidi';
import type { ColorName } from '../../theme/colors';
import type { ChartProps } from './charts/chartDatum';

export const MONTHLY_METRICS = [
  'received',
  'resolved',
  'onTimeShare',
  'rejectedShare',
  'reopenedShare',
  'meanResolutionDays',
  'meanRating',
] as const;
export const BACKLOG_METRICS = ['open', 'overdue'] as const;

interface RatioDefinition {
  sample: Figure;
  /** The tabs of its list. */
  figures: Figure[];
  scaleMax?: number;
  formatValue(value: number): string;
}

export function formatShare(share: number): string {
  return isolateLeftToRight(`${roundToPercent(share)}%`);
}

/** Only all cases are 100%, and only none is 0%. */
export function roundToPercent(share: number): number {
  const percent = Math.round(share * 100);
  return share > 0 && share < 1 ? Math.min(Math.max(percent, 1), 99) : percent;
}

function formatMean(mean: number): string {
  return mean.toFixed(1);
}

const SHARE = { scaleMax: 1, formatValue: formatShare };

const RATIOS: Record<Ratio, RatioDefinition> = {
  onTimeShare: {
    ...SHARE,
    sample: 'due',
    figures: ['onTime', 'notOnTime', 'due'],
  },
  rejectedShare: {
    ...SHARE,
    sample: 'received',
    figures: ['rejected', 'received'],
  },
  reopenedShare: {
    ...SHARE,
    sample: 'firstResolved',
    figures: ['reopened', 'firstResolved'],
  },
  meanResolutionDays: {
    sample: 'resolved',
    figures: ['resolved'],
    formatValue: formatMean,
  },
  meanRating: {
    sample: 'rated',
    figures: ['rated'],
    scaleMax: MAX_RATING,
    formatValue: formatMean,
  },
};

const COLOR_BY_METRIC: Partial<Record<Metric, ColorName>> = {
  resolved: 'success',
  onTimeShare: 'success',
  overdue: 'danger',
  rejectedShare: 'danger',
  reopenedShare: 'danger',
};

export function isRatio(metric: Metric): metric is Ratio {
  return metric in RATIOS;
}

export function getMetricValue(
  summary: Summary,
  metric: Metric,
): number | null {
  return isRatio(metric) ? summary[metric] : getFigureCount(summary, metric);
}

export function formatCount(summary: Summary, figure: Figure): string {
  const count = getFigureCount(summary, figure);
  return summary.maxCounts
    ? isolateLeftToRight(`${count}–${summary.maxCounts[figure]}`)
    : String(count);
}

export function formatSampleSize(summary: Summary, ratio: Ratio): string {
  return formatCount(summary, RATIOS[ratio].sample);
}

export function formatMetricValue(summary: Summary, metric: Metric): string {
  const value = getMetricValue(summary, metric);
  if (value === null) {
    return '–';
  }
  return isRatio(metric)
    ? RATIOS[metric].formatValue(value)
    : formatCount(summary, metric);
}

export function listMetricFigures(metric: Metric): Figure[] {
  return isRatio(metric) ? RATIOS[metric].figures : [metric];
}

export function getChartAppearance(metric: Metric): Omit<ChartProps, 'data'> {
  return {
    color: COLOR_BY_METRIC[metric] ?? 'primary',
    scaleMax: isRatio(metric) ? RATIOS[metric].scaleMax : undefined,
  };
}
