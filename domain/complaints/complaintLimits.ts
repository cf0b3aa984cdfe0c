import type { AttachmentKind } from '../media/attachment';
import type { LengthRange } from '../text/textSchema';

export const COMPLAINT_TITLE_LENGTH: LengthRange = { min: 5, max: 80 };
export const COMPLAINT_DESCRIPTION_LENGTH: LengthRange = { min: 20, max: 2000 };
export const ADDRESS_NOTE_MAX_LENGTH = 200;

export const MAX_COMPLAINT_ATTACHMENT_COUNT: Record<AttachmentKind, number> = {
  photo: 5,
  video: 1,
  audio: 1,
};

export const REPLY_LENGTH: LengthRange = { min: 1, max: 2000 };
export const MAX_REPLY_PHOTO_COUNT = 3;
export const MAX_RATING = 5;
export const MAX_REPLY_TEMPLATE_COUNT = 30;
export const MAX_EXPORT_ROW_COUNT = 5000;
