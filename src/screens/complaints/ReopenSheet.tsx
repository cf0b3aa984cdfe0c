import type { ReactNode } from 'react';
import { REPLY_LENGTH } from '../../../domain/complaints/complaintLimits';
import ReasonSheet from '../../components/form/ReasonSheet';
import { useFlashMessage } from '../../hooks/useFlashMessage';
import { useFormRequestId } from '../../hooks/useFormRequestId';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { changeComplaintStatus } from '../../services/complaintService';

interface ReopenSheetProps {
  complaintId: string;
  onClose(): void;
}

export default function ReopenSheet({
  complaintId,
  onClose,
}: ReopenSheetProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const identifyRequest = useFormRequestId();
  const showMessage = useFlashMessage();

  async function reopenComplaint(text: string): Promise<void> {
    await changeComplaintStatus(firebase, {
      ...identifyRequest({ text }),
      complaintId,
      fromStatus: 'resolved',
      toStatus: 'in_progress',
      text,
    });
    showMessage('success', t('complaints.wasReopened'));
  }

  return (
    <ReasonSheet
      title={t('complaints.transition.reopen')}
      hint={t('complaints.reopenHint')}
      length={REPLY_LENGTH}
      onSubmit={reopenComplaint}
      onClose={onClose}
    />
  );
}
