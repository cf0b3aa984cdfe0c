import * as z from 'zod';
import { dateTimeSchema } from '../dateTime';
import type { Figure } from './figures';

/** A public mean or share of fewer cases could reveal one person's complaint or rating. */
export const MIN_SAMPLE_SIZE = 5;
export const MIN_DISTRICT_SAMPLE_SIZE = 10;
/** No numerator of a share is among them, because it would reveal the share of a small sample. */
export const PUBLIC_FIGURES: Figure[] = [
  'received',
  'due',
  'resolved',
  'rated',
  'firstResolved',
  'open',
  'overdue',
];
const STATISTICS_MONTH_COUNT = 6;

export const DIMENSIONS = ['departmentId', 'districtId', 'categoryId'] as const;
export type Dimension = (typeof DIMENSIONS)[number];

/** A mean or share is null when its sample is too small. */
const summarySchema = z.object({
  /** By `Figure`, without zeros. The keys are open, so that a later version can add a figure. */
  counts: z.record(z.string(), z.number()),
  /** Present if each count is the lower bound of a range that ends at this one, and each share and mean is approximate. */
  maxCounts: z.record(z.string(), z.number()).optional(),
  onTimeShare: z.number().nullable(),
  rejectedShare: z.number().nullable(),
  reopenedShare: z.number().nullable(),
  meanResolutionDays: z.number().nullable(),
  /** A multiple of 0.5, over `counts.rated` ratings. */
  meanRating: z.number().nullable(),
});
export type Summary = z.infer<typeof summarySchema>;

export type Ratio = Exclude<keyof Summary, 'counts' | 'maxCounts'>;

/** A number on the screen: the size of a figure, or a share or mean. */
export type Metric = Figure | Ratio;

/** `publicStatistics/{id}` and `staffStatistics/{id}`: one month of a department or of the governorate. */
export const statisticsReportSchema = z.object({
  id: z.string(),
  /** Null for the governorate. */
  departmentId: z.string().nullable(),
  /** `YYYY-MM` in the governorate's time zone. */
  month: z.string(),
  total: summarySchema,
  /** The total of every computed month, newest first. */
  trend: z.array(summarySchema.extend({ month: z.string() })),
  breakdowns: z.record(
    z.enum(DIMENSIONS),
    z.array(summarySchema.extend({ id: z.string() })),
  ),
  computedAt: dateTimeSchema,
});
export type StatisticsReport = z.infer<typeof statisticsReportSchema>;

/** `statisticsEntries/{collectionId}_{targetId}`: the figures in which the last run counted a complaint or an appointment. */
export const statisticsEntrySchema = z.object({
  id: z.string(),
  targetId: z.string(),
  departmentId: z.string(),
  districtId: z.string().nullable(),
  categoryId: z.string().nullable(),
  figureKeys: z.array(z.string()),
  /** A complaint's submission or an appointment's start. */
  occurredAt: dateTimeSchema,
});
export type StatisticsEntry = z.infer<typeof statisticsEntrySchema>;

/** `monthIndex` 0 is the month of the last run. No department id starts with an underscore. */
export function getReportId(
  departmentId: string | null,
  monthIndex: number,
): string {
  return `${departmentId ?? '_all'}_${monthIndex}`;
}

export function getFigureCount(
  { counts }: Pick<Summary, 'counts'>,
  figure: Figure,
): number {
  return counts[figure] ?? 0;
}

/** Returns the month of `localDate` and those before it, newest first. */
export function listStatisticsMonths(localDate: string): string[] {
  return Array.from({ length: STATISTICS_MONTH_COUNT }, (_, index) => {
    const firstDay = new Date(`${localDate.slice(0, 7)}-01`);
    firstDay.setUTCMonth(firstDay.getUTCMonth() - index);
    return firstDay.toISOString().slice(0, 7);
  });
}
