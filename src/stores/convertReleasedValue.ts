import * as z from 'zod';
import {
  groupOpenReports,
  releasedReportSchema,
} from '../../domain/moderation/releasedReports';

const releasedReportListSchema = z.object({
  items: z.array(releasedReportSchema).transform(groupOpenReports),
  hasMore: z.boolean(),
});

/** Converts a value that version 0.1.0 cached in another format. Returns any other `value` unchanged. */
export function convertReleasedValue(
  cacheKey: string,
  value: unknown,
): unknown {
  switch (cacheKey) {
    case 'abuseReports':
      return releasedReportListSchema.safeParse(value).data ?? value;
    case 'upcomingAppointments':
      return Array.isArray(value) ? { items: value } : value;
    default:
      return value;
  }
}
