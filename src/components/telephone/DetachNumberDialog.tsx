import type { ReactNode } from 'react';
import type { Complaint } from '../../../domain/complaints/complaint';
import { isolateLeftToRight } from '../../../domain/text/bidi';
import { useFlashMessage } from '../../hooks/useFlashMessage';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { detachComplaintOwner } from '../../services/telephoneService';
import ServerActionDialog from '../dialogs/ServerActionDialog';

interface DetachNumberDialogProps {
  complaint: Pick<Complaint, 'id' | 'refNo'>;
  onDetach?(): void;
  onClose(): void;
}

export default function DetachNumberDialog({
  complaint,
  onDetach,
  onClose,
}: DetachNumberDialogProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const showMessage = useFlashMessage();

  async function detachNumber(): Promise<void> {
    await detachComplaintOwner(firebase, { complaintId: complaint.id });
    onDetach?.();
    showMessage('success', t('telephone.detached'));
  }

  return (
    <ServerActionDialog
      isDestructive
      title={t('telephone.detachTitle')}
      subject={isolateLeftToRight(complaint.refNo)}
      message={t('telephone.detachMessage')}
      confirmLabel={t('telephone.detach')}
      onConfirm={detachNumber}
      onClose={onClose}
    />
  );
}
