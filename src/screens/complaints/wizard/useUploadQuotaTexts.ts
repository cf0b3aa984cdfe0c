import type { AttachmentKind } from '../../../../domain/media/attachment';
import { getUploadQuota } from '../../../../domain/media/uploadQuotas';
import { useQuotaText } from '../../../hooks/useRestrictionText';

/** For each kind: the description of its exhausted upload quota, or null. */
export function useUploadQuotaTexts(): Record<AttachmentKind, string | null> {
  const photo = useQuotaText(getUploadQuota('photo'));
  const video = useQuotaText(getUploadQuota('video'));
  const audio = useQuotaText(getUploadQuota('audio'));
  // A video's thumbnail counts as a photo.
  return { photo, video: video ?? photo, audio };
}
