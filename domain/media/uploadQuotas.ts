import { DAY_MS } from '../dateTime';
import type { RateLimit } from '../rateLimit';
import type { AttachmentKind } from './attachment';

/** Each attempt counts. A day's 10 complaints need 110 photos and thumbnails, 10 videos and 10 recordings. */
export const MAX_DAILY_UPLOAD_COUNT: Record<AttachmentKind, number> = {
  photo: 500,
  video: 60,
  audio: 60,
};

export function getUploadQuota(kind: AttachmentKind): RateLimit {
  return {
    name: `${kind}Uploads`,
    maxCount: MAX_DAILY_UPLOAD_COUNT[kind],
    windowMs: DAY_MS,
    reason: 'upload-quota-exceeded',
  };
}
