import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { DEFAULT_LANGUAGE, languageSchema } from '../../domain/language';
import type { AppDependencies } from '../platform/AppDependencies';
import { loadPersistedValue, STORAGE_PREFIX } from './persistence';

export const PREFERENCES_STORAGE_KEY = `${STORAGE_PREFIX}/preferences`;

const preferencesSchema = z.object({
  language: languageSchema.default(DEFAULT_LANGUAGE),
  hasOnboarded: z.boolean().default(false),
});

type Preferences = z.infer<typeof preferencesSchema>;

interface PreferencesState extends Preferences {
  restorePreferences(): Promise<void>;
  updatePreferences(changes: Partial<Preferences>): void;
}

export type PreferencesStore = StoreApi<PreferencesState>;

/** Settings of the device, which outlast a sign-out. */
export function createPreferencesStore({
  storage,
  crashReporter,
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
      storage
        .setItem(
          PREFERENCES_STORAGE_KEY,
          JSON.stringify(preferencesSchema.parse(get())),
        )
        .catch(crashReporter.captureException);
    },
  }));
}
