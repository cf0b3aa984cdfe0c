import * as z from 'zod';
import { dateTimeSchema } from '../dateTime';

/** A mean of fewer cases could reveal one person's complaint or rating. */
export const MIN_SAMPLE_SIZE = 5;
const STATISTICS_MONTH_COUNT = 6;

/** `departmentStatistics/{departmentId}_{month}`. A mean below `MIN_SAMPLE_SIZE` is null. */
export const departmentStatisticsSchema = z.object({
  id: z.string(),
  departmentId: z.string(),
  /** `YYYY-MM` in the governorate's time zone. */
  month: z.string(),
  receivedCount: z.number(),
  resolvedCount: z.number(),
  ratedCount: z.number(),
  onTimeShare: z.number().nullable(),
  meanResolutionDays: z.number().nullable(),
  meanRating: z.number().nullable(),
  computedAt: dateTimeSchema,
});

export type DepartmentStatistics = z.infer<typeof departmentStatisticsSchema>;

export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return firstDay.toISOString().slice(0, 7);
}

/** Returns the month of `localDate` and those before it, newest first. */
export function listStatisticsMonths(localDate: string): string[] {
  return Array.from({ length: STATISTICS_MONTH_COUNT }, (_, index) =>
    addMonths(localDate.slice(0, 7), -index),
  );
}
