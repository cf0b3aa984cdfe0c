import { isRefusal } from '../../domain/refusal';
import type { User } from '../../domain/users/user';
import type { AppDependencies } from '../platform/AppDependencies';
import type { Unsubscribe } from '../platform/device';
import {
  endAuthSession,
  refreshOutdatedClaims,
  subscribeToAuthUid,
} from '../services/authService';
import { awaitResponse } from '../services/errors';
import { removePushToken } from '../services/notificationService';
import { createUserSource } from '../services/userService';
import type { AppStores } from './appStores';
import { GUEST_CACHE_SCOPE } from './cacheStore';
import { UNKNOWN_OWNER_ID } from './drafts/parseStoredDraft';
import type { SessionInterruption, SessionStore } from './sessionStore';
import {
  countUnsentWork,
  selectFormerRoleWork,
  selectUserWork,
  type UnsentWork,
} from './unsentWork';

function getUnsentWork(stores: AppStores): UnsentWork {
  return {
    drafts: stores.draftStore.getState().drafts,
    resolutions: stores.resolutionDraftStore.getState().drafts,
  };
}

/** Call it before `setUser`, which unmounts the forms. */
function recordInterruption(
  { sessionStore, unsavedFormStore }: AppStores,
  cause: SessionInterruption['cause'],
  affectedWork: UnsentWork,
): void {
  const draftCount = countUnsentWork(affectedWork);
  const hasUnsavedForm = unsavedFormStore.getState().unsavedFormCount > 0;
  sessionStore.setState({
    interruption:
      draftCount > 0 || hasUnsavedForm
        ? { cause, draftCount, hasUnsavedForm }
        : null,
  });
}

/** Removes the user's profile, cached data, temporary files and alerts from the device. Their drafts stay. */
function closeSession(
  { fileSystem, localNotifications }: AppDependencies,
  stores: AppStores,
): void {
  const { user, setUser, isSigningOut } = stores.sessionStore.getState();
  if (user) {
    if (!isSigningOut) {
      recordInterruption(
        stores,
        'sessionEnded',
        selectUserWork(getUnsentWork(stores), user.id),
      );
    }
    setUser(null);
    stores.cacheStore.getState().removeScope(user.id);
    // It holds what the same person searched for and opened before signing in.
    stores.cacheStore.getState().removeScope(GUEST_CACHE_SCOPE);
    stores.photoCache.clearPhotos();
    stores.flashMessageStore.getState().clearMessages();
    fileSystem.deleteAllTemporaryFiles().catch(stores.reportError);
    localNotifications.cancelAllAlerts().catch(stores.reportError);
  }
}

/** Signs out and removes everything of `userId` from the device, drafts included. */
export async function eraseSession(
  dependencies: AppDependencies,
  stores: AppStores,
  userId: string,
): Promise<void> {
  const { sessionStore, draftFileManager } = stores;
  sessionStore.setState({ isSigningOut: true, interruption: null });
  closeSession(dependencies, stores);
  await endAuthSession(dependencies.firebase).finally(() =>
    sessionStore.setState({ isSigningOut: false }),
  );
  await draftFileManager.discardUserDrafts(userId);
  await draftFileManager.discardUserDrafts(UNKNOWN_OWNER_ID);
  await stores.resolutionDraftStore.getState().deleteUserDrafts(userId);
}

/** If the token cannot be removed now, the server removes it when another account registers it. */
export async function signOutUser(
  dependencies: AppDependencies,
  stores: AppStores,
  userId: string,
): Promise<void> {
  const token = stores.sessionStore.getState().devicePushToken;
  if (token && stores.networkStore.getState().isOnline) {
    await removePushToken(dependencies.firebase, { token }).catch(
      stores.reportError,
    );
  }
  await eraseSession(dependencies, stores, userId);
}

/** Keeps `sessionStore` equal to the `users` document of the account that Firebase Auth has signed in. */
export function observeSession(
  dependencies: AppDependencies,
  stores: AppStores,
): Unsubscribe {
  const { firebase } = dependencies;
  const { sessionStore, cacheStore, flashMessageStore, i18n, reportError } =
    stores;
  let unsubscribeFromUser: Unsubscribe | null = null;
  let latestUser: User | null = null;

  async function applyUser(user: User): Promise<void> {
    latestUser = user;
    await refreshOutdatedClaims(firebase, user).catch(reportError);
    // Removing the push token changes the profile, so a snapshot can arrive during the sign-out.
    if (latestUser !== user || sessionStore.getState().isSigningOut) {
      return;
    }
    const previousUser = sessionStore.getState().user;
    const hasNewAccess =
      previousUser?.role !== user.role ||
      previousUser.departmentId !== user.departmentId;
    // Also at a sign-in, because the role can change while the user is signed out.
    if (hasNewAccess) {
      recordInterruption(
        stores,
        'roleChanged',
        selectFormerRoleWork(getUnsentWork(stores), user),
      );
    }
    if (previousUser && hasNewAccess) {
      cacheStore.getState().removeScope(user.id);
    }
    sessionStore.getState().setUser(user);
  }

  function stopObservingUser(): void {
    unsubscribeFromUser?.();
    latestUser = null;
  }

  /** The rules deny users their own profile only in a revoked session. */
  function handleProfileError(error: unknown): void {
    if (!isRefusal(error, 'permission-denied')) {
      return reportError(error);
    }
    stopObservingUser();
    closeSession(dependencies, stores);
    flashMessageStore
      .getState()
      .showMessage('info', i18n.t('account.sessionRevoked'));
    endAuthSession(firebase).catch(reportError);
  }

  function handleAuthUid(uid: string | null): void {
    stopObservingUser();
    const sessionUser = sessionStore.getState().user;
    if (sessionUser?.id !== uid) {
      closeSession(dependencies, stores);
    }
    if (sessionUser && uid === null) {
      flashMessageStore
        .getState()
        .showMessage('info', i18n.t('refusals.unauthenticated'));
    }
    if (uid !== null) {
      unsubscribeFromUser = createUserSource(firebase, uid).subscribe(
        user => {
          const sessionChange =
            user && !user.deleted
              ? applyUser(user)
              : eraseSession(dependencies, stores, uid);
          sessionChange.catch(reportError);
        },
        handleProfileError,
        reportError,
      );
    }
  }

  const unsubscribeFromAuth = subscribeToAuthUid(firebase, handleAuthUid);
  return () => {
    unsubscribeFromAuth();
    stopObservingUser();
  };
}

/** Resolves when the profile of a newly signed-in account has loaded. */
export async function waitForSessionUser(
  sessionStore: SessionStore,
): Promise<void> {
  if (sessionStore.getState().user) {
    return;
  }
  let unsubscribe: Unsubscribe | undefined;
  const userLoaded = new Promise<void>(resolve => {
    unsubscribe = sessionStore.subscribe(({ user }) => user && resolve());
  });
  await awaitResponse(userLoaded).finally(() => unsubscribe?.());
}
