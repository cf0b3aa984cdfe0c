import { useEffect, type ReactNode } from 'react';
import {
  COMPLAINT_DESCRIPTION_LENGTH,
  COMPLAINT_TITLE_LENGTH,
} from '../../../../domain/complaints/complaintLimits';
import { submitComplaintContract } from '../../../../domain/complaints/contracts';
import type { PublicSettings } from '../../../../domain/settings/settings';
import PermissionDeniedDialog from '../../../components/attachments/PermissionDeniedDialog';
import { useCapturePermissions } from '../../../components/attachments/useCapturePermissions';
import TextField from '../../../components/form/TextField';
import { useGovernorate } from '../../../hooks/useGovernorate';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { useLocale } from '../../../i18n/useLocale';
import type { PreparedMedia } from '../../../services/media/prepareMedia';
import { addRecordingSentence } from '../../../stores/drafts/draftDescription';
import { useStores } from '../../../stores/StoresContext';
import DraftAttachmentList from './DraftAttachmentList';
import PhraseChips from './PhraseChips';
import RecordButton from './RecordButton';
import RecordingNotice from './RecordingNotice';
import SafetyNotice from './SafetyNotice';
import { useVoiceRecorder } from './useVoiceRecorder';
import type { WizardStepProps } from './useWizard';
import WizardStepLayout from './WizardStepLayout';

const detailsSchema = submitComplaintContract.inputSchema.pick({
  title: true,
  description: true,
});

interface DetailsStepProps extends WizardStepProps {
  settings: PublicSettings;
}

export default function DetailsStep({
  wizard,
  settings,
}: DetailsStepProps): ReactNode {
  const { t, language } = useLocale();
  const { draftFileManager, draftStore } = useStores();
  const capturePermissions = useCapturePermissions();
  const { draft, isAddingFiles, trackAddition, changeDraft, goToNextStep } =
    wizard;
  const category = useGovernorate().categories.find(
    ({ id }) => id === draft.categoryId,
  );
  const form = useValidatedForm(detailsSchema, {
    title: draft.title,
    description: draft.description,
  });
  const { errors } = form.formState;

  // Phrases and recordings change the description without the field.
  useEffect(() => {
    if (form.getValues('description') !== draft.description) {
      form.setValue('description', draft.description);
      form.clearErrors('description');
    }
  }, [form, draft.description]);

  async function addRecording(recording: PreparedMedia): Promise<void> {
    await draftFileManager.addAttachment(draft.id, recording);
    // The user can type while the file is copied.
    const { description } = draftStore.getState().findDraft(draft.id) ?? draft;
    changeDraft({
      description: addRecordingSentence(description, language),
      refusal: null,
    });
  }

  const recorder = useVoiceRecorder(
    capturePermissions,
    addRecording,
    trackAddition,
  );
  const isRecording = recorder.elapsedSec !== null;
  const hasRecording = [...draft.storedAttachments, ...draft.attachments].some(
    ({ kind }) => kind === 'audio',
  );
  const canRecord = !hasRecording && !isRecording && !isAddingFiles;

  return (
    <WizardStepLayout
      wizard={wizard}
      heading={t('wizard.detailsHeading')}
      leadingNotice={
        category?.isUrgent && (
          <SafetyNotice
            category={category}
            emergencyPhone={settings.emergencyPhone}
          />
        )
      }
      footerNotice={<RecordingNotice recorder={recorder} />}
      isNextDisabled={isRecording || recorder.isSaving}
      onNext={form.handleSubmit(details => goToNextStep(details))}
    >
      <TextField
        control={form.control}
        name="title"
        label={t('complaints.titleLabel')}
        hint={errors.title ? undefined : t('wizard.titleHint')}
        placeholder={t('wizard.titlePlaceholder')}
        maxCodePoints={COMPLAINT_TITLE_LENGTH.max}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('description')}
        onChangeText={title => changeDraft({ title })}
      />
      {canRecord && <RecordButton onPress={recorder.startRecording} />}
      <DraftAttachmentList draft={draft} kinds={['audio']} />
      <TextField
        control={form.control}
        name="description"
        label={t('common.description')}
        placeholder={t('wizard.descriptionPlaceholder')}
        hint={errors.description ? undefined : t('wizard.descriptionHint')}
        maxCodePoints={COMPLAINT_DESCRIPTION_LENGTH.max}
        multiline
        onChangeText={description => changeDraft({ description })}
      />
      {category && (
        <PhraseChips
          category={category}
          description={draft.description}
          onChange={description => changeDraft({ description })}
        />
      )}
      <PermissionDeniedDialog capturePermissions={capturePermissions} />
    </WizardStepLayout>
  );
}
