import type { TFunction } from 'i18next';
import { isolateUserText } from '../../domain/text/bidi';
import type { User } from '../../domain/users/user';

/** An inherited suspension has no stored reason, because the number can have a new holder. */
export function formatSuspensionReason(
  { suspensionReason, suspensionEndsAt }: User,
  t: TFunction,
): string {
  if (suspensionReason !== null) {
    return isolateUserText(suspensionReason);
  }
  return t(
    suspensionEndsAt === null
      ? 'moderation.defaultSuspensionReason'
      : 'moderation.inheritedSuspensionReason',
  );
}
