import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useOptionalUser } from '../hooks/useSession';
import { canSubmitDraft } from '../stores/drafts/complaintDraft';
import { useStores } from '../stores/StoresContext';

/** Reopens the draft whose camera was open when Android ended the process to free memory. */
export function useInterruptedCapture(): void {
  const navigation = useNavigation();
  const { draftStore } = useStores();
  const user = useOptionalUser();
  const id = user?.id;
  const role = user?.role;

  useEffect(() => {
    const { drafts, updateDraft } = draftStore.getState();
    const draft = drafts.find(
      candidate =>
        candidate.capture?.status === 'open' &&
        id &&
        role &&
        canSubmitDraft(candidate, { id, role }),
    );
    if (draft?.capture) {
      updateDraft(draft.id, {
        capture: { ...draft.capture, status: 'interrupted' },
      });
      navigation.navigate('ComplaintWizard', { draftId: draft.id });
    }
  }, [id, role, draftStore, navigation]);
}
