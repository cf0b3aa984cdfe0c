import { createStore, type StoreApi } from 'zustand';
import { userSchema, type User } from '../../domain/users/user';
import type { AppDependencies } from '../platform/AppDependencies';
import { loadPersistedValue, STORAGE_PREFIX } from './persistence';

const STORAGE_KEY = `${STORAGE_PREFIX}/session`;

/** A change of the session that the user did not choose, and its effect on their unsent input. */
export interface SessionInterruption {
  cause: 'sessionEnded' | 'roleChanged';
  /** The drafts and resolutions that stay on the phone and cannot be sent for now. */
  draftCount: number;
  hasUnsavedForm: boolean;
}

interface SessionState {
  user: User | null;
  /** The latest token from `PushService`. It is not persisted. */
  devicePushToken: string | null;
  /** True from the removal of the profile until Firebase Auth has signed out. */
  isSigningOut: boolean;
  /** The number of sessions that have ended since the app started. */
  closedSessionCount: number;
  /** Set until the user dismisses it, or the session changes again. */
  interruption: SessionInterruption | null;
  restoreUser(): Promise<void>;
  setUser(user: User | null): void;
}

export type SessionStore = StoreApi<SessionState>;

/** The signed-in user's profile. It is persisted, so that the app starts without waiting for Firebase Auth. */
export function createSessionStore({
  storage,
  crashReporter,
}: Pick<AppDependencies, 'storage' | 'crashReporter'>): SessionStore {
  return createStore<SessionState>(set => ({
    user: null,
    devicePushToken: null,
    isSigningOut: false,
    closedSessionCount: 0,
    interruption: null,

    async restoreUser() {
      set({ user: await loadPersistedValue(storage, STORAGE_KEY, userSchema) });
    },

    setUser(user) {
      set(state => ({
        user,
        closedSessionCount:
          state.closedSessionCount + (state.user && !user ? 1 : 0),
      }));
      const storageWrite = user
        ? storage.setItem(STORAGE_KEY, JSON.stringify(user))
        : storage.removeItem(STORAGE_KEY);
      storageWrite.catch(crashReporter.captureException);
    },
  }));
}
