import type { ReactNode } from 'react';
import type * as z from 'zod';
import { REPLY_LENGTH } from '../../../../domain/complaints/complaintLimits';
import { addComplaintReplyContract } from '../../../../domain/complaints/contracts';
import FormSheet from '../../../components/form/FormSheet';
import TextField from '../../../components/form/TextField';
import { useFlashMessage } from '../../../hooks/useFlashMessage';
import { useRequestId } from '../../../hooks/useRequestId';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { addComplaintReply } from '../../../services/complaintService';
import GroupSharingField from '../duplicates/GroupSharingField';
import ReplyTemplatePicker from '../templates/ReplyTemplatePicker';
import type { StaffSheetProps } from './staffAction';

const replyFormSchema = addComplaintReplyContract.inputSchema.pick({
  text: true,
  isSharedWithGroup: true,
});

export default function ReplySheet({
  complaint,
  unavailableText,
  onClose,
}: StaffSheetProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { getRequestId } = useRequestId();
  const showMessage = useFlashMessage();
  const form = useValidatedForm(replyFormSchema, {
    text: '',
    isSharedWithGroup: false,
  });

  async function sendReply(
    values: z.output<typeof replyFormSchema>,
  ): Promise<void> {
    await addComplaintReply(firebase, {
      ...values,
      requestId: getRequestId(JSON.stringify(values)),
      complaintId: complaint.id,
    });
    showMessage('success', t('complaints.replySent'));
  }

  return (
    <FormSheet
      title={t('officer.reply')}
      submitLabel={t('common.send')}
      form={form}
      onSubmit={sendReply}
      unavailableText={unavailableText}
      onClose={onClose}
    >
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
      <GroupSharingField
        control={form.control}
        name="isSharedWithGroup"
        contentKind="reply"
        duplicateCount={complaint.duplicateCount}
      />
      <ReplyTemplatePicker control={form.control} name="text" />
    </FormSheet>
  );
}
