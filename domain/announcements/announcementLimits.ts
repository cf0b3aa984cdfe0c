import type { LengthRange } from '../text/textSchema';

export const ANNOUNCEMENT_TITLE_LENGTH: LengthRange = { min: 5, max: 120 };
export const ANNOUNCEMENT_BODY_LENGTH: LengthRange = { min: 10, max: 5000 };
export const MAX_ANNOUNCEMENT_PHOTO_COUNT = 1;
