import * as z from 'zod';
import { abuseReportSchema, type AbuseReport } from './abuseReport';
import { addReport, buildEmptyCase, openCase } from './caseTransitions';
import type { ContentVersion, ModerationCase } from './moderationCase';

/** Version 0.1.0 had no cases, so each report held the author and a title or message. */
export const releasedReportSchema = abuseReportSchema.extend({
  authorId: z.string().nullable(),
  excerpt: z.string().nullable(),
});

export function buildReleasedVersion(
  { targetType, createdAt }: AbuseReport,
  excerpt: string | null,
): ContentVersion | null {
  if (excerpt === null) {
    return null;
  }
  return {
    title: targetType === 'message' ? null : excerpt,
    text: targetType === 'message' ? excerpt : null,
    photoIds: [],
    reportedAt: createdAt,
  };
}

export function groupOpenReports(
  reports: z.infer<typeof releasedReportSchema>[],
): ModerationCase[] {
  const casesById = new Map<string, ModerationCase>();
  for (const report of reports) {
    const moderationCase = addReport(
      casesById.get(report.targetId) ?? buildEmptyCase(report, report.authorId),
      report.category,
      buildReleasedVersion(report, report.excerpt),
    );
    casesById.set(report.targetId, openCase(moderationCase, report.createdAt));
  }
  return [...casesById.values()];
}
