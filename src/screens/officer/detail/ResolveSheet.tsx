import type { ReactNode } from 'react';
import type * as z from 'zod';
import { REPLY_LENGTH } from '../../../../domain/complaints/complaintLimits';
import { isOpenComplaintStatus } from '../../../../domain/complaints/complaintStatus';
import { advanceComplaintStatusContract } from '../../../../domain/complaints/contracts';
import { getComplaintVisibility } from '../../../../domain/complaints/publicComplaint';
import PhotosField from '../../../components/attachments/PhotosField';
import { usePhotoUploads } from '../../../components/attachments/usePhotoUploads';
import InlineNotice from '../../../components/feedback/InlineNotice';
import FormSheet from '../../../components/form/FormSheet';
import TextField from '../../../components/form/TextField';
import { useRequestIdentity } from '../../../hooks/useRequestIdentity';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { advanceComplaintStatus } from '../../../services/complaintService';
import ReplyTemplatePicker from '../ReplyTemplatePicker';
import type { StaffSheetProps } from './staffAction';
import { useStatusChange } from './useStatusChange';

const resolutionFormSchema = advanceComplaintStatusContract.inputSchema.pick({
  resolutionNote: true,
});

const RESOLUTION_NOTICES = {
  public: { icon: 'people', textKey: 'officer.proofIsPublic' },
  private: { icon: 'lock-closed', textKey: 'officer.proofIsPrivate' },
  hiddenFromPublic: { icon: 'eye-off', textKey: 'officer.proofIsHidden' },
  noLongerPublic: { icon: 'eye-off', textKey: 'officer.proofIsPrivate' },
} as const;

export default function ResolveSheet({
  complaint,
  unavailableText,
  onClose,
}: StaffSheetProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const notice = RESOLUTION_NOTICES[getComplaintVisibility(complaint)];
  const identifyRequest = useRequestIdentity();
  const changeStatus = useStatusChange(
    complaint,
    isOpenComplaintStatus(complaint.status),
  );
  const photoUploads = usePhotoUploads('complaint');
  const form = useValidatedForm(resolutionFormSchema, { resolutionNote: '' });

  async function sendResolution(
    values: z.output<typeof resolutionFormSchema>,
  ): Promise<void> {
    const [resolutionPhoto] = await photoUploads.finishUploads();
    const content = { ...values, resolutionPhoto };
    await changeStatus(fromStatus =>
      advanceComplaintStatus(firebase, {
        ...content,
        ...identifyRequest(content),
        complaintId: complaint.id,
        fromStatus,
        toStatus: 'resolved',
      }),
    );
  }

  return (
    <FormSheet
      title={t('complaints.transition.resolve')}
      submitLabel={t('common.confirm')}
      form={form}
      photoUploads={photoUploads}
      onSubmit={sendResolution}
      unavailableText={unavailableText}
      onClose={onClose}
    >
      <PhotosField
        label={t('officer.resolutionPhoto')}
        maxCount={1}
        photoUploads={photoUploads}
      />
      <TextField
        control={form.control}
        name="resolutionNote"
        label={t('officer.resolutionNote')}
        maxCodePoints={REPLY_LENGTH.max}
        multiline
        autoFocus
      />
      <InlineNotice icon={notice.icon} text={t(notice.textKey)} />
      <ReplyTemplatePicker
        text={form.watch('resolutionNote') ?? ''}
        onChangeText={text =>
          form.setValue('resolutionNote', text, {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
    </FormSheet>
  );
}
