import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useStore } from 'zustand';
import {
  COMPLAINT_QUOTA,
  STAFF_COMPLAINT_QUOTA,
} from '../../../../domain/quotas';
import { isBackAction } from '../../../hooks/useCloseForm';
import { useFlashMessage } from '../../../hooks/useFlashMessage';
import { useRestrictionText } from '../../../hooks/useRestrictionText';
import { useLocale } from '../../../i18n/useLocale';
import {
  hasDraftContent,
  WIZARD_STEPS,
  type CaptureKind,
  type ComplaintDraft,
  type WizardStep,
} from '../../../stores/drafts/complaintDraft';
import { useStores } from '../../../stores/StoresContext';

export interface Wizard {
  draft: ComplaintDraft;
  hasStorageFailure: boolean;
  /** Describes an exhausted quota. The draft can still be queued, and is sent when the quota allows. */
  restrictionText: string | null;
  /** True while a picked or recorded file is not in the draft yet. */
  isAddingFiles: boolean;
  trackAddition(addition: Promise<void>): Promise<void>;
  /** Records in storage that the camera is open, because Android can end the process meanwhile. */
  trackCapture<Result>(
    kind: CaptureKind,
    openCamera: () => Promise<Result>,
  ): Promise<Result>;
  changeDraft(changes: Partial<ComplaintDraft>): void;
  goToNextStep(changes?: Partial<ComplaintDraft>): void;
  /** Opens a step from the review, to which `goToNextStep` then returns. */
  editStep(step: WizardStep): void;
  /** Leaves the wizard from any step. The draft stays on the device. */
  closeWizard(): void;
}

export interface WizardStepProps {
  wizard: Wizard;
}

/** Edits a persisted draft. The back button and gesture go to the previous step. */
export function useWizard(draft: ComplaintDraft): Wizard {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { draftStore } = useStores();
  const showMessage = useFlashMessage();
  const hasStorageFailure = useStore(
    draftStore,
    state => state.hasStorageFailure,
  );
  const isAddingFiles = useStore(
    draftStore,
    state => (state.pendingAdditionCounts[draft.id] ?? 0) > 0,
  );
  const isStaffDraft = draft.channel === 'staff';
  const restrictionText = useRestrictionText(
    isStaffDraft ? STAFF_COMPLAINT_QUOTA : COMPLAINT_QUOTA,
  );
  const isClosing = useRef(false);
  const [isEditingFromReview, setIsEditingFromReview] = useState(false);
  const stepIndex = WIZARD_STEPS.indexOf(draft.step);

  function changeDraft(changes: Partial<ComplaintDraft>): void {
    draftStore.getState().updateDraft(draft.id, changes);
  }

  async function trackCapture<Result>(
    kind: CaptureKind,
    openCamera: () => Promise<Result>,
  ): Promise<Result> {
    await draftStore
      .getState()
      .updateDraft(draft.id, { capture: { kind, status: 'open' } });
    return openCamera().finally(() => changeDraft({ capture: null }));
  }

  function handleBack(action: NavigationAction): void {
    // A link to a screen below closes the wizard from any step.
    if (!isBackAction(action) || action.type === 'NAVIGATE') {
      navigation.dispatch(action);
      return;
    }
    if (!isClosing.current && stepIndex > 0) {
      // The step that the user leaves is not validated, so the next pass must not skip it.
      setIsEditingFromReview(false);
      changeDraft({ step: WIZARD_STEPS[stepIndex - 1] });
      return;
    }
    if (!isClosing.current && draft.departmentId && !draft.categoryId) {
      changeDraft({ departmentId: null });
      return;
    }
    if (hasDraftContent(draft) && !hasStorageFailure) {
      showMessage(
        'info',
        t(isStaffDraft ? 'telephone.draftSaved' : 'wizard.draftSaved'),
      );
    }
    navigation.dispatch(action);
  }

  // Another category can change the title and the safety text, so its next step is always shown.
  const nextStep =
    isEditingFromReview && draft.step !== 'category'
      ? 'review'
      : WIZARD_STEPS[stepIndex + 1];

  usePreventRemove(true, ({ data }) => handleBack(data.action));

  return {
    draft,
    hasStorageFailure,
    restrictionText,
    isAddingFiles,
    trackAddition: addition =>
      draftStore.getState().trackAddition(draft.id, addition),
    trackCapture,
    changeDraft,
    goToNextStep: changes =>
      changeDraft({
        ...changes,
        step: nextStep,
        refusal: null,
        capture: null,
      }),
    editStep(step) {
      setIsEditingFromReview(true);
      changeDraft({ step });
    },
    closeWizard() {
      isClosing.current = true;
      navigation.goBack();
    },
  };
}
