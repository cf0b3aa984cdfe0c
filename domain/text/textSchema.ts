import * as z from 'zod';
import {
  countCodePoints,
  hasLetterOrDigit,
  normaliseMultilineText,
  normaliseSingleLineText,
} from './normalisation';

/** Inclusive bounds, in code points of the normalised text. */
export interface LengthRange {
  min: number;
  max: number;
}

/** The `format` of the issue for required text that has no letter or digit. */
export const LETTER_OR_DIGIT_FORMAT = 'letter-or-digit';

/** Longer input is refused before normalisation reads it. */
const MAX_RAW_TEXT_LENGTH = 50_000;

function createTextSchema(
  { min, max }: LengthRange,
  normaliseText: (text: string) => string,
): z.ZodType<string, string> {
  return z.string().transform((input, context) => {
    const text =
      input.length > MAX_RAW_TEXT_LENGTH ? null : normaliseText(input);
    if (text === null || countCodePoints(text) > max) {
      context.issues.push({
        code: 'too_big',
        origin: 'string',
        maximum: max,
        input,
      });
      return z.NEVER;
    }
    if (min > 0 && text !== '' && !hasLetterOrDigit(text)) {
      context.issues.push({
        code: 'invalid_format',
        format: LETTER_OR_DIGIT_FORMAT,
        input,
      });
      return z.NEVER;
    }
    if (countCodePoints(text) < min) {
      context.issues.push({
        code: 'too_small',
        origin: 'string',
        minimum: min,
        input,
      });
      return z.NEVER;
    }
    return text;
  });
}

export function createSingleLineTextSchema(
  length: LengthRange,
): z.ZodType<string, string> {
  return createTextSchema(length, normaliseSingleLineText);
}

export function createMultilineTextSchema(
  length: LengthRange,
): z.ZodType<string, string> {
  return createTextSchema(length, normaliseMultilineText);
}

/** Parses absent, null and blank input as null. */
export function createOptionalTextSchema(maxLength: number) {
  return createMultilineTextSchema({ min: 0, max: maxLength })
    .nullish()
    .transform((text): string | null => text || null);
}
