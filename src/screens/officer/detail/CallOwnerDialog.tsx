import type { ReactNode } from 'react';
import ServerActionDialog from '../../../components/dialogs/ServerActionDialog';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { getComplaintOwnerPhone } from '../../../services/fieldWorkService';
import type { StaffSheetProps } from './staffAction';

/** The number is passed directly to the dialler, so the app neither shows nor stores it. */
export default function CallOwnerDialog({
  complaint,
  onClose,
}: StaffSheetProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const openUrl = useOpenUrl();

  async function callOwner(): Promise<void> {
    const { phone } = await getComplaintOwnerPhone(firebase, {
      complaintId: complaint.id,
    });
    openUrl(`tel:${phone}`);
  }

  return (
    <ServerActionDialog
      title={t('fieldWork.callOwner')}
      subject={complaint.displayName ?? complaint.title}
      message={t('fieldWork.callOwnerMessage')}
      confirmLabel={t('fieldWork.call')}
      onConfirm={callOwner}
      onClose={onClose}
    />
  );
}
