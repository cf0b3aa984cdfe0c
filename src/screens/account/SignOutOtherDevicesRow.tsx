import { useState, type ReactNode } from 'react';
import ServerActionDialog from '../../components/dialogs/ServerActionDialog';
import ListRow from '../../components/ListRow';
import { useFlashMessage } from '../../hooks/useFlashMessage';
import { useSignedInUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { revokeSessions } from '../../services/userService';

export default function SignOutOtherDevicesRow(): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const showMessage = useFlashMessage();
  const user = useSignedInUser();
  const [isConfirming, setIsConfirming] = useState(false);

  async function revokeOtherSessions(): Promise<void> {
    await revokeSessions(firebase, { userId: user.id });
    showMessage('success', t('account.otherDevicesSignedOut'));
  }

  return (
    <>
      <ListRow
        icon="phone-portrait-outline"
        tone="neutral"
        title={t('account.signOutOtherDevices')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ServerActionDialog
          isAllowedWhenSuspended
          title={t('account.signOutOtherDevicesTitle')}
          message={t('account.signOutOtherDevicesMessage')}
          confirmLabel={t('account.signOutOtherDevicesConfirm')}
          onConfirm={revokeOtherSessions}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
