import type { TFunction } from 'i18next';

/** `name` is a result of `getOtherParticipantName`. */
export function formatParticipantName(
  name: string | null | undefined,
  t: TFunction,
): string {
  return name === null
    ? t('common.deletedUser')
    : (name ?? t('threads.postOwner'));
}
