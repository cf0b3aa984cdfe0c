import * as z from 'zod';
import {
  areTemplatesOverlapping,
  getPeriodMinutes,
  slotTemplateFormSchema,
  type WeeklyPeriod,
} from './slotTemplate';

interface PeriodDefect {
  reason: 'period-too-short' | 'template-overlap';
  field: keyof WeeklyPeriod;
}

/** Returns why `period` cannot be added to `otherPeriods`, or null if it can. */
export function findPeriodDefect(
  period: WeeklyPeriod,
  otherPeriods: WeeklyPeriod[],
  slotMinutes: number,
): PeriodDefect | null {
  if (getPeriodMinutes(period) < slotMinutes) {
    return { reason: 'period-too-short', field: 'endTime' };
  }
  return otherPeriods.some(other => areTemplatesOverlapping(period, other))
    ? { reason: 'template-overlap', field: 'startTime' }
    : null;
}

/** Reports an overlap at the later of the two periods. */
export function createOpeningHoursFormSchema(slotMinutes: number) {
  return z.object({
    periods: z.array(slotTemplateFormSchema).superRefine((periods, context) => {
      periods.forEach((period, index) => {
        const earlierPeriods = periods.slice(0, index);
        const defect = findPeriodDefect(period, earlierPeriods, slotMinutes);
        if (defect) {
          context.addIssue({
            code: 'custom',
            path: [index, defect.field],
            params: { reason: defect.reason },
          });
        }
      });
    }),
  });
}

type OpeningHoursFormSchema = ReturnType<typeof createOpeningHoursFormSchema>;
export type OpeningHoursInput = z.input<OpeningHoursFormSchema>;
export type OpeningHoursValues = z.output<OpeningHoursFormSchema>;
