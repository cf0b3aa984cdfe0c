import * as z from 'zod';
import { getWeekdayIndex, listLocalDates, localDateSchema } from '../localDate';
import { revisionSchema } from '../revision';
import { getEndMinute, getMinuteOfDay, localTimeSchema } from './timeOfDay';

/** Bounds the documents that `listAvailableSlots` and each booking read. */
export const MAX_TEMPLATES_PER_SERVICE = 20;

const MIN_LOCAL_DATE = '2000-01-01';
export const MAX_LOCAL_DATE = '2999-12-31';

/** `slotTemplates/{id}`: weekly opening hours of one service, in the governorate's time zone. */
export const slotTemplateSchema = z.object({
  id: z.string(),
  serviceId: z.string(),
  /** Weekday indexes; 0 is Sunday. */
  weekdays: z.array(z.number()),
  startTime: z.string(),
  endTime: z.string(),
  /** Inclusive local dates. Null leaves that end of the range open. */
  validFrom: z.string().nullable(),
  validTo: z.string().nullable(),
  ...revisionSchema.shape,
});

export type SlotTemplate = z.infer<typeof slotTemplateSchema>;

/** The hours that a template holds. */
export const weeklyPeriodSchema = slotTemplateSchema.pick({
  weekdays: true,
  startTime: true,
  endTime: true,
  validFrom: true,
  validTo: true,
});

export type WeeklyPeriod = z.infer<typeof weeklyPeriodSchema>;

export function getPeriodMinutes({
  startTime,
  endTime,
}: Pick<WeeklyPeriod, 'startTime' | 'endTime'>): number {
  return getEndMinute(endTime) - getMinuteOfDay(startTime);
}

/** Omits every other field, and sorts and deduplicates the weekdays. */
export function normalisePeriod(period: WeeklyPeriod): WeeklyPeriod {
  const { startTime, endTime, validFrom, validTo } = period;
  const weekdays = [...new Set(period.weekdays)].sort();
  return { weekdays, startTime, endTime, validFrom, validTo };
}

export const slotTemplateFormSchema = z
  .object({
    weekdays: z.array(z.int().min(0).max(6)).min(1).max(7),
    startTime: localTimeSchema,
    endTime: localTimeSchema,
    validFrom: localDateSchema.nullable().default(null),
    validTo: localDateSchema.nullable().default(null),
  })
  .refine(period => getPeriodMinutes(period) > 0, {
    path: ['endTime'],
    params: { reason: 'invalid-time-range' },
  })
  .refine(
    ({ validFrom, validTo }) => !validFrom || !validTo || validFrom <= validTo,
    {
      path: ['validTo'],
      params: { reason: 'invalid-date-range' },
    },
  );

export function isDatedTemplate({ validFrom, validTo }: WeeklyPeriod): boolean {
  return validFrom !== null || validTo !== null;
}

export function isTemplateValidOn(
  { validFrom, validTo }: WeeklyPeriod,
  localDate: string,
): boolean {
  return (
    (validFrom ?? MIN_LOCAL_DATE) <= localDate &&
    localDate <= (validTo ?? MAX_LOCAL_DATE)
  );
}

function hasCommonOpeningDate(templates: WeeklyPeriod[]): boolean {
  const [latestStartDate] = templates
    .map(template => template.validFrom ?? MIN_LOCAL_DATE)
    .sort()
    .reverse();
  // Weekdays repeat, so the first week of the common range decides.
  return listLocalDates(latestStartDate, 7).some(localDate =>
    templates.every(
      template =>
        isTemplateValidOn(template, localDate) &&
        template.weekdays.includes(getWeekdayIndex(localDate)),
    ),
  );
}

/** A dated template replaces an undated one, so those two never overlap. */
export function areTemplatesOverlapping(
  first: WeeklyPeriod,
  second: WeeklyPeriod,
): boolean {
  return (
    isDatedTemplate(first) === isDatedTemplate(second) &&
    getMinuteOfDay(first.startTime) < getEndMinute(second.endTime) &&
    getMinuteOfDay(second.startTime) < getEndMinute(first.endTime) &&
    hasCommonOpeningDate([first, second])
  );
}
