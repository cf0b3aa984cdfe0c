import * as z from 'zod';

/** The shortest is no shorter than a notification's lifetime. */
export const RETENTION_MONTH_OPTIONS = [6, 12, 24, 36, 60, 120] as const;
export const retentionMonthsSchema = z.literal(RETENTION_MONTH_OPTIONS);
export type RetentionMonths = z.infer<typeof retentionMonthsSchema>;

/** The collections whose documents expire at the end of the retention period. */
export const RECORD_TYPES = [
  'complaints',
  'appointments',
  'threads',
  'supportTickets',
  'moderationCases',
  'auditLog',
] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

/** A finished record whose last activity precedes the result has expired. */
export function computeRetentionCutoff(now: Date, monthCount: number): Date {
  const cutoff = new Date(now);
  cutoff.setUTCMonth(now.getUTCMonth() - monthCount);
  // A day that the month lacks overflows into the next, which would shorten the period.
  if (cutoff.getUTCDate() !== now.getUTCDate()) {
    cutoff.setUTCDate(0);
  }
  return cutoff;
}
