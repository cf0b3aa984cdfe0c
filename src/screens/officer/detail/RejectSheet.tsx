import type { ReactNode } from 'react';
import type * as z from 'zod';
import { REPLY_LENGTH } from '../../../../domain/complaints/complaintLimits';
import { changeComplaintStatusContract } from '../../../../domain/complaints/contracts';
import { isRejectable } from '../../../../domain/complaints/transitions';
import FormSheet from '../../../components/form/FormSheet';
import TextField from '../../../components/form/TextField';
import { useRequestIdentity } from '../../../hooks/useRequestIdentity';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { changeComplaintStatus } from '../../../services/complaintService';
import ReplyTemplatePicker from '../templates/ReplyTemplatePicker';
import type { StaffSheetProps } from './staffAction';
import { useStatusChange } from './useStatusChange';

const rejectionFormSchema = changeComplaintStatusContract.inputSchema.pick({
  text: true,
});

export default function RejectSheet({
  complaint,
  unavailableText,
  onClose,
}: StaffSheetProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const identifyRequest = useRequestIdentity();
  const changeStatus = useStatusChange(complaint, isRejectable(complaint));
  const form = useValidatedForm(
    rejectionFormSchema.refine(({ text }) => text, {
      path: ['text'],
      message: t('officer.rejectionReasonRequired'),
    }),
    { text: '' },
  );

  function sendRejection(
    values: z.output<typeof rejectionFormSchema>,
  ): Promise<void> {
    return changeStatus(fromStatus =>
      changeComplaintStatus(firebase, {
        ...values,
        ...identifyRequest(values),
        complaintId: complaint.id,
        fromStatus,
        toStatus: 'rejected',
      }),
    );
  }

  return (
    <FormSheet
      title={t('complaints.transition.reject')}
      submitLabel={t('common.confirm')}
      form={form}
      onSubmit={sendRejection}
      unavailableText={unavailableText}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="text"
        label={t('officer.rejectionReason')}
        hint={t('officer.replyHint')}
        maxCodePoints={REPLY_LENGTH.max}
        multiline
      />
      <ReplyTemplatePicker control={form.control} name="text" />
    </FormSheet>
  );
}
