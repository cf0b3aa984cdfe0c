import type { ReactNode } from 'react';
import ServerActionDialog from '../../../components/dialogs/ServerActionDialog';
import { useFlashMessage } from '../../../hooks/useFlashMessage';
import { useRequestId } from '../../../hooks/useRequestId';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { revokeSessions } from '../../../services/userService';

interface RevokeSessionsDialogProps {
  userId: string;
  name: string;
  onClose(): void;
}

export default function RevokeSessionsDialog({
  userId,
  name,
  onClose,
}: RevokeSessionsDialogProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const showMessage = useFlashMessage();
  const { getRequestId } = useRequestId();

  async function confirmRevocation(): Promise<void> {
    await revokeSessions(firebase, { userId, requestId: getRequestId(userId) });
    showMessage('success', t('staff.devicesSignedOut'));
  }

  return (
    <ServerActionDialog
      isDestructive
      title={t('staff.signOutDevicesTitle', { name })}
      message={t('staff.signOutDevicesMessage')}
      confirmLabel={t('staff.signOutDevices')}
      onConfirm={confirmRevocation}
      onClose={onClose}
    />
  );
}
