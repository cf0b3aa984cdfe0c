import { createStore, type StoreApi } from 'zustand';
import { userSchema, type User } from '../../domain/users/user';
import type { AppDependencies } from '../platform/AppDependencies';
import { loadPersistedValue, STORAGE_PREFIX } from './persistence';

const STORAGE_KEY = `${STORAGE_PREFIX}/session`;

interface SessionState {
  user: User | null;
  /** The latest token from `PushService`. It is not persisted. */
  devicePushToken: string | null;
  /** True from the removal of the profile until Firebase Auth has signed out. */
  isSigningOut: boolean;
  /** The number of sessions that have ended since the app started. */
  closedSessionCount: number;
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
