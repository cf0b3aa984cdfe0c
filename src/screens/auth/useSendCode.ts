import { isRefusal } from '../../../domain/refusal';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { requestCode } from '../../services/authService';
import { useStores } from '../../stores/StoresContext';

/** Returns a function that requests a code. Within the cooldown, it resolves to the send of the code that is still valid. */
export function useSendCode(): (
  phone: string,
) => Promise<{ sentAtMs: number }> {
  const { language } = useLocale();
  const { firebase } = useDependencies();
  const { preferencesStore } = useStores();

  return async phone => {
    const installationId = preferencesStore
      .getState()
      .getOrCreateInstallationId();
    try {
      await requestCode(firebase, { phone, language, installationId });
      return { sentAtMs: Date.now() };
    } catch (error) {
      if (
        isRefusal(error, 'rate-limited') &&
        error.details.codeAgeMs !== undefined
      ) {
        return { sentAtMs: Date.now() - error.details.codeAgeMs };
      }
      throw error;
    }
  };
}
