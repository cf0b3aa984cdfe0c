import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { isolateLeftToRight } from '../../domain/text/bidi';
import { useFlashMessage } from '../hooks/useFlashMessage';
import { useLocale } from '../i18n/useLocale';
import { useStores } from '../stores/StoresContext';

/** Announces that a draft was sent, or returned to the user, while its wizard is closed. */
export function useSubmissionMessages(): void {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { draftStore } = useStores();
  const showMessage = useFlashMessage();

  useEffect(() => {
    function isWizardClosed(draftId: string): boolean {
      return !navigation
        .getState()
        ?.routes.some(
          ({ params }) =>
            params && 'draftId' in params && params.draftId === draftId,
        );
    }

    return draftStore.subscribe(({ submissions, findDraft }, previousState) => {
      for (const { draftId, refNo, staffDraft } of submissions.slice(
        previousState.submissions.length,
      )) {
        if (isWizardClosed(draftId)) {
          showMessage(
            'success',
            t(staffDraft ? 'telephone.sent' : 'drafts.sent', {
              refNo: isolateLeftToRight(refNo),
            }),
          );
        }
      }
      for (const { id, isQueued: wasQueued } of previousState.drafts) {
        const draft = findDraft(id);
        if (
          wasQueued &&
          draft?.refusal &&
          !draft.isQueued &&
          isWizardClosed(id)
        ) {
          showMessage(
            'danger',
            t(
              draft.channel === 'staff'
                ? 'telephone.notSent'
                : 'drafts.notSent',
            ),
          );
        }
      }
    });
  }, [draftStore, navigation, showMessage, t]);
}
