import type { ReactNode } from 'react';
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
import ReplyTemplatePicker from '../templates/ReplyTemplatePicker';
import type { StaffSheetProps } from './staffAction';

const replyFormSchema = addComplaintReplyContract.inputSchema.pick({
  text: true,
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
  const form = useValidatedForm(replyFormSchema, { text: '' });

  async function sendReply({ text }: { text: string }): Promise<void> {
    await addComplaintReply(firebase, {
      requestId: getRequestId(text),
      complaintId: complaint.id,
      text,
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
        hint={t('officer.replyHint')}
        maxCodePoints={REPLY_LENGTH.max}
        multiline
        autoFocus
      />
      <ReplyTemplatePicker control={form.control} name="text" />
    </FormSheet>
  );
}
