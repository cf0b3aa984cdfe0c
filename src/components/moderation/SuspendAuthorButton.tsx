import type { ReactNode } from 'react';
import { useAccountName } from '../../hooks/useAccountName';
import { useFlashMessage } from '../../hooks/useFlashMessage';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { setUserSuspended } from '../../services/moderationService';
import ModalButton from '../dialogs/ModalButton';
import ServerActionDialog from '../dialogs/ServerActionDialog';

interface SuspendAuthorButtonProps {
  userId: string;
}

export default function SuspendAuthorButton({
  userId,
}: SuspendAuthorButtonProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const showMessage = useFlashMessage();
  const accountName = useAccountName(userId);

  async function suspendAuthor(): Promise<void> {
    await setUserSuspended(firebase, { userId, suspended: true });
    showMessage('success', t('moderation.wasSuspended'));
  }

  return (
    <ModalButton variant="dangerTint" label={t('moderation.suspendAuthor')}>
      {closeModal => (
        <ServerActionDialog
          isDestructive
          title={t('moderation.suspendTitle')}
          subject={accountName}
          message={t('moderation.suspendMessage')}
          confirmLabel={t('moderation.suspend')}
          onConfirm={suspendAuthor}
          onClose={closeModal}
        />
      )}
    </ModalButton>
  );
}
