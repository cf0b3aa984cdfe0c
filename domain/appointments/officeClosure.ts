import * as z from 'zod';
import { documentIdSchema } from '../identifiers';
import type { BilingualText } from '../language';
import { localDateSchema } from '../localDate';
import { revisionSchema } from '../revision';
import {
  createSingleLineTextSchema,
  type LengthRange,
} from '../text/textSchema';

/** Short, because an SMS carries it. */
export const CLOSURE_REASON_LENGTH: LengthRange = { min: 3, max: 120 };

/** `officeClosures/{id}`. */
export const officeClosureSchema = z.object({
  id: z.string(),
  /** Null closes every department. */
  departmentId: z.string().nullable(),
  /** Inclusive local dates. */
  startDate: z.string(),
  endDate: z.string(),
  reason: z.string(),
  /** When null, English readers get `reason`. */
  reasonEn: z.string().nullable().default(null),
  ...revisionSchema.shape,
});

export type OfficeClosure = z.infer<typeof officeClosureSchema>;

export const officeClosureFormSchema = z
  .object({
    departmentId: documentIdSchema.nullish(),
    startDate: localDateSchema,
    endDate: localDateSchema,
    reason: createSingleLineTextSchema(CLOSURE_REASON_LENGTH),
    reasonEn: createSingleLineTextSchema({
      ...CLOSURE_REASON_LENGTH,
      min: 0,
    }).nullish(),
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    params: { reason: 'invalid-date-range' },
  });

export function getClosureReason({
  reason,
  reasonEn,
}: OfficeClosure): BilingualText {
  return { ar: reason, en: reasonEn ?? reason };
}

export function isClosureInEffect(
  closure: OfficeClosure,
  departmentId: string,
  localDate: string,
): boolean {
  return (
    (closure.departmentId === null || closure.departmentId === departmentId) &&
    closure.startDate <= localDate &&
    localDate <= closure.endDate
  );
}
