import * as z from 'zod';
import {
  addDaysToLocalDate,
  getWeekdayIndex,
  localDateSchema,
} from '../localDate';
import { revisionSchema } from '../revision';
import { localTimeSchema } from './timeOfDay';

/** Bounds the documents that `listAvailableSlots` and each booking read. */
export const MAX_TEMPLATES_PER_SERVICE = 20;

const MIN_LOCAL_DATE = '2000-01-01';
const MAX_LOCAL_DATE = '2999-12-31';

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

export const slotTemplateFormSchema = z
  .object({
    weekdays: z.array(z.int().min(0).max(6)).min(1).max(7),
    startTime: localTimeSchema,
    endTime: localTimeSchema,
    validFrom: localDateSchema.nullish(),
    validTo: localDateSchema.nullish(),
  })
  .refine(({ startTime, endTime }) => startTime < endTime, {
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

export function isDatedTemplate({ validFrom, validTo }: SlotTemplate): boolean {
  return validFrom !== null || validTo !== null;
}

export function isTemplateValidOn(
  { validFrom, validTo }: SlotTemplate,
  localDate: string,
): boolean {
  return (
    (validFrom ?? MIN_LOCAL_DATE) <= localDate &&
    localDate <= (validTo ?? MAX_LOCAL_DATE)
  );
}

function hasCommonOpeningDate(templates: SlotTemplate[]): boolean {
  const [latestStartDate] = templates
    .map(template => template.validFrom ?? MIN_LOCAL_DATE)
    .sort()
    .reverse();
  // Weekdays repeat, so the first week of the common range decides.
  return Array.from({ length: 7 }, (_, dayIndex) =>
    addDaysToLocalDate(latestStartDate, dayIndex),
  ).some(localDate =>
    templates.every(
      template =>
        isTemplateValidOn(template, localDate) &&
        template.weekdays.includes(getWeekdayIndex(localDate)),
    ),
  );
}

/** A dated template replaces an undated one, so those two never overlap. */
export function areTemplatesOverlapping(
  first: SlotTemplate,
  second: SlotTemplate,
): boolean {
  return (
    isDatedTemplate(first) === isDatedTemplate(second) &&
    first.startTime < second.endTime &&
    second.startTime < first.endTime &&
    hasCommonOpeningDate([first, second])
  );
}
