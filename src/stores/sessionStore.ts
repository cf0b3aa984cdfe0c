import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { DAY_MS } from '../../domain/dateTime';
import { userSchema, type User } from '../../domain/users/user';
import type { AppDependencies } from '../platform/AppDependencies';
import {
  loadPersistedValue,
  savePersistedValue,
  STORAGE_PREFIX,
} from './persistence';

const STORAGE_KEY = `${STORAGE_PREFIX}/session`;
const CONFIRMATION_TIME_KEY = `${STORAGE_PREFIX}/accessConfirmedAtMs`;

/** A lost phone that stays offline never learns of its revocation. */
const STAFF_CACHE_LIFETIME_MS = 7 * DAY_MS;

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
  /** `user` comes from the server, which has thereby confirmed its access. */
  setUser(user: User | null): void;
  isStaffCacheExpired(): Promise<boolean>;
}

export type SessionStore = StoreApi<SessionState>;

/** The signed-in user's profile. It is persisted, so that the app starts without waiting for Firebase Auth. */
export function createSessionStore({
  storage,
  crashReporter,
}: Pick<AppDependencies, 'storage' | 'crashReporter'>): SessionStore {
  return createStore<SessionState>((set, get) => ({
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
      Promise.all([
        savePersistedValue(storage, STORAGE_KEY, user),
        savePersistedValue(storage, CONFIRMATION_TIME_KEY, user && Date.now()),
      ]).catch(crashReporter.captureException);
    },

    async isStaffCacheExpired() {
      const { user } = get();
      if (!user || user.role === 'citizen') {
        return false;
      }
      // Version 0.1.0 stored no time.
      const confirmedAtMs = await loadPersistedValue(
        storage,
        CONFIRMATION_TIME_KEY,
        z.number(),
      );
      return (
        confirmedAtMs !== null &&
        Date.now() - confirmedAtMs > STAFF_CACHE_LIFETIME_MS
      );
    },
  }));
}
