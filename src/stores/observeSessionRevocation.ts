import { RefusalError } from '../../domain/refusal';
import type { AppDependencies } from '../platform/AppDependencies';
import type { Unsubscribe } from '../platform/device';
import { endAuthSession, subscribeToAuthUid } from '../services/authService';
import { createUserSource } from '../services/userService';
import type { AppStores } from './appStores';

/** `observeSession` handles the profile's values and its other errors. */
function ignoreEvent(): void {}

/**
 * Signs out when the rules deny the user their own profile, which happens only in a revoked
 * session. `observeSession` then removes the cached data and keeps the drafts.
 */
export function observeSessionRevocation(
  { firebase }: AppDependencies,
  { flashMessageStore, i18n, reportError }: AppStores,
): Unsubscribe {
  let unsubscribeFromUser: Unsubscribe | null = null;

  function handleProfileError(error: unknown): void {
    if (
      error instanceof RefusalError &&
      error.details.reason === 'permission-denied'
    ) {
      flashMessageStore
        .getState()
        .showMessage('info', i18n.t('account.sessionRevoked'));
      endAuthSession(firebase).catch(reportError);
    }
  }

  const unsubscribeFromAuth = subscribeToAuthUid(firebase, uid => {
    unsubscribeFromUser?.();
    unsubscribeFromUser =
      uid === null
        ? null
        : createUserSource(firebase, uid).subscribe(
            ignoreEvent,
            handleProfileError,
            ignoreEvent,
          );
  });
  return () => {
    unsubscribeFromAuth();
    unsubscribeFromUser?.();
  };
}
