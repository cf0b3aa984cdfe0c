import { DAY_MS } from '../dateTime';
import type { LengthRange } from '../text/textSchema';

export const MESSAGE_TEXT_LENGTH: LengthRange = { min: 1, max: 2000 };

export const MESSAGE_QUOTA_COUNT = 200;
export const MESSAGE_QUOTA_WINDOW_MS = DAY_MS;
