import { DAY_MS } from '../dateTime';
import type { LengthRange } from '../text/textSchema';

export const POST_TITLE_LENGTH: LengthRange = { min: 5, max: 80 };
export const POST_DESCRIPTION_LENGTH: LengthRange = { min: 10, max: 1000 };
export const POST_MODERATION_REASON_MAX_LENGTH = 500;
export const MAX_POST_PHOTO_COUNT = 3;

/** Counted from `createdAt`; an edit does not extend it. */
export const POST_LIFETIME_MS = 60 * DAY_MS;
