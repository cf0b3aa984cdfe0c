import type { ReactNode } from 'react';
import type { User } from '../../../../domain/users/user';
import ServerActionDialog from '../../../components/dialogs/ServerActionDialog';
import { useAccountDescription } from '../../../hooks/useAccountDescription';
import { useContentRequestId } from '../../../hooks/useContentRequestId';
import { useFlashMessage } from '../../../hooks/useFlashMessage';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { revokeSessions } from '../../../services/userService';

interface RevokeSessionsDialogProps {
  account: User;
  onClose(): void;
}

export default function RevokeSessionsDialog({
  account,
  onClose,
}: RevokeSessionsDialogProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { formatAccountWithRole } = useAccountDescription();
  const showMessage = useFlashMessage();
  const { getRequestId } = useContentRequestId();
  const userId = account.id;

  async function confirmRevocation(): Promise<void> {
    await revokeSessions(firebase, { userId, requestId: getRequestId(userId) });
    showMessage('success', t('staff.devicesSignedOut'));
  }

  return (
    <ServerActionDialog
      isDestructive
      title={t('staff.signOutDevicesTitle')}
      subject={formatAccountWithRole(account)}
      message={t('staff.signOutDevicesMessage')}
      confirmLabel={t('staff.signOutDevices')}
      onConfirm={confirmRevocation}
      onClose={onClose}
    />
  );
}
