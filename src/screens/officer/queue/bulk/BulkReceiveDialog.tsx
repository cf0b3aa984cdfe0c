import type { ReactNode } from 'react';
import ServerActionDialog from '../../../../components/dialogs/ServerActionDialog';
import { useLocale } from '../../../../i18n/useLocale';
import BulkProgressBar from './BulkProgressBar';
import { useBulkAction, type BulkActionProps } from './useBulkAction';

export default function BulkReceiveDialog({
  complaints: selectedComplaints,
  onResult,
  onClose,
}: BulkActionProps): ReactNode {
  const { t } = useLocale();
  const complaints = selectedComplaints.filter(
    ({ status }) => status === 'submitted',
  );
  const count = complaints.length;
  const { progress, stopAction, sendAction } = useBulkAction({
    complaints,
    onResult,
  });
  return (
    <ServerActionDialog
      title={t('queue.actionTitle.receive', {
        complaints: t('queue.complaintCount', { count }),
      })}
      message={t(
        count < selectedComplaints.length
          ? 'queue.receiveSkipped'
          : 'queue.ownersNotified',
      )}
      confirmLabel={t('queue.action.receive')}
      progressBar={<BulkProgressBar {...progress} />}
      stopAction={stopAction}
      onConfirm={() => sendAction({ name: 'receive' })}
      onClose={onClose}
    />
  );
}
