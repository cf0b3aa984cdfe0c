import type { ReactNode } from 'react';
import { REPLY_LENGTH } from '../../../domain/complaints/complaintLimits';
import { escalateComplaintContract } from '../../../domain/following/contracts';
import AppText from '../../components/AppText';
import FormSheet from '../../components/form/FormSheet';
import TextField from '../../components/form/TextField';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { escalateComplaint } from '../../services/followingService';

const formSchema = escalateComplaintContract.inputSchema.pick({ text: true });

interface EscalationSheetProps {
  complaintId: string;
  isOverdue: boolean;
  onClose(): void;
}

export default function EscalationSheet({
  complaintId,
  isOverdue,
  onClose,
}: EscalationSheetProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const form = useValidatedForm(formSchema, { text: '' });
  return (
    <FormSheet
      title={t('following.escalation.action')}
      submitLabel={t('following.escalation.submit')}
      form={form}
      unavailableText={isOverdue ? null : t('refusals.complaint-not-overdue')}
      onSubmit={({ text }) =>
        escalateComplaint(firebase, { complaintId, text })
      }
      onClose={onClose}
    >
      <AppText>{t('following.escalation.explanation')}</AppText>
      <TextField
        control={form.control}
        name="text"
        label={t('following.escalation.textLabel')}
        maxCodePoints={REPLY_LENGTH.max}
        multiline
      />
    </FormSheet>
  );
}
