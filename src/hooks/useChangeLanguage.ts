import type { Language } from '../../domain/language';
import { useStores } from '../stores/StoresContext';

export function useChangeLanguage(): (language: Language) => void {
  const { i18n, preferencesStore } = useStores();
  return language => {
    preferencesStore.getState().updatePreferences({ language });
    i18n.changeLanguage(language);
  };
}
