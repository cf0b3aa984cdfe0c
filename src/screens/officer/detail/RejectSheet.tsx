import type { ReactNode } from 'react';
import * as z from 'zod';
import { REPLY_LENGTH } from '../../../../domain/complaints/complaintLimits';
import { changeComplaintStatusContract } from '../../../../domain/complaints/contracts';
import { isRejectable } from '../../../../domain/complaints/transitions';
import ChoiceField from '../../../components/form/ChoiceField';
import FormSheet from '../../../components/form/FormSheet';
import TextField from '../../../components/form/TextField';
import { useFormRequestId } from '../../../hooks/useFormRequestId';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { changeComplaintStatus } from '../../../services/complaintService';
import ReplyTemplatePicker from '../templates/ReplyTemplatePicker';
import type { StaffSheetProps } from './staffAction';
import { useStatusChange } from './useStatusChange';

const rejectionFormSchema = changeComplaintStatusContract.inputSchema
  .pick({
    text: true,
  })
  .extend({ scope: z.enum(['one', 'all']).nullable() });

export default function RejectSheet({
  complaint,
  unavailableText,
  onClose,
}: StaffSheetProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const identifyRequest = useFormRequestId();
  const changeStatus = useStatusChange(complaint, isRejectable(complaint));
  const hasDuplicates = complaint.duplicateCount > 0;
  const form = useValidatedForm(
    rejectionFormSchema
      .refine(({ text }) => text, {
        path: ['text'],
        message: t('officer.rejectionReasonRequired'),
      })
      .refine(({ scope }) => scope || !hasDuplicates, {
        path: ['scope'],
        message: t('duplicates.rejectionScopeRequired'),
      }),
    { text: '', scope: null },
  );
  const selectedScope = form.watch('scope');

  function sendRejection({
    text,
    scope,
  }: z.output<typeof rejectionFormSchema>): Promise<void> {
    const values = { text, isSharedWithGroup: scope === 'all' };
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
      {hasDuplicates && (
        <ChoiceField
          control={form.control}
          name="scope"
          label={t('duplicates.rejectionScope')}
          hint={
            selectedScope
              ? t(`duplicates.rejectionEffect.${selectedScope}`)
              : undefined
          }
          options={[
            { value: 'one', label: t('duplicates.rejectOne') },
            {
              value: 'all',
              label: t('duplicates.rejectAll', {
                total: complaint.duplicateCount + 1,
              }),
            },
          ]}
        />
      )}
      <TextField
        control={form.control}
        name="text"
        label={t('officer.rejectionReason')}
        hint={selectedScope === 'all' ? undefined : t('officer.replyHint')}
        maxCodePoints={REPLY_LENGTH.max}
        multiline
      />
      <ReplyTemplatePicker control={form.control} name="text" />
    </FormSheet>
  );
}
