import type { ReactNode } from 'react';
import { isolateLeftToRight } from '../../../../domain/text/bidi';
import ServerActionDialog from '../../../components/dialogs/ServerActionDialog';
import { useFlashMessage } from '../../../hooks/useFlashMessage';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { unlinkDuplicateComplaint } from '../../../services/duplicateService';
import type { StaffSheetProps } from '../detail/staffAction';

export default function UnlinkDialog({
  complaint,
  onClose,
}: StaffSheetProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const showMessage = useFlashMessage();
  const refNo = isolateLeftToRight(complaint.refNo);

  async function unlinkComplaint(): Promise<void> {
    await unlinkDuplicateComplaint(firebase, { complaintId: complaint.id });
    showMessage('success', t('duplicates.unlinked', { refNo }));
  }

  return (
    <ServerActionDialog
      title={t('duplicates.unlinkTitle')}
      subject={refNo}
      message={t('duplicates.unlinkMessage')}
      confirmLabel={t('duplicates.unlink')}
      onConfirm={unlinkComplaint}
      onClose={onClose}
    />
  );
}
