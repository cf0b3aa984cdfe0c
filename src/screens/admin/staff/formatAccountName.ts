import {
  isolateLeftToRight,
  isolateUserText,
} from '../../../../domain/text/bidi';
import type { User } from '../../../../domain/users/user';

/** For use inside a sentence. An account that has not signed in yet has only its number. */
export function formatAccountName({ displayName, phone }: User): string {
  return displayName ? isolateUserText(displayName) : isolateLeftToRight(phone);
}
