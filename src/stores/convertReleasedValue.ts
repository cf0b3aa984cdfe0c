import * as z from 'zod';
import {
  groupOpenReports,
  releasedReportSchema,
} from '../../domain/moderation/releasedReports';

const releasedReportListSchema = z.object({
  items: z.array(releasedReportSchema).transform(groupOpenReports),
  hasMore: z.boolean(),
});

/** Converts the reports that version 0.1.0 cached into cases. Returns any other `value` unchanged. */
export function convertReleasedValue(
  cacheKey: string,
  value: unknown,
): unknown {
  return cacheKey === 'abuseReports'
    ? (releasedReportListSchema.safeParse(value).data ?? value)
    : value;
}
