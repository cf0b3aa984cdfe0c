import * as z from 'zod';

/** Inclusive local dates. */
const closedPeriodSchema = z.object({
  startDate: z.string(),
  endDate: z.string(),
});

export type ClosedPeriod = z.infer<typeof closedPeriodSchema>;

/** How a due date was counted, so that it can be counted again although the category has changed. */
export const deadlineBasisSchema = z.object({
  /** The count starts on the next day. */
  startLocalDate: z.string(),
  workingDayCount: z.number(),
  /** The office closures that the count skipped. */
  closedPeriods: z.array(closedPeriodSchema),
});

export type DeadlineBasis = z.infer<typeof deadlineBasisSchema>;
