import { useLocale } from '../i18n/useLocale';
import type { DeliveryState } from './useSubmission';

export interface UnsavedInput {
  deliveryState?: DeliveryState;
  photoCount?: number;
  messageCount?: number;
}

/** Returns the consequence of leaving a form, with the number of its photos and messages. */
export function useExitMessage({
  deliveryState = 'unsent',
  photoCount = 0,
  messageCount = 0,
}: UnsavedInput): string {
  const { t } = useLocale();
  return [
    t(`common.exitPrompt.${deliveryState}.message`),
    photoCount > 0 && t('media.unsavedPhotos', { count: photoCount }),
    messageCount > 0 && t('threads.unsavedMessages', { count: messageCount }),
  ]
    .filter(Boolean)
    .join(' ');
}
