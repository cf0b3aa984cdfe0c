import { useNavigation } from '@react-navigation/native';
import type { ComplaintDraft } from '../stores/drafts/complaintDraft';
import { useStores } from '../stores/StoresContext';
import { useRequireSignIn } from './useSession';

/** Returns a function that opens the wizard on a new draft. A guest signs in first. */
export function useStartComplaint(): (
  initialValues?: Partial<ComplaintDraft>,
) => void {
  const navigation = useNavigation();
  const { draftStore } = useStores();
  const requireSignIn = useRequireSignIn();
  return initialValues =>
    requireSignIn(user => {
      const draft = draftStore.getState().createDraft(user.id, initialValues);
      navigation.navigate('ComplaintWizard', { draftId: draft.id });
    });
}
