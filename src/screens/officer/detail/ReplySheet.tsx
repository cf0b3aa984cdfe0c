import type { ReactNode } from 'react';
import { REPLY_LENGTH } from '../../../../domain/complaints/complaintLimits';
import { addComplaintReplyContract } from '../../../../domain/complaints/contracts';
import ReplyPhotosField from '../../../components/complaints/ReplyPhotosField';
import { usePhotoReply } from '../../../components/complaints/usePhotoReply';
import FormSheet from '../../../components/form/FormSheet';
import TextField from '../../../components/form/TextField';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { useLocale } from '../../../i18n/useLocale';
import GroupSharingField from '../duplicates/GroupSharingField';
import ReplyTemplatePicker from '../templates/ReplyTemplatePicker';
import type { StaffSheetProps } from './staffAction';

const sharingSchema = addComplaintReplyContract.inputSchema.pick({
  isSharedWithGroup: true,
});

export default function ReplySheet({
  complaint,
  unavailableText,
  onClose,
}: StaffSheetProps): ReactNode {
  const { t } = useLocale();
  const { photoUploads, textSchema, sendReply } = usePhotoReply(complaint.id);
  const form = useValidatedForm(sharingSchema.extend({ text: textSchema }), {
    text: '',
    isSharedWithGroup: false,
  });

  return (
    <FormSheet
      title={t('officer.reply')}
      submitLabel={t('common.send')}
      form={form}
      photoUploads={photoUploads}
      onSubmit={sendReply}
      unavailableText={unavailableText}
      onClose={onClose}
    >
      <ReplyPhotosField photoUploads={photoUploads} />
      <GroupSharingField
        control={form.control}
        name="isSharedWithGroup"
        contentKind="reply"
        duplicateCount={complaint.duplicateCount}
      />
      <TextField
        control={form.control}
        name="text"
        label={t('complaints.writeReply')}
        hint={
          form.watch('isSharedWithGroup') ? undefined : t('officer.replyHint')
        }
        maxCodePoints={REPLY_LENGTH.max}
        multiline
        autoFocus
      />
      <ReplyTemplatePicker control={form.control} name="text" />
    </FormSheet>
  );
}
