import { useState, type ReactNode } from 'react';
import type * as z from 'zod';
import type { Complaint } from '../../../domain/complaints/complaint';
import { REPLY_LENGTH } from '../../../domain/complaints/complaintLimits';
import { changeComplaintStatusContract } from '../../../domain/complaints/contracts';
import { getComplaintVisibility } from '../../../domain/complaints/publicComplaint';
import {
  listTransitions,
  type ComplaintTransition,
} from '../../../domain/complaints/transitions';
import { isRefusal } from '../../../domain/refusal';
import PhotosField from '../../components/attachments/PhotosField';
import { usePhotoUploads } from '../../components/attachments/usePhotoUploads';
import InlineNotice from '../../components/feedback/InlineNotice';
import FormSheet from '../../components/form/FormSheet';
import TextField from '../../components/form/TextField';
import { useRequestIdentity } from '../../hooks/useRequestIdentity';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { changeComplaintStatus } from '../../services/complaintService';
import ReplyTemplatePicker from './ReplyTemplatePicker';

const transitionFormSchema = changeComplaintStatusContract.inputSchema.pick({
  text: true,
  resolutionNote: true,
});

const RESOLUTION_NOTICES = {
  public: { icon: 'people', textKey: 'officer.proofIsPublic' },
  private: { icon: 'lock-closed', textKey: 'officer.proofIsPrivate' },
  hiddenFromPublic: { icon: 'eye-off', textKey: 'officer.proofIsHidden' },
  noLongerPublic: { icon: 'eye-off', textKey: 'officer.proofIsPrivate' },
} as const;

interface TransitionSheetProps {
  complaint: Complaint;
  transition: ComplaintTransition;
  unavailableText: string | null;
  onClose(): void;
}

export default function TransitionSheet({
  complaint,
  transition,
  unavailableText,
  onClose,
}: TransitionSheetProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { id: complaintId, status } = complaint;
  const { name, toStatus, isTextRequired } = transition;
  // After a `stale-status` refusal, the officer can confirm again if the new status permits the same change.
  const [hasSeenConflict, setHasSeenConflict] = useState(false);
  const isStillPermitted = listTransitions(status, 'officer').some(
    candidate => candidate.name === name,
  );
  const fromStatus =
    hasSeenConflict && isStillPermitted ? status : transition.fromStatus;
  const notice = RESOLUTION_NOTICES[getComplaintVisibility(complaint)];
  const identifyRequest = useRequestIdentity();
  const photoUploads = usePhotoUploads('complaint');
  const form = useValidatedForm(
    transitionFormSchema.refine(({ text }) => text || !isTextRequired, {
      path: ['text'],
      message: t('officer.rejectionReasonRequired'),
    }),
    { text: '', resolutionNote: '' },
  );

  async function changeStatus(
    texts: z.output<typeof transitionFormSchema>,
  ): Promise<void> {
    const [resolutionPhoto] = await photoUploads.finishUploads();
    const content = { ...texts, resolutionPhoto };
    try {
      await changeComplaintStatus(firebase, {
        ...content,
        ...identifyRequest(content),
        complaintId,
        fromStatus,
        toStatus,
      });
    } catch (error) {
      if (isRefusal(error, 'stale-status')) {
        setHasSeenConflict(true);
      }
      throw error;
    }
  }

  return (
    <FormSheet
      title={t(`complaints.transition.${name}`)}
      submitLabel={t('common.confirm')}
      form={form}
      photoUploads={photoUploads}
      onSubmit={changeStatus}
      unavailableText={unavailableText}
      onClose={onClose}
    >
      {name === 'resolve' && (
        <>
          <InlineNotice icon={notice.icon} text={t(notice.textKey)} />
          <TextField
            control={form.control}
            name="resolutionNote"
            label={t('officer.resolutionNote')}
            maxCodePoints={REPLY_LENGTH.max}
            multiline
          />
          <PhotosField
            label={t('officer.resolutionPhoto')}
            maxCount={1}
            photoUploads={photoUploads}
          />
        </>
      )}
      <TextField
        control={form.control}
        name="text"
        label={t(
          isTextRequired ? 'officer.rejectionReason' : 'officer.optionalReply',
        )}
        hint={t('officer.replyHint')}
        maxCodePoints={REPLY_LENGTH.max}
        multiline
      />
      <ReplyTemplatePicker
        text={form.watch('text') ?? ''}
        onChangeText={text =>
          form.setValue('text', text, {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
    </FormSheet>
  );
}
