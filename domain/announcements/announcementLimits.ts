import type { LengthRange } from '../text/textSchema';

export const ANNOUNCEMENT_TITLE_LENGTH: LengthRange = { min: 5, max: 120 };
export const ANNOUNCEMENT_BODY_LENGTH: LengthRange = { min: 10, max: 5000 };
export const MAX_ANNOUNCEMENT_PHOTO_COUNT = 1;

/** Firestore's `array-contains-any` takes 30 values. */
export const MAX_NOTICE_DISTRICT_COUNT = 30;
/** Home's query has one disjunct for each and one more, of Firestore's 30. */
export const MAX_FOLLOWED_DISTRICT_COUNT = 25;
