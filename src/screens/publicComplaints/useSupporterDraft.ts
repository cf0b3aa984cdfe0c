import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useGovernorate } from '../../hooks/useGovernorate';
import { useOptionalUser } from '../../hooks/useSession';
import { useStartComplaint } from '../../hooks/useStartComplaint';
import { useStores } from '../../stores/StoresContext';

interface SupporterDraft {
  /** True if the user supported the complaint instead of sending a draft, which is still on the device. */
  isRetained: boolean;
  /** Returns a retained draft to My complaints. */
  restoreDraft(): void;
  /** Opens the user's own draft, or a new one with only the category. The text, photos and pin are the owner's. */
  openDraft(categoryId: string | null): void;
}

/** The complaint that a supporter of `complaintId` can file in its place. */
export function useSupporterDraft(complaintId: string): SupporterDraft {
  const navigation = useNavigation();
  const { draftStore } = useStores();
  const { categories } = useGovernorate();
  const userId = useOptionalUser()?.id;
  const startComplaint = useStartComplaint();
  const draft = useStore(draftStore, ({ drafts }) =>
    drafts
      .filter(
        candidate =>
          candidate.userId === userId &&
          candidate.supportedComplaintId === complaintId,
      )
      .pop(),
  );

  function restoreDraft(): void {
    if (draft?.retainedAt) {
      draftStore.getState().updateDraft(draft.id, { retainedAt: null });
    }
  }

  function openDraft(categoryId: string | null): void {
    if (draft) {
      restoreDraft();
      navigation.navigate('ComplaintWizard', { draftId: draft.id });
      return;
    }
    const category = categories.find(
      ({ id, active }) => id === categoryId && active,
    );
    startComplaint({
      supportedComplaintId: complaintId,
      departmentId: category?.departmentId,
      categoryId: category?.id,
    });
  }

  return { isRetained: Boolean(draft?.retainedAt), restoreDraft, openDraft };
}
