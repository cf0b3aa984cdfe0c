import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { REPLY_LENGTH } from '../../../../domain/complaints/complaintLimits';
import { advanceComplaintStatusContract } from '../../../../domain/complaints/contracts';
import { getComplaintVisibility } from '../../../../domain/complaints/publicComplaint';
import PhotosField from '../../../components/attachments/PhotosField';
import InlineNotice from '../../../components/feedback/InlineNotice';
import FormSheet from '../../../components/form/FormSheet';
import TextField from '../../../components/form/TextField';
import { useFlashMessage } from '../../../hooks/useFlashMessage';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { useLocale } from '../../../i18n/useLocale';
import { hasResolutionContent } from '../../../stores/resolutions/resolutionDraft';
import { useStores } from '../../../stores/StoresContext';
import GroupSharingField from '../duplicates/GroupSharingField';
import PublicDuplicatesNotice from '../duplicates/PublicDuplicatesNotice';
import ResolutionAudience from '../resolution/ResolutionAudience';
import { useResolutionDraft } from '../resolution/useResolutionDraft';
import { useResolutionPhoto } from '../resolution/useResolutionPhoto';
import { useSendResolution } from '../resolution/useSendResolution';
import ReplyTemplatePicker from '../templates/ReplyTemplatePicker';
import type { StaffSheetProps } from './staffAction';

const resolutionFormSchema = advanceComplaintStatusContract.inputSchema.pick({
  resolutionNote: true,
  isSharedWithGroup: true,
});

const AUDIENCE_TEXT_KEYS = {
  public: 'officer.proofIsPublic',
  private: 'officer.proofIsPrivate',
  hiddenFromPublic: 'officer.proofIsHidden',
  noLongerPublic: 'officer.proofIsPrivate',
} as const;

export default function ResolveSheet({
  complaint,
  unavailableText,
  onClose,
}: StaffSheetProps): ReactNode {
  const { t } = useLocale();
  const showMessage = useFlashMessage();
  const { findDraft, updateDraft, hasStorageFailure } = useStore(
    useStores().resolutionDraftStore,
  );
  const visibility = getComplaintVisibility(complaint);
  const draft = useResolutionDraft(complaint);
  const photoUploads = useResolutionPhoto(draft);
  const sendResolution = useSendResolution(complaint, draft, photoUploads);
  const form = useValidatedForm(resolutionFormSchema, {
    resolutionNote: draft.note,
    isSharedWithGroup: draft.isSharedWithGroup,
  });
  const note = form.watch('resolutionNote') ?? '';
  const isSharedWithGroup = form.watch('isSharedWithGroup') ?? false;

  useEffect(() => {
    updateDraft(draft.id, { note, isSharedWithGroup });
  }, [updateDraft, draft.id, note, isSharedWithGroup]);

  function closeSheet(): void {
    const latestDraft = findDraft(draft.id);
    if (
      latestDraft &&
      hasResolutionContent(latestDraft) &&
      !latestDraft.hasUnansweredRequest &&
      !hasStorageFailure
    ) {
      showMessage('info', t('fieldWork.resolutionSaved'));
    }
    onClose();
  }

  const audience =
    isSharedWithGroup && visibility !== 'public' ? (
      <PublicDuplicatesNotice primary={complaint} />
    ) : (
      <ResolutionAudience
        isPublic={visibility === 'public'}
        text={t(AUDIENCE_TEXT_KEYS[visibility])}
      />
    );
  return (
    <FormSheet
      title={t('complaints.transition.resolve')}
      submitLabel={t('common.confirm')}
      form={form}
      photoUploads={photoUploads}
      storedDraft={
        hasResolutionContent(draft) && !hasStorageFailure
          ? {
              offlineText: t('fieldWork.resolutionOffline'),
              saveLabel: t('fieldWork.saveResolution'),
            }
          : null
      }
      pinnedContent={audience}
      onSubmit={sendResolution}
      unavailableText={unavailableText}
      onClose={closeSheet}
    >
      {hasStorageFailure && (
        <InlineNotice tone="danger" text={t('fieldWork.resolutionNotStored')} />
      )}
      <PhotosField
        label={t('officer.resolutionPhoto')}
        maxCount={1}
        photoUploads={photoUploads}
      />
      {/* The switch precedes the note, because the keyboard covers what follows it. */}
      <GroupSharingField
        control={form.control}
        name="isSharedWithGroup"
        contentKind="resolution"
        duplicateCount={complaint.duplicateCount}
      />
      <TextField
        control={form.control}
        name="resolutionNote"
        label={t('officer.resolutionNote')}
        maxCodePoints={REPLY_LENGTH.max}
        multiline
        autoFocus
      />
      <ReplyTemplatePicker control={form.control} name="resolutionNote" />
    </FormSheet>
  );
}
