import type { LengthRange } from '../text/textSchema';

export interface TextListLimits {
  maxCount: number;
  itemLength: LengthRange;
}

export const MAX_TARGET_WORKING_DAYS = 250;
export const MAX_TARGET_HOURS = 168;
export const SAFETY_TEXT_MAX_LENGTH = 300;

export const KEYWORD_LIMITS: TextListLimits = {
  maxCount: 60,
  itemLength: { min: 1, max: 40 },
};

/** For each language. */
export const PHRASE_LIMITS: TextListLimits = {
  maxCount: 6,
  itemLength: { min: 1, max: 120 },
};
