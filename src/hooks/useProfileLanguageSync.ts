import { useEffect } from 'react';
import { useLocale } from '../i18n/useLocale';
import { useDependencies } from '../platform/DependenciesContext';
import { updateProfile } from '../services/userService';
import { useStores } from '../stores/StoresContext';
import { useIsOnline } from './useIsOnline';
import { useOptionalUser } from './useSession';

/** Copies the device's language to the profile, which selects the language of alerts and SMS. */
export function useProfileLanguageSync(): void {
  const { firebase } = useDependencies();
  const { sessionStore, reportError } = useStores();
  const { language } = useLocale();
  const userId = useOptionalUser()?.id;
  const isOnline = useIsOnline();

  // The profile's language is not a dependency: two devices would overwrite each other in an infinite loop.
  useEffect(() => {
    if (
      userId &&
      isOnline &&
      sessionStore.getState().user?.language !== language
    ) {
      updateProfile(firebase, userId, { language }).catch(reportError);
    }
  }, [firebase, sessionStore, reportError, language, userId, isOnline]);
}
