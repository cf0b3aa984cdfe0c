import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { isolateLeftToRight } from '../../domain/text/bidi';
import { useFlashMessage } from '../hooks/useFlashMessage';
import { useLocale } from '../i18n/useLocale';
import { useStores } from '../stores/StoresContext';

/** Announces the reference number of a draft that is sent while its wizard is closed. */
export function useSubmissionMessages(): void {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { draftStore } = useStores();
  const showMessage = useFlashMessage();

  useEffect(
    () =>
      draftStore.subscribe(({ submissions }, previousState) => {
        for (const { draftId, refNo } of submissions.slice(
          previousState.submissions.length,
        )) {
          const isWizardOpen = navigation
            .getState()
            ?.routes.some(
              ({ params }) =>
                params && 'draftId' in params && params.draftId === draftId,
            );
          if (!isWizardOpen) {
            showMessage(
              'success',
              t('drafts.sent', { refNo: isolateLeftToRight(refNo) }),
            );
          }
        }
      }),
    [draftStore, navigation, showMessage, t],
  );
}
