import type { LengthRange } from '../text/textSchema';

export const MESSAGE_TEXT_LENGTH: LengthRange = { min: 1, max: 2000 };
