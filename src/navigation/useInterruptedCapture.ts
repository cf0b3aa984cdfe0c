import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useOptionalUser } from '../hooks/useSession';
import { useStores } from '../stores/StoresContext';

/** Reopens the draft whose camera was open when Android ended the process to free memory. */
export function useInterruptedCapture(): void {
  const navigation = useNavigation();
  const { draftStore } = useStores();
  const user = useOptionalUser();
  const citizenId = user?.role === 'citizen' ? user.id : null;

  useEffect(() => {
    const { drafts, updateDraft } = draftStore.getState();
    const draft = drafts.find(
      ({ userId, capture }) =>
        userId === citizenId && capture?.status === 'open',
    );
    if (draft?.capture) {
      updateDraft(draft.id, {
        capture: { ...draft.capture, status: 'interrupted' },
      });
      navigation.navigate('ComplaintWizard', { draftId: draft.id });
    }
  }, [citizenId, draftStore, navigation]);
}
