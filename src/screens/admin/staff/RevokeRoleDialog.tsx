import type { ReactNode } from 'react';
import type { User } from '../../../../domain/users/user';
import ServerActionDialog from '../../../components/dialogs/ServerActionDialog';
import { useAccountDescription } from '../../../hooks/useAccountDescription';
import { useOpenComplaintsWarning } from '../../../hooks/useOpenComplaintsWarning';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { setStaffRole } from '../../../services/administrationService';

interface RevokeRoleDialogProps {
  account: User;
  onClose(): void;
}

export default function RevokeRoleDialog({
  account,
  onClose,
}: RevokeRoleDialogProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { formatAccountWithRole } = useAccountDescription();
  const warning = useOpenComplaintsWarning(account.departmentId, account.id);
  return (
    <ServerActionDialog
      isDestructive
      title={t('staff.revokeTitle')}
      subject={formatAccountWithRole(account)}
      message={t('staff.revokeMessage')}
      confirmLabel={t('staff.revoke')}
      isConfirmDisabled={warning.isLoading}
      onConfirm={() =>
        setStaffRole(firebase, {
          phone: account.phone,
          role: 'citizen',
        })
      }
      onClose={onClose}
    >
      {warning.notice}
    </ServerActionDialog>
  );
}
