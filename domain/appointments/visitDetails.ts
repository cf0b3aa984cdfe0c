import * as z from 'zod';
import { CATALOGUE_NAME_LENGTH } from '../catalogue/contracts';
import { coordinatesSchema } from '../geography/coordinates';
import { bilingualTextSchema } from '../language';
import { optionalDialStringSchema } from '../text/dialString';
import {
  createMultilineTextSchema,
  createSingleLineTextSchema,
} from '../text/textSchema';

export const MAX_VISIT_TEXT_LENGTHS = {
  officeName: CATALOGUE_NAME_LENGTH.max,
  address: 200,
  requiredDocuments: 600,
  fee: 120,
};

/** A service's office, required documents and fee. A text that is not stated is empty. */
export const visitDetailsSchema = z.object({
  officeName: bilingualTextSchema,
  address: bilingualTextSchema,
  pin: coordinatesSchema.nullable(),
  phone: z.string().nullable(),
  /** One document on each line. */
  requiredDocuments: bilingualTextSchema,
  /** Information only. The app takes no payment. */
  fee: bilingualTextSchema,
  /** Incremented by each change, so that it orders the copies. */
  version: z.number(),
});

export type VisitDetails = z.infer<typeof visitDetailsSchema>;

/** Accepts a text in both languages or in neither. */
function createTranslatedTextSchema(
  maxLength: number,
  createTextSchema = createSingleLineTextSchema,
) {
  const textSchema = createTextSchema({ min: 0, max: maxLength });
  const params = { reason: 'translation-required' };
  return z
    .object({ ar: textSchema, en: textSchema })
    .refine(({ ar, en }) => ar !== '' || en === '', { path: ['ar'], params })
    .refine(({ ar, en }) => en !== '' || ar === '', { path: ['en'], params });
}

export const visitDetailsFormSchema = z.object({
  officeName: createTranslatedTextSchema(MAX_VISIT_TEXT_LENGTHS.officeName),
  address: createTranslatedTextSchema(MAX_VISIT_TEXT_LENGTHS.address),
  pin: coordinatesSchema.nullable(),
  phone: optionalDialStringSchema,
  requiredDocuments: createTranslatedTextSchema(
    MAX_VISIT_TEXT_LENGTHS.requiredDocuments,
    createMultilineTextSchema,
  ),
  fee: createTranslatedTextSchema(MAX_VISIT_TEXT_LENGTHS.fee),
});

export type VisitDetailsValues = z.output<typeof visitDetailsFormSchema>;

export function selectNewerVisitDetails(
  first: VisitDetails | undefined,
  second: VisitDetails | undefined,
): VisitDetails | undefined {
  return (second?.version ?? 0) > (first?.version ?? 0) ? second : first;
}

/** Omits blank lines, and the bullets of a pasted list. */
export function listRequiredDocuments(text: string): string[] {
  return text
    .split('\n')
    .map(line => line.replace(/^\s*[-–•*·]/, '').trim())
    .filter(line => line !== '');
}
