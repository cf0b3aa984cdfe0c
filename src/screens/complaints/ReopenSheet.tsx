import type { ReactNode } from 'react';
import { REPLY_LENGTH } from '../../../domain/complaints/complaintLimits';
import ReasonSheet from '../../components/form/ReasonSheet';
import { useRequestIdentity } from '../../hooks/useRequestIdentity';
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
  const identifyRequest = useRequestIdentity();

  function reopenComplaint(text: string): Promise<void> {
    return changeComplaintStatus(firebase, {
      ...identifyRequest({ text }),
      complaintId,
      fromStatus: 'resolved',
      toStatus: 'in_progress',
      text,
    });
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
