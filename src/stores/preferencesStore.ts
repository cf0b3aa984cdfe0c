import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { DEFAULT_LANGUAGE, languageSchema } from '../../domain/language';
import type { AppDependencies } from '../platform/AppDependencies';
import type { SecureRandom } from '../platform/secureRandom';
import {
  loadPersistedValue,
  savePersistedValue,
  STORAGE_PREFIX,
} from './persistence';

export const PREFERENCES_STORAGE_KEY = `${STORAGE_PREFIX}/preferences`;

const preferencesSchema = z.object({
  language: languageSchema.default(DEFAULT_LANGUAGE),
  hasOnboarded: z.boolean().default(false),
  installationId: z.string().nullable().default(null),
});

type Preferences = z.infer<typeof preferencesSchema>;

interface PreferencesState extends Preferences {
  restorePreferences(): Promise<void>;
  updatePreferences(changes: Partial<Preferences>): void;
  getOrCreateInstallationId(): string;
}

export type PreferencesStore = StoreApi<PreferencesState>;

/** The id grants an allowance of sign-in codes. `createUniqueId` is unsuitable, because its results are predictable. */
function createInstallationId(secureRandom: SecureRandom): string {
  const bytes = secureRandom.getRandomValues(new Uint8Array(16));
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
}

/** Settings of the device, which outlast a sign-out. */
export function createPreferencesStore({
  storage,
  crashReporter,
  secureRandom,
}: AppDependencies): PreferencesStore {
  return createStore<PreferencesState>((set, get) => ({
    ...preferencesSchema.parse({}),

    async restorePreferences() {
      set(
        (await loadPersistedValue(
          storage,
          PREFERENCES_STORAGE_KEY,
          preferencesSchema,
        )) ?? {},
      );
    },

    updatePreferences(changes) {
      set(changes);
      savePersistedValue(
        storage,
        PREFERENCES_STORAGE_KEY,
        preferencesSchema.parse(get()),
      ).catch(crashReporter.captureException);
    },

    getOrCreateInstallationId() {
      const installationId =
        get().installationId ?? createInstallationId(secureRandom);
      get().updatePreferences({ installationId });
      return installationId;
    },
  }));
}
