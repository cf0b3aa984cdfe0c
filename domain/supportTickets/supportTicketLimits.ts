import { DAY_MS } from '../dateTime';
import type { LengthRange } from '../text/textSchema';

export const TICKET_SUBJECT_LENGTH: LengthRange = { min: 5, max: 80 };
export const MAX_TICKET_SCREENSHOT_COUNT = 1;

export const TICKET_QUOTA_COUNT = 5;
export const TICKET_QUOTA_WINDOW_MS = DAY_MS;
