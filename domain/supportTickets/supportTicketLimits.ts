import type { LengthRange } from '../text/textSchema';

export const TICKET_SUBJECT_LENGTH: LengthRange = { min: 5, max: 80 };
export const MAX_TICKET_SCREENSHOT_COUNT = 1;
