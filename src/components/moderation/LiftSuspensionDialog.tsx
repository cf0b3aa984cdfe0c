import type { ReactNode } from 'react';
import type { User } from '../../../domain/users/user';
import { useAccountDescription } from '../../hooks/useAccountDescription';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { setUserSuspended } from '../../services/moderationService';
import ServerActionDialog from '../dialogs/ServerActionDialog';

interface LiftSuspensionDialogProps {
  account: User;
  /** The case whose history records the lifting. */
  caseId?: string;
  onClose(): void;
}

export default function LiftSuspensionDialog({
  account,
  caseId,
  onClose,
}: LiftSuspensionDialogProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { formatAccountWithRole } = useAccountDescription();
  return (
    <ServerActionDialog
      title={t('moderation.liftTitle')}
      subject={formatAccountWithRole(account)}
      message={t('moderation.liftMessage')}
      confirmLabel={t('common.confirm')}
      onConfirm={() =>
        setUserSuspended(firebase, {
          userId: account.id,
          suspended: false,
          caseId,
        })
      }
      onClose={onClose}
    />
  );
}
